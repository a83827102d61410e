export const fonts = {
  regular: 'Sora-Regular',
  medium: 'Sora-Medium',
  semibold: 'Sora-SemiBold',
  bold: 'Sora-Bold',
  arabic: 'ScheherazadeNew-Regular',
  /** Sora lacks ḥ ṣ ḍ ṭ ẓ. */
  transliteration: 'NotoSans-Regular',
};

export interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

const type = (
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
): TypeStyle => ({fontFamily, fontSize, lineHeight});

const typography = {
  counter: type(fonts.bold, 64, 76),
  display: type(fonts.bold, 36, 44),
  headline: type(fonts.bold, 22, 30),
  title: type(fonts.semibold, 18, 26),
  subtitle: type(fonts.semibold, 16, 22),
  strong: type(fonts.medium, 15, 22),
  body: type(fonts.regular, 15, 25),
  label: type(fonts.semibold, 13, 18),
  detail: type(fonts.regular, 13, 19),
  tag: type(fonts.medium, 12, 16),
  caption: type(fonts.regular, 12, 17),
  // Stacked vowel marks need far more leading than Latin letters do.
  arabic: type(fonts.arabic, 30, 66),
  arabicInline: type(fonts.arabic, 22, 44),
  transliteration: type(fonts.transliteration, 15, 25),
};
export type Variant = keyof typeof typography;

export function typeAt(variant: Variant, scale: number): TypeStyle {
  const {fontFamily, fontSize, lineHeight} = typography[variant];
  return type(fontFamily, fontSize * scale, Math.round(lineHeight * scale));
}
