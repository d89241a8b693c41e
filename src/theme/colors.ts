/** The meaning of a color. Energy in is `accent`; energy out is `info`. */
export type Tone = 'secondary' | 'accent' | 'info' | 'warning' | 'danger';
export type TextTone = Tone | 'primary' | 'onAccent';

export interface Colors {
  background: string;
  card: string;
  mutedFill: string;
  accentFill: string;
  /** The color into which an accent ring fades. */
  accentHighlight: string;
  border: string;
  cardBorder: string;
  fieldOutline: string;
  /** The unfilled part of a ring, bar or slider. */
  track: string;
  thumb: string;
  scrim: string;
  shadow: string;
  /** 4.5:1 on every surface and on the tint of the same tone. */
  text: Record<TextTone, string>;
  /** Rings, bars, dots and switches: 3:1 on every surface. */
  graphic: Record<Tone, string>;
  /** Translucent fills. */
  tint: Record<Tone, string>;
}

/** Appends `opacity` (0 to 1) to a `#RRGGBB` color. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

export const darkColors: Colors = {
  background: '#0A0E1A',
  card: '#111827',
  mutedFill: '#171F2E',
  accentFill: '#34D399',
  accentHighlight: '#6EE7B7',
  border: '#374151',
  cardBorder: '#1F2937',
  fieldOutline: '#6B7280',
  track: '#252E3E',
  thumb: '#FFFFFF',
  scrim: applyOpacity('#000000', 0.64),
  shadow: applyOpacity('#000000', 0.24),
  text: {
    primary: '#FAFAFA',
    secondary: '#9CA3AF',
    accent: '#34D399',
    info: '#60A5FA',
    warning: '#FBBF24',
    danger: '#F87171',
    onAccent: '#0A0E1A',
  },
  graphic: {
    secondary: '#6B7280',
    accent: '#34D399',
    info: '#60A5FA',
    warning: '#FBBF24',
    danger: '#F87171',
  },
  tint: {
    secondary: applyOpacity('#9CA3AF', 0.12),
    accent: applyOpacity('#34D399', 0.14),
    info: applyOpacity('#60A5FA', 0.14),
    warning: applyOpacity('#FBBF24', 0.14),
    danger: applyOpacity('#F87171', 0.14),
  },
};

export const lightColors: Colors = {
  background: '#FAFAFA',
  card: '#FFFFFF',
  mutedFill: '#F4F5F7',
  accentFill: '#10B981',
  accentHighlight: '#047857',
  border: '#E5E7EB',
  cardBorder: '#E5E7EB',
  fieldOutline: '#6B7280',
  track: '#E5E7EB',
  thumb: '#FFFFFF',
  scrim: applyOpacity('#0A0E1A', 0.44),
  shadow: applyOpacity('#111827', 0.06),
  text: {
    primary: '#111827',
    secondary: '#4B5563',
    accent: '#047857',
    info: '#1D4ED8',
    warning: '#92400E',
    danger: '#B91C1C',
    onAccent: '#0A0E1A',
  },
  graphic: {
    secondary: '#6B7280',
    accent: '#059669',
    info: '#1D4ED8',
    warning: '#B45309',
    danger: '#B91C1C',
  },
  tint: {
    secondary: applyOpacity('#6B7280', 0.1),
    accent: applyOpacity('#10B981', 0.12),
    info: applyOpacity('#3B82F6', 0.12),
    warning: applyOpacity('#F59E0B', 0.16),
    danger: applyOpacity('#EF4444', 0.1),
  },
};

/** The station's enclosure, which looks the same in both themes. */
export const enclosureColors = {
  bodyTop: '#334155',
  bodyBottom: '#1A2332',
  edge: '#475569',
  handle: '#64748B',
  recess: '#0F172A',
  contact: '#94A3B8',
  display: '#031914',
  segment: '#34D399',
} as const;
