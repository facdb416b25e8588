import { createProfile } from '../../../../dev/testing/profiles';
import { listFestivalOccurrences } from '../../../panchang';
import type { DeityId } from '../../deities/deities';
import { getOccurrenceName } from '../festivalNames';
import { filterFestivals } from '../filterFestivals';

const YEAR = listFestivalOccurrences(
  '2027-01-01',
  '2027-12-31',
  createProfile().city,
);

function listNames(query: string, deityId: DeityId | null = null) {
  return [
    ...new Set(
      filterFestivals(YEAR, { query, deityId }).map(occurrence =>
        getOccurrenceName(occurrence, 'en'),
      ),
    ),
  ];
}

test.each([
  ['  KARVA  chauth ', 'Karva Chauth'],
  ['karwachauth', 'Karva Chauth'],
  ['Deewali', 'Diwali'],
  ['दीपावली', 'Diwali'],
  ['Janmāṣṭamī', 'Janmashtami'],
  ['gudi', 'Ugadi and Gudi Padwa'],
])('"%s" finds %s', (query, expected) => {
  expect(listNames(query)).toContain(expected);
});

test('one Ekadashi is found by its own name', () => {
  expect(listNames('nirjala')).toEqual(['Nirjala Ekadashi']);
});

test('a blank query keeps every occurrence', () => {
  expect(filterFestivals(YEAR, { query: '  ', deityId: null })).toEqual(YEAR);
});

test('pattern characters are plain text', () => {
  expect(listNames('[a-z]+\\')).toEqual([]);
});

test('a deity keeps only its festivals', () => {
  expect(listNames('', 'hanuman')).toEqual(['Hanuman Jayanti']);
});

test('a query and a deity apply together', () => {
  expect(listNames('navami', 'ram')).toEqual(['Ram Navami', 'Sita Navami']);
});

test('a match at the start of a word excludes matches inside a word', () => {
  expect(listNames('rakhi')).toEqual(['Raksha Bandhan']);
});

test('a query that starts no word matches inside one', () => {
  expect(listNames('वरात्रि')).toContain('Maha Shivaratri');
});

test('a spelling with other vowels finds only its festivals', () => {
  expect(listNames('  DEEPAWALI ')).not.toContain('Amavasya');
});
