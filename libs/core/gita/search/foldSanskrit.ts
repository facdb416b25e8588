import { foldText } from '../../text/foldText';

/** The Devanagari letters and signs for each Latin spelling. Aspiration and vowel length are not kept. */
// prettier-ignore
const DEVANAGARI_LETTERS = {
  a: 'अआा', i: 'इईिी', u: 'उऊुू', e: 'एे', ai: 'ऐै', o: 'ओो', au: 'औौ', om: 'ॐ',
  k: 'कख', g: 'गघ', c: 'चछ', j: 'जझ', t: 'टठतथ', d: 'डढदध', p: 'पफ', b: 'बभ',
  n: 'ङञणनमंँ', y: 'य', r: 'रऋॠृॄ', l: 'लळ', v: 'व', s: 'शषस',
};

const LATIN_SPELLINGS = new Map(
  Object.entries(DEVANAGARI_LETTERS).flatMap(([spelling, letters]) =>
    Array.from(letters, letter => [letter, spelling] as const),
  ),
);

/** A consonant that neither a vowel sign nor a virama follows. */
const CONSONANT_WITH_INHERENT_VOWEL = /[क-ह](?![\u093e-\u094d])/g;

/** Popular spellings and their common form, applied in order. */
const SPELLING_RULES: [RegExp, string][] = [
  [/ee/g, 'i'],
  [/oo/g, 'u'],
  [/[^a-z]|h/g, ''],
  [/m/g, 'n'],
  [/f/g, 'p'],
  [/w/g, 'v'],
  [/x/g, 'ks'],
  [/ri+/g, 'r'],
  [/jn|gn|dny/g, 'gy'],
  [/(.)\1+/g, '$1'],
];

/**
 * Returns one key for the Devanagari, IAST and popular spellings of Sanskrit: "कृष्ण", "kṛṣṇa" and
 * "Krishna" all give "krsna". The key has no word boundaries, since sandhi moves them.
 */
export function foldSanskrit(text: string): string {
  const latinText = foldText(text)
    .replace(CONSONANT_WITH_INHERENT_VOWEL, '$&a')
    .replace(/[\u0900-\u097f]/g, letter => LATIN_SPELLINGS.get(letter) ?? ' ');
  return SPELLING_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    latinText,
  );
}

/** Loosens a `foldSanskrit` key: Hindi speakers omit "a" ("dharmsya"), and sandhi turns "t" into "d". */
export function getLooseKey(sanskritKey: string): string {
  return sanskritKey.replaceAll('a', '').replaceAll('t', 'd');
}
