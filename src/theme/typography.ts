import type { TextStyle } from 'react-native';

/** Weights are selected by family name: `fontWeight` would synthesize bold on Android. */
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;

export const typography = {
  headline: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 42 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  reading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 26 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 18 },
  micro: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Font sizes of a reading. They have no line height, because value and unit share one line. */
export const readingSizes = {
  small: { valueFontSize: 20, unitFontSize: 12 },
  medium: { valueFontSize: 24, unitFontSize: 14 },
  large: { valueFontSize: 32, unitFontSize: 14 },
  hero: { valueFontSize: 48, unitFontSize: 18 },
} as const;
