import type { City } from './city';
import { getCityTable, readCity, type NameIndex } from './cityTable';
import { matchesQualifier } from './matchesQualifier';
import { splitSearchWords } from './searchKey';

/** Longer than any city with its region and country; the excess of a pasted text is ignored. */
const MAXIMUM_QUERY_LENGTH = 120;

/** Yields the rows whose index entry starts with `prefix`, largest population first. */
function* findRows(index: NameIndex, prefix: string): Generator<number> {
  const entries = index[prefix[0]] ?? '';
  const pattern = `\n${prefix}`;
  let entryStart = entries.indexOf(pattern);
  while (entryStart !== -1) {
    const rowIndexStart = entries.indexOf('\t', entryStart) + 1;
    yield parseInt(entries.slice(rowIndexStart, rowIndexStart + 6), 10);
    entryStart = entries.indexOf(pattern, rowIndexStart);
  }
}

function findExactRows(index: NameIndex, key: string): Generator<number> {
  return findRows(index, `${key}\t`);
}

/** Reads the leading words as a complete name, and the others as its region or country. */
function* findQualifiedRows(
  index: NameIndex,
  words: string[],
): Generator<number> {
  for (let wordCount = words.length - 1; wordCount > 0; wordCount -= 1) {
    const nameKey = words.slice(0, wordCount).join('');
    const qualifierKey = words.slice(wordCount).join('');
    for (const rowIndex of findExactRows(index, nameKey)) {
      if (matchesQualifier(readCity(rowIndex), qualifierKey)) {
        yield rowIndex;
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
  const rowIndexes = new Set<number>();
  for (const rowIndex of findRankedRows(words)) {
    if (rowIndexes.size >= limit) {
      break;
    }
    rowIndexes.add(rowIndex);
  }
  return [...rowIndexes].map(readCity);
}
