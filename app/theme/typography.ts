/** PostScript names of the files in app/assets/fonts. */
export const FONTS = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  mono: 'IBMPlexMono-Medium',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.semiBold, fontSize: 24, lineHeight: 34 },
  title: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 28 },
  button: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 23 },
  heading: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 23 },
  value: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 21 },
  chip: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 18 },
  badge: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 16 },
};
export type TextVariant = keyof typeof TEXT_VARIANTS;
