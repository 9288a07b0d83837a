export const fonts = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  condensed: 'BarlowSemiCondensed-SemiBold',
} as const;

/** On iOS, react-native-svg selects the font by weight, and draws the regular font without one. */
export const svgFonts = {
  medium: { fontFamily: fonts.medium, fontWeight: '500' },
  semiBold: { fontFamily: fonts.semiBold, fontWeight: '600' },
} as const;

export const typography = {
  display: { fontFamily: fonts.condensed, fontSize: 76, lineHeight: 84 },
  title: { fontFamily: fonts.condensed, fontSize: 28, lineHeight: 32 },
  number: { fontFamily: fonts.condensed, fontSize: 26, lineHeight: 30 },
  subtitle: { fontFamily: fonts.condensed, fontSize: 21, lineHeight: 26 },
  headline: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 1.5;
