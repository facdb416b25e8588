import { findHindiTerm } from './findHindiTerm';
import { getSearchIndex, listKeys } from './searchIndex';
import { isStopTerm } from './terms';

const LATIN_TERM = /^[a-z]{4,}$/;
/** A shorter term is one edit away from too many others. */
const MIN_MISSPELT_LENGTH = 5;

function isKnownTerm(term: string): boolean {
  const { terms, topicPhrases } = getSearchIndex();
  return (
    isStopTerm(term) ||
    terms.includes(`\n${term}`) ||
    topicPhrases.includes(`\n${term}`) ||
    topicPhrases.includes(` ${term}`)
  );
}

/** Whether `term` is `key` with one letter added, omitted, replaced or transposed, or with an unfinished "-ing". */
function isMisspelling(term: string, key: string): boolean {
  let index = 0;
  while (index < term.length && term[index] === key[index]) {
    index += 1;
  }
  const termRest = term.slice(index);
  const keyRest = key.slice(index);
  return (
    termRest.slice(1) === keyRest ||
    termRest === keyRest.slice(1) ||
    termRest.slice(1) === keyRest.slice(1) ||
    termRest === keyRest[1] + keyRest[0] + keyRest.slice(2) ||
    term === `${key}in`
  );
}

/** Assumes that the first letter is right, and prefers the words of the topics. */
function findIntendedTerm(term: string): string | undefined {
  const { terms, topicPhrases } = getSearchIndex();
  const pattern = `${term[0]}[a-z]{${term.length - 3},${term.length}}`;
  const tables =
    term.length < MIN_MISSPELT_LENGTH ? [topicPhrases] : [topicPhrases, terms];
  return tables
    .flatMap(table => listKeys(table, pattern))
    .find(key => isMisspelling(term, key));
}

/** Replaces a term that is neither in the index nor romanised Hindi with the term that it misspells. */
export function correctTerm(term: string): string {
  const isMisspelt =
    LATIN_TERM.test(term) && !isKnownTerm(term) && !findHindiTerm(term);
  return isMisspelt ? (findIntendedTerm(term) ?? term) : term;
}
