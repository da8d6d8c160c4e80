// Each weight is a family of its own. With a `fontWeight`, Android would synthesize the weight or
// fall back to the system font.
export const FONTS = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  slabMedium: 'RobotoSlab-Medium',
  slabBold: 'RobotoSlab-Bold',
  mono: 'RobotoMono-Medium',
}

export const TEXT_VARIANTS = {
  headline: { fontFamily: FONTS.slabBold, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: FONTS.slabBold, fontSize: 22, lineHeight: 28 },
  titleSmall: { fontFamily: FONTS.slabBold, fontSize: 18, lineHeight: 24 },
  section: { fontFamily: FONTS.slabMedium, fontSize: 16, lineHeight: 22 },
  subtitle: { fontFamily: FONTS.medium, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  bodySmall: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  figureSmall: { fontFamily: FONTS.mono, fontSize: 14, lineHeight: 20, letterSpacing: -0.3 },
  figure: { fontFamily: FONTS.mono, fontSize: 16, lineHeight: 22, letterSpacing: -0.4 },
  figureLarge: { fontFamily: FONTS.mono, fontSize: 24, lineHeight: 32, letterSpacing: -0.6 },
  readout: { fontFamily: FONTS.mono, fontSize: 40, lineHeight: 56, letterSpacing: -1 },
  readoutLarge: { fontFamily: FONTS.mono, fontSize: 60, lineHeight: 76, letterSpacing: -1 },
}
