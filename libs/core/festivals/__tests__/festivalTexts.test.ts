import { createProfile } from '../../../../dev/testing/profiles';
import {
  computeFestivalDetails,
  explainFestivalDate,
  listFestivalOccurrences,
} from '../../../panchang';
import { describeDateReason } from '../dateReason';
import { listDayFestivals } from '../dayFestivals';
import { findNextFestival } from '../festivalEntries';
import { getOccurrenceName } from '../festivalNames';
import { describeWindow, listTimingLines } from '../festivalTexts';
import { createTextContext } from '../textContext';

const EDISON = createTextContext('en', createProfile().city, false);
const TROMSO = createTextContext('en', createProfile('Tromso').city, false);

function computeDetails(festivalId: string, date: string, context = EDISON) {
  return computeFestivalDetails({ festivalId, date }, context.city);
}

function listDayRows(date: string) {
  return listDayFestivals(date, EDISON).map(({ occurrence, description }) => [
    getOccurrenceName(occurrence, 'en'),
    description,
  ]);
}

test.each([
  ['karva-chauth', '2027-10-18', 'Sunrise to moonrise, 7:51 PM'],
  ['ekadashi', '2027-01-18', 'Fast from sunrise, 7:18 AM'],
  ['purnima', '2027-01-22', 'Moonrise 5:27 PM'],
  ['sharad-purnima', '2027-10-14', 'Moonrise 5:35 PM'],
  ['diwali', '2027-10-28', 'Lakshmi puja 5:59 – 8:40 PM'],
  ['holi', '2027-03-22', 'Observed 6:58 AM – 7:12 PM'],
])('the row of %s names its window', (festivalId, date, expected) => {
  expect(describeWindow(computeDetails(festivalId, date), EDISON)).toBe(
    expected,
  );
});

test.each([
  [
    'ahoi-ashtami',
    '2027-10-22',
    'Sunrise to moonrise, 12:15 AM (Fri–Sat night)',
  ],
  ['maha-shivaratri', '2027-03-06', 'Puja 11:43 PM – 12:33 AM Sun'],
  ['janmashtami', '2027-08-25', 'Puja 12:39 – 1:21 AM (Wed–Thu night)'],
])(
  'a time of %s after midnight has its weekday',
  (festivalId, date, expected) => {
    expect(describeWindow(computeDetails(festivalId, date), EDISON)).toBe(
      expected,
    );
  },
);

test('in Hindi a time after midnight names both days of its night', () => {
  const context = createTextContext('hi', EDISON.city, false);

  expect(
    describeWindow(computeDetails('ahoi-ashtami', '2027-10-22'), context),
  ).toContain('रात 12:15 (शुक्र-शनि की रात)');
});

test('an Ekadashi gives the date of its parana, the city and the zone', () => {
  expect(
    listTimingLines(computeDetails('ekadashi', '2027-01-18'), EDISON),
  ).toEqual([
    'Fast begins 7:18 AM',
    'Parana Tue, 19 Jan, 7:17 – 9:14 AM',
    'Edison, NJ · Eastern time',
  ]);
});

test('Chhath gives its two offerings instead of a start at sunrise', () => {
  expect(
    listTimingLines(computeDetails('chhath-puja', '2027-11-04'), EDISON).slice(
      0,
      -1,
    ),
  ).toEqual(['Evening arghya 5:51 PM', 'Morning arghya Fri, 5 Nov, 7:32 AM']);
});

test('a moonrise that does not occur is never given a time', () => {
  const tromso = createTextContext('en', createProfile('Tromso').city, false);
  const details = computeDetails('karva-chauth', '2027-10-18', tromso);
  const lines = [
    describeWindow(details, tromso),
    ...listTimingLines(details, tromso),
  ];

  expect(lines).toContain('The moon doesn’t rise here that night');
  expect(lines.join()).not.toMatch(/moonrise/i);
});

test('the reason for a date names the rule, the exception and the result', () => {
  const explanation = explainFestivalDate(
    { festivalId: 'janmashtami', date: '2027-08-25' },
    EDISON.city,
  );

  expect(describeDateReason(explanation, EDISON)).toBe(
    'It is kept on the day when Krishna Ashtami is in force at nishita, the middle of the night. ' +
      'This year it moves to the night of Rohini, Krishna’s birth star. In Edison, that is Wednesday.',
  );
});

