/**
 * Sorted lines of the form `\n<key>:<first list>:<second list>`, with lists separated by commas.
 * A lookup is a native string search, and one string loads far faster than an object.
 */
export type LookupTable = string;

/** The format of `search-index.generated.json`. A verse index is a position in `listVerseRefs()`. */
export interface SearchIndex {
  /** `foldSanskrit` of each verse, by verse index. */
  sanskritKeys: string[];
  /** `getLooseKey` of each of `sanskritKeys`. */
  looseKeys: string[];
  /** `foldSanskrit` of each chapter's name. */
  chapterKeys: string[];
  /** How many topics count each verse among their best, by verse index. */
  recommendationCounts: number[];
  /** From a term to the indexes of the verses with it in their meaning, then of those with it only in their lesson. */
  terms: LookupTable;
  /** From terms joined by spaces to the IDs of the topics with that name, then of those with that synonym. */
  topicPhrases: LookupTable;
  /** By topic ID, the indexes of its best verses, then of the other verses that are tagged with it. */
  topicVerses: Record<string, number[]>;
}

export interface TableEntry {
  key: string;
  primaryValues: string[];
  secondaryValues: string[];
}

/** Loads the index on first use, which keeps it out of startup. */
export function getSearchIndex(): SearchIndex {
  return require('../../../../content/gita/search-index.generated.json');
}

function parseList(list: string): string[] {
  return list === '' ? [] : list.split(',');
}

export function findEntriesByPrefix(
  table: LookupTable,
  prefix: string,
): TableEntry[] {
  const entries: TableEntry[] = [];
  const lineStart = `\n${prefix}`;
  let offset = table.indexOf(lineStart);
  while (offset >= 0 && table.startsWith(lineStart, offset)) {
    const endOffset = table.indexOf('\n', offset + 1);
    const [key, primaryList, secondaryList] = table
      .slice(offset + 1, endOffset)
      .split(':');
    entries.push({
      key,
      primaryValues: parseList(primaryList),
      secondaryValues: parseList(secondaryList),
    });
    offset = endOffset;
  }
  return entries;
}

/** Returns the entry whose key is `key`, as an array of one or none. */
export function findEntriesByKey(
  table: LookupTable,
  key: string,
): TableEntry[] {
  return findEntriesByPrefix(table, `${key}:`);
}

/** Returns the keys that the regular expression source `pattern` matches in full. */
export function listKeys(table: LookupTable, pattern: string): string[] {
  const lineStarts = table.match(new RegExp(`\n${pattern}:`, 'g')) ?? [];
  return lineStarts.map(lineStart => lineStart.slice(1, -1));
}
