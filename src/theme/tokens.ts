/** The 4-point grid. */
export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radius = {
  banner: 12,
  tile: 16,
  card: 20,
  hero: 28,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  control: 52,
  /** Content stops growing at this width, on tablets and in landscape. */
  maxContentWidth: 640,
} as const;

export const durationsMs = {
  fast: 160,
  normal: 240,
  slow: 600,
} as const;
