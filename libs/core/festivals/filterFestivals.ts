import { LANGUAGES } from '../../localization';
import type { FestivalOccurrence } from '../../panchang';
import { DEITIES, type DeityId } from '../deities/deities';
import { foldText } from '../text/foldText';
import { getFestival } from './catalog';
import { getOccurrenceName } from './festivalNames';

export interface FestivalFilter {
  query: string;
  deityId: DeityId | null;
}

/** Romanised Hindi has no fixed spelling: "Deewali" and "Divali" both become "divali". */
function createSearchKey(text: string): string {
  return foldText(text)
    .replace(/[.,!?'’"“”()।-]/g, ' ')
    .replace(/ee/g, 'i')
    .replace(/oo/g, 'u')
    .replace(/w/g, 'v')
    .replace(/([bcdgjkpst])h+/g, '$1')
    .replace(/([a-z])\1+/g, '$1');
}

const searchTextsByName = new Map<string, string>();

/** Holds each name from each of its words onwards, after a slash and without spaces: "/karvacaut/caut". */
function createSearchText(occurrence: FestivalOccurrence): string {
  const { aliases, deityIds } = getFestival(occurrence.festivalId);
  const names = [
    ...LANGUAGES.map(language => getOccurrenceName(occurrence, language)),
    ...aliases,
    ...DEITIES.filter(({ id }) => deityIds.includes(id)).flatMap(deity => [
      deity.name,
      deity.nameHi,
    ]),
  ];
  return names
    .flatMap(name =>
      createSearchKey(name)
        .split(' ')
        .map((_, index, words) => `/${words.slice(index).join('')}`),
    )
    .join('');
}

function getSearchText(occurrence: FestivalOccurrence): string {
  const name = getOccurrenceName(occurrence, 'en');
  const searchText =
    searchTextsByName.get(name) ?? createSearchText(occurrence);
  searchTextsByName.set(name, searchText);
  return searchText;
}

/**
 * Keeps the occurrences of the deity whose names, in either language, contain every word of `query`.
 * A match inside a word counts only if none starts a word, so that "rakhi" skips "Angaraki".
 */
export function filterFestivals(
  occurrences: readonly FestivalOccurrence[],
  { query, deityId }: FestivalFilter,
): FestivalOccurrence[] {
  const words = createSearchKey(query).split(' ').filter(Boolean);
  const listMatches = (prefix: string): FestivalOccurrence[] =>
    occurrences.filter(
      occurrence =>
        (deityId === null ||
          getFestival(occurrence.festivalId).deityIds.includes(deityId)) &&
        words.every(word => getSearchText(occurrence).includes(prefix + word)),
    );
  const wordStartMatches = listMatches('/');
  return wordStartMatches.length > 0 ? wordStartMatches : listMatches('');
}
