import type { City } from './city';
import { getCityTable, readCity, type NameIndex } from './cityTable';
import { matchesQualifier } from './matchesQualifier';
import { splitSearchWords } from './searchKey';

/** Longer than any city with its region and country; the excess of a pasted text is ignored. */
const MAXIMUM_QUERY_LENGTH = 120;

/** Yields the offsets of the rows whose index entry starts with `prefix`, largest population first. */
function* findRows(index: NameIndex, prefix: string): Generator<number> {
  const entries = index[prefix[0]] ?? '';
  const pattern = `;${prefix}`;
  let entryStart = entries.indexOf(pattern);
  while (entryStart !== -1) {
    const offsetStart = entries.indexOf(':', entryStart) + 1;
    // parseInt stops at the next entry's separator.
    yield parseInt(entries.slice(offsetStart, offsetStart + 6), 36);
    entryStart = entries.indexOf(pattern, offsetStart);
  }
}

function findExactRows(index: NameIndex, key: string): Generator<number> {
  return findRows(index, `${key}:`);
}

/** Reads the leading words as a complete name, and the others as its region or country. */
function* findQualifiedRows(
  index: NameIndex,
  words: string[],
): Generator<number> {
  for (let wordCount = words.length - 1; wordCount > 0; wordCount -= 1) {
    const nameKey = words.slice(0, wordCount).join('');
    const qualifierKey = words.slice(wordCount).join('');
    for (const rowOffset of findExactRows(index, nameKey)) {
      if (matchesQualifier(readCity(rowOffset), qualifierKey)) {
        yield rowOffset;
      }
    }
  }
}

function* findRankedRows(words: string[]): Generator<number> {
  const { names, aliases } = getCityTable();
  const key = words.join('');
  for (const index of [names, aliases]) {
    yield* findExactRows(index, key);
    yield* findQualifiedRows(index, words);
    yield* findRows(index, key);
  }
}

/**
 * Returns up to `limit` cities for a name in Latin or Devanagari script, optionally followed by a
 * region or country ("edison nj"). Primary names rank above aliases; within each, complete names
 * rank above prefixes, and then larger populations first.
 */
export function searchCities(query: string, limit: number): City[] {
  const words = splitSearchWords(query.trim().slice(0, MAXIMUM_QUERY_LENGTH));
  if (words.length === 0) {
    return [];
  }
  const rowOffsets = new Set<number>();
  for (const rowOffset of findRankedRows(words)) {
    if (rowOffsets.size >= limit) {
      break;
    }
    rowOffsets.add(rowOffset);
  }
  return [...rowOffsets].map(readCity);
}