test.each([
  ['en', 'Tromso'],
  ['hi', 'Auckland'],
] as const)('a year of %s texts in %s has no gap', (language, cityQuery) => {
  const { city } = createProfile(cityQuery);
  const context = createTextContext(language, city, true);

  const texts = listFestivalOccurrences(
    '2027-01-01',
    '2027-12-31',
    city,
  ).flatMap(occurrence => [
    ...listTimingLines(computeFestivalDetails(occurrence, city), context),
    describeDateReason(explainFestivalDate(occurrence, city), context),
  ]);

  expect(texts.join('\n')).not.toMatch(/festivals\.|\{\{|undefined|NaN/);
});

describe('the festivals of a day', () => {
  test('a sankranti is folded into Makar Sankranti', () => {
    expect(listDayRows('2027-01-14').map(([name]) => name)).toEqual([
      'Makar Sankranti',
    ]);
  });

  test('a folded fast is named in the festival’s row', () => {
    expect(listDayRows('2027-12-09')).toEqual([
      ['Gita Jayanti', 'Fast from sunrise, 7:09 AM\nAlso Mokshada Ekadashi'],
    ]);
  });

  test('the day after an Ekadashi shows its parana', () => {
    expect(listDayRows('2027-02-02')).toEqual([
      ['Shattila Ekadashi', 'Parana Tue, 2 Feb, 7:21 – 9:08 AM'],
    ]);
  });

  test('a day within Navratri names its goddess', () => {
    expect(listDayRows('2027-10-01')).toEqual([
      ['Sharad Navratri', 'Day 2: Brahmacharini'],
    ]);
  });

  test.each(['1901-01-01', '2100-12-31'])(
    '%s, at the edge of the calendar, can be listed',
    date => {
      expect(() => listDayRows(date)).not.toThrow();
    },
  );
});

test('the next festival is Diwali when Naraka Chaturdashi shares its date', () => {
  expect(findNextFestival('2027-10-27', EDISON.city).festivalId).toBe('diwali');
});

test('the fast of Hartalika Teej ends at the next sunrise', () => {
  expect(
    listTimingLines(computeDetails('hartalika-teej', '2027-09-02'), EDISON),
  ).toEqual([
    'Fast begins 6:26 AM',
    'Parana Fri, 3 Sep, 6:27 AM',
    'Edison, NJ · Eastern time',
  ]);
});

test('a Purnima fast names its moonrise and no sunset', () => {
  expect(
    listTimingLines(computeDetails('purnima', '2027-01-22'), EDISON).join(),
  ).not.toContain('Sunset');
});

test('a window from an early sunrise into the morning is not called a night', () => {
  const details = computeDetails('raksha-bandhan', '2027-08-17', TROMSO);

  expect(describeWindow(details, TROMSO)).toBe('Rakhi 3:53 – 9:29 AM');
});

describe('the reason for a date', () => {
  const skippedTithi = { festivalId: 'hartalika-teej', date: '2027-09-02' };

  test('places a skipped tithi on the day when it begins', () => {
    expect(
      describeDateReason(
        explainFestivalDate(skippedTithi, EDISON.city),
        EDISON,
      ),
    ).toContain('the day when the tithi begins');
  });

  test('has the sunrises on both sides of a skipped tithi', () => {
    expect(explainFestivalDate(skippedTithi, EDISON.city)).toMatchObject({
      candidates: [
        { date: '2027-09-02', qualifies: false, isSelected: true },
        { date: '2027-09-03', qualifies: false, isSelected: false },
      ],
    });
  });

  test('says what replaces a moonrise that does not occur', () => {
    const explanation = explainFestivalDate(
      { festivalId: 'karva-chauth', date: '2027-10-18' },
      TROMSO.city,
    );

    expect(describeDateReason(explanation, TROMSO)).toContain(
      'six hours before the moon is highest',
    );
  });
});

test('the next festival skips Pradosh Vrat', () => {
  expect(findNextFestival('2027-01-19', EDISON.city)).toMatchObject({
    festivalId: 'purnima',
    date: '2027-01-22',
  });
});
