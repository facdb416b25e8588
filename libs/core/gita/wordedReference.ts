export const CHAPTER_WORD = '(?:chapter|chap|ch|adhyaa?ya?|अध्याय)';
export const VERSE_WORD = '(?:verses?|vs?|sh?loka?s?|श्लोक)';

/** The words for 1 to 18, in order: English, romanised Hindi and Hindi. */
const NUMBER_WORDS = [
  'one|first|pe?a?he?l[ae]|pratham|पहल[ाे]|प्रथम',
  'two|second|d(?:u|oo)sr[ae]|दूसर[ाे]|द्वितीय',
  'three|third|t(?:i|ee)sr[ae]|तीसर[ाे]|तृतीय',
  'four|chauth[ae]|चौथ[ाे]',
  'five|fifth|paa?nch|पा[ंँ]च',
  'six|chh?at+h?[ae]|छठ[ाे]',
  'seven|saa?t|सात',
  'eighth?|aa?th|आठ',
  'nine|ninth|nau|नौ',
  'ten|das|दस',
  'eleven|gyaa?rah?|ग्यारह',
  'twelve|twelfth|baa?rah?|बारह',
  'thirteen|terah?|तेरह',
  'fourteen|chaudah?|चौदह',
  'fifteen|pandrah?|पंद्रह|पन्द्रह',
  'sixteen|solah?|सोलह',
  'seventeen|satrah?|सत्रह',
  'eighteen|atharah?|अठारह',
];
const ORDINAL_SUFFIX = '(?:st|nd|rd|th|[vw][ae]n?|व[ाे][ंँ]?)?';

const NUMBER_PATTERNS = NUMBER_WORDS.map(
  words => new RegExp(`^(?:${words})${ORDINAL_SUFFIX}$`),
);
const UNIT_WORD = `(?:${CHAPTER_WORD}|${VERSE_WORD})`;
/** A number with its unit on either side: "chapter 2", "47th verse". */
const LABELLED_NUMBER = new RegExp(
  ` (?:${UNIT_WORD} (?:no |number )?\\d{1,4}|\\d{1,4} ?${ORDINAL_SUFFIX} ${UNIT_WORD})(?= )`,
  'g',
);

function replaceNumberWord(word: string): string {
  const index = NUMBER_PATTERNS.findIndex(pattern => pattern.test(word));
  return index < 0 ? word : String(index + 1);
}

/**
 * Rewrites the folded text "47th verse of chapter two" as "2.47", and "dusra adhyay" as "2".
 * Returns an empty string when `text` names no chapter.
 */
export function normaliseWordedReference(text: string): string {
  const words = text.split(/[ ,.?]+/).map(replaceNumberWord);
  const phrases = ` ${words.join(' ')} `.match(LABELLED_NUMBER) ?? [];
  const [chapterText, verseText] = [CHAPTER_WORD, VERSE_WORD].map(unit =>
    phrases.find(phrase => phrase.match(` ${unit}`))?.replace(/\D/g, ''),
  );
  return chapterText ? [chapterText, verseText].join('.') : '';
}
