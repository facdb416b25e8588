import type { CityTable, NameIndex } from '../../../libs/core/cities/cityTable';
import {
  createSearchKey,
  splitSearchWords,
} from '../../../libs/core/cities/searchKey';
import type { SourceCity } from './readSourceCities';

const MINIMUM_POPULATION_FOR_LATER_WORDS = 100_000;
const INTERCHANGEABLE_FIRST_WORDS = [
  ['saint', 'st'],
  ['mount', 'mt'],
  ['fort', 'ft'],
];

/** "St. Louis" gives "saintlouis" and "stlouis". */
function createNameKeys(name: string): string[] {
  const [firstWord = '', ...laterWords] = splitSearchWords(name);
  const spellings = INTERCHANGEABLE_FIRST_WORDS.find(words =>
    words.includes(firstWord),
  ) ?? [firstWord];
  return spellings.map(word => word + laterWords.join(''));
}

/** "New Delhi" gives "delhi". */
function createLaterWordKeys(city: SourceCity): string[] {
  if (city.population < MINIMUM_POPULATION_FOR_LATER_WORDS) {
    return [];
  }
  return [city.name, city.nameHi ?? ''].flatMap(name =>
    splitSearchWords(name)
      .map((_word, index, words) => words.slice(index).join(''))
      .slice(1),
  );
}

function appendEntries(
  index: NameIndex,
  keys: Iterable<string>,
  rowOffset: number,
): void {
  for (const key of keys) {
    if (key !== '') {
      index[key[0]] = `${index[key[0]] ?? ''};${key}:${rowOffset.toString(36)}`;
    }
  }
}

/** `cities` is ordered by population, largest first. */
export function buildNameIndexes(
  cities: SourceCity[],
  rowOffsets: Map<SourceCity, number>,
): Pick<CityTable, 'names' | 'aliases'> {
  const names: NameIndex = {};
  const aliases: NameIndex = {};
  for (const city of cities) {
    const nameKeys = new Set(
      [city.name, city.nameHi ?? '', ...city.otherNames].flatMap(
        createNameKeys,
      ),
    );
    const aliasKeys = [
      ...city.aliases.map(createSearchKey),
      ...createLaterWordKeys(city),
    ].filter(key => !nameKeys.has(key));
    const rowOffset = rowOffsets.get(city) as number;
    appendEntries(names, nameKeys, rowOffset);
    appendEntries(aliases, new Set(aliasKeys), rowOffset);
  }
  return { names, aliases };
}
