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
  rowIndex: number,
): void {
  for (const key of keys) {
    if (key !== '') {
      index[key[0]] = `${index[key[0]] ?? ''}\n${key}\t${rowIndex}`;
    }
  }
}

/** `cities` is ordered by population; `rowOrder` is the same cities in the order of the table. */
export function buildNameIndexes(
  cities: SourceCity[],
  rowOrder: SourceCity[],
): Pick<CityTable, 'names' | 'aliases'> {
  const rowIndexes = new Map(rowOrder.map((city, index) => [city, index]));
  const names: NameIndex = {};
  const aliases: NameIndex = {};
  for (const city of cities) {
    const nameKeys = new Set(
      [city.name, city.nameHi ?? '', ...city.sourceNames].flatMap(
        createNameKeys,
      ),
    );
    const aliasKeys = [
      ...city.aliases.map(createSearchKey),
      ...createLaterWordKeys(city),
    ].filter(key => !nameKeys.has(key));
    const rowIndex = rowIndexes.get(city) as number;
    appendEntries(names, nameKeys, rowIndex);
    appendEntries(aliases, new Set(aliasKeys), rowIndex);
  }
  return { names, aliases };
}
