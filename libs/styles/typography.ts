import type { TextStyle } from 'react-native';

/** PostScript names of the files in assets/fonts. A weight is selected by file, never by `fontWeight`. */
export const FONTS = {
  regular: 'Mukta-Regular',
  medium: 'Mukta-Medium',
  semiBold: 'Mukta-SemiBold',
  serif: 'Literata-Medium',
  serifItalic: 'Literata-Italic',
  devanagariSerif: 'NotoSerifDevanagari-Medium',
  devanagariSerifSemiBold: 'NotoSerifDevanagari-SemiBold',
} as const;

export const TEXT_SCALES = [0.9, 1, 1.1, 1.2] as const;

type FontMetrics = readonly [
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
];

// prettier-ignore
const TEXT_VARIANTS = {
  hero: { latin: [FONTS.serif, 48, 58], devanagari: [FONTS.devanagariSerifSemiBold, 46, 68] },
  display: { latin: [FONTS.serif, 30, 38], devanagari: [FONTS.devanagariSerifSemiBold, 30, 46] },
  headline: { latin: [FONTS.serif, 22, 30], devanagari: [FONTS.devanagariSerifSemiBold, 24, 36] },
  title: { latin: [FONTS.serif, 18, 26], devanagari: [FONTS.devanagariSerifSemiBold, 20, 30] },
  button: { latin: [FONTS.semiBold, 17, 24], devanagari: [FONTS.semiBold, 17, 26] },
  value: { latin: [FONTS.semiBold, 15, 22], devanagari: [FONTS.semiBold, 15, 22] },
  label: { latin: [FONTS.semiBold, 14, 20], devanagari: [FONTS.semiBold, 15, 22] },
  bodyLarge: { latin: [FONTS.regular, 17, 26], devanagari: [FONTS.regular, 17, 28] },
  bodyChild: { latin: [FONTS.regular, 18, 28], devanagari: [FONTS.regular, 19, 30] },
  body: { latin: [FONTS.regular, 16, 24], devanagari: [FONTS.regular, 17, 28] },
  bodySmall: { latin: [FONTS.regular, 14, 20], devanagari: [FONTS.regular, 15, 22] },
  listTitle: { latin: [FONTS.medium, 16, 22], devanagari: [FONTS.medium, 17, 26] },
  caption: { latin: [FONTS.medium, 12, 16], devanagari: [FONTS.medium, 13, 20] },
  verse: { latin: [FONTS.serif, 18, 30], devanagari: [FONTS.devanagariSerif, 21, 38] },
  verseSmall: { latin: [FONTS.serif, 15, 24], devanagari: [FONTS.devanagariSerif, 17, 30] },
  lyrics: { latin: [FONTS.serif, 20, 32], devanagari: [FONTS.devanagariSerif, 26, 46] },
  transliteration: { latin: [FONTS.serifItalic, 15, 24], devanagari: [FONTS.regular, 16, 26] },
} as const satisfies Record<string, Record<'latin' | 'devanagari', FontMetrics>>;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Headings grow less than body text, so that a long word still fits on a line. */
export const MAX_TEXT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.2,
  display: 1.35,
  headline: 1.6,
  lyrics: 1.5,
  verse: 1.6,
};

const DEVANAGARI_PATTERN = /[\u0900-\u097F]/;

/** Returns the font and metrics of `variant` for the script that `text` is written in. */
export function getTextStyle(
  variant: TextVariant,
  text: string,
  textScale: number,
): TextStyle {
  const script = DEVANAGARI_PATTERN.test(text) ? 'devanagari' : 'latin';
  const [fontFamily, fontSize, lineHeight] = TEXT_VARIANTS[variant][script];
  return {
    fontFamily,
    fontSize: fontSize * textScale,
    lineHeight: lineHeight * textScale,
  };
}
