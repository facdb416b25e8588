/** Combining accents, the Devanagari nukta, and zero-width joiners and spaces. */
const IGNORED_MARKS = /[\u0300-\u036f\u093c\u200b-\u200d]/g;
const DEVANAGARI_DIGITS = /[०-९]/g;
const DEVANAGARI_ZERO = 0x0966;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  þ: 'th',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
  ə: 'a',
};
const UNDECOMPOSED_LETTERS = new RegExp(
  `[${Object.keys(PLAIN_SPELLINGS).join('')}]`,
  'g',
);

/**
 * Returns the form in which a query and the searched text are compared: lower case, without
 * accents or nukta, with Latin digits and single spaces. Punctuation and Devanagari vowel signs stay.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(UNDECOMPOSED_LETTERS, letter => PLAIN_SPELLINGS[letter])
    .replace(DEVANAGARI_DIGITS, digit =>
      String(digit.charCodeAt(0) - DEVANAGARI_ZERO),
    )
    .replace(/\s+/g, ' ')
    .trim();
}
