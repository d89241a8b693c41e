import { applyOpacity, type Colors, darkColors, lightColors } from './colors';

/** From the top left to the bottom right. */
type Gradient = [start: string, middle: string, end: string];

export type ColorScheme = 'light' | 'dark';
export type HeroVariant = 'default' | 'danger' | 'muted';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

/** The theme that a hero card provides to its children. */
export interface HeroTheme extends Theme {
  gradient: Gradient;
}

export const themes: Record<ColorScheme, Theme> = {
  dark: { scheme: 'dark', colors: darkColors },
  light: { scheme: 'light', colors: lightColors },
};

type HeroForeground = Record<
  'primary' | 'secondary' | 'accent' | 'warning' | 'danger',
  string
>;

function createHeroTheme(
  scheme: ColorScheme,
  gradient: Gradient,
  foreground: HeroForeground,
): HeroTheme {
  const { colors } = themes[scheme];
  const { primary, ...tones } = { ...foreground, info: foreground.accent };
  return {
    scheme,
    gradient,
    colors: {
      ...colors,
      card: gradient[1],
      accentHighlight: tones.secondary,
      border: applyOpacity(primary, 0.14),
      cardBorder: applyOpacity(tones.accent, 0.2),
      track: applyOpacity(primary, 0.12),
      text: { ...colors.text, ...tones, primary },
      graphic: tones,
    },
  };
}

/** Every tone is gray, so that no stale value looks live. */
function createMutedHeroTheme(
  scheme: ColorScheme,
  gradient: Gradient,
): HeroTheme {
  const gray = themes[scheme].colors.text.secondary;
  return createHeroTheme(scheme, gradient, {
    primary: gray,
    secondary: gray,
    accent: gray,
    warning: gray,
    danger: gray,
  });
}

export const heroThemes: Record<ColorScheme, Record<HeroVariant, HeroTheme>> = {
  dark: {
    default: createHeroTheme('dark', ['#0E2A23', '#062018', '#031914'], {
      primary: '#FFFFFF',
      secondary: '#9CD9C0',
      accent: '#34D399',
      warning: '#FBBF24',
      danger: '#F87171',
    }),
    danger: createHeroTheme('dark', ['#2A1314', '#220F10', '#180A0B'], {
      primary: '#FFFFFF',
      secondary: '#FECACA',
      accent: '#F87171',
      warning: '#FBBF24',
      danger: '#F87171',
    }),
    muted: createMutedHeroTheme('dark', ['#1B2433', '#141B2A', '#111827']),
  },
  light: {
    default: createHeroTheme('light', ['#047857', '#065F46', '#064E3B'], {
      primary: '#FFFFFF',
      secondary: '#D1FAE5',
      accent: '#FFFFFF',
      warning: '#FEF3C7',
      danger: '#FEF3C7',
    }),
    danger: createHeroTheme('light', ['#B91C1C', '#991B1B', '#7F1D1D'], {
      primary: '#FFFFFF',
      secondary: '#FEE2E2',
      accent: '#FFFFFF',
      warning: '#FEF3C7',
      danger: '#FFFFFF',
    }),
    muted: createMutedHeroTheme('light', ['#F4F5F7', '#ECEEF1', '#E5E7EB']),
  },
};
