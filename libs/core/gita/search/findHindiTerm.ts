import { findEntriesByKey, getSearchIndex, listKeys } from './searchIndex';

/** The Devanagari for each romanised spelling, as a regular expression source. */
// prettier-ignore
const CONSONANTS: Partial<Record<string, string>> = {
  k: 'क', kh: 'ख', g: 'ग', gh: 'घ', c: 'च', ch: '[चछ]', chh: 'छ', j: 'ज', z: 'ज', jh: 'झ',
  t: '[टत]', th: '[ठथ]', d: '[डद]', dh: '[ढध]', n: '[णनं]', p: 'प', ph: 'फ', f: 'फ', b: 'ब', bh: 'भ',
  m: '[मं]', y: 'य', r: 'र', l: 'ल', v: 'व', w: 'व', s: 'स', sh: '[शष]', h: 'ह', ksh: 'क्ष', gy: 'ज्ञ',
};
// prettier-ignore
const VOWELS: Partial<Record<string, string>> = {
  a: '[अआा]?', aa: '[आा]', i: '[इईिी]', ee: '[ईी]', u: '[उऊुू]', oo: '[ऊू]',
  e: '[एे]', ai: '[ऐै]', o: '[ओो]', au: '[औौ]',
};

const ROMANISED_TERM = /^[a-z]{3,}$/;
const SPELLING = /ksh|chh|gy|[kgcjtdpbs]h|a[aiu]|ee|oo|[a-z]/g;
/** The inflections that `listTerms` removes from a Hindi word. */
const INFLECTION = /(?:iyan|iyon|on|en|[aeio])$/;

function getDevanagariPattern(romanisedStem: string): string {
  return romanisedStem.replace(
    SPELLING,
    spelling => VOWELS[spelling] ?? `${CONSONANTS[spelling] ?? spelling}्?`,
  );
}

/** Returns the Hindi term that `term` romanises, as "kapde" does "कपड". A term that is in the index itself has none. */
export function findHindiTerm(term: string): string | undefined {
  const { terms } = getSearchIndex();
  if (!ROMANISED_TERM.test(term) || findEntriesByKey(terms, term).length > 0) {
    return undefined;
  }
  const pattern = getDevanagariPattern(term.replace(INFLECTION, ''));
  return listKeys(terms, `${pattern}[आईए]?`)[0];
}
