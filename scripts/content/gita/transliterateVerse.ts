import Sanscript from '@indic-transliteration/sanscript';

/** Returns the IAST form of the Devanagari `sanskrit`, without dandas. */
export function transliterateVerse(sanskrit: string): string {
  return Sanscript.t(sanskrit.replace(/ *[।॥]/g, ''), 'devanagari', 'iast')
    .replaceAll("'", '’')
    .replaceAll('~', 'ṃ');
}
