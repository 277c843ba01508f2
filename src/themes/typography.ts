export const FONT_FAMILIES = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  semibold: 'NotoSans-SemiBold',
  bold: 'NotoSans-Bold',
};

export const TEXT_STYLES = {
  display: {
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.6,
    fontFamily: FONT_FAMILIES.bold,
  },
  title: {
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.4,
    fontFamily: FONT_FAMILIES.bold,
  },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  badge: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.semibold },
  footnote: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.regular },
};

export type FontWeight = keyof typeof FONT_FAMILIES;
export type TextVariant = keyof typeof TEXT_STYLES;
