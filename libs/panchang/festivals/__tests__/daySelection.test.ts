import { explainFestivalDate, listFestivalOccurrences } from '../..';
import { LONDON, NEW_DELHI, SINGAPORE } from '../../__tests__/fixtures';

function explain(festivalId, date) {
  return explainFestivalDate({ festivalId, date }, NEW_DELHI);
}

function listDates(festivalId, year, location = NEW_DELHI) {
  return listFestivalOccurrences(`${year}-01-01`, `${year}-12-31`, location, [
    festivalId,
  ]).map(({ date }) => date);
}

describe('the default rule', () => {
  test('selects the day whose sunrise lies in the tithi', () => {
    // Purnima runs from the early hours of 10 July to those of 11 July.
    expect(explain('purnima', '2025-07-10')).toMatchObject({
      date: '2025-07-10',
      decidedBy: 'only-qualifying-day',
    });
  });

  test('selects the day on which a skipped tithi begins', () => {
    // Purnima runs from 08:38 on 4 December to 04:44 on 5 December; sunrise is at 06:58.
    expect(explain('purnima', '2025-12-04')).toMatchObject({
      date: '2025-12-04',
      decidedBy: 'fallback-previous',
    });
  });

  test('selects the first day of a tithi that spans two sunrises', () => {
    // Amavasya runs from 05:22 on 2 September to 07:25 on 3 September; sunrise is at 06:00.
    expect(explain('amavasya', '2024-09-03')).toMatchObject({
      date: '2024-09-02',
      decidedBy: 'tie-first',
    });
  });
});

// Expected dates: Drik Panchang's calendar for New Delhi.
test.each([
  ['ram-navami', '2024-04-17', 'only-qualifying-day'],
  ['akshaya-tritiya', '2023-04-22', 'fallback-previous'],
  ['raksha-bandhan', '2023-08-30', 'fallback-previous'],
  ['janmashtami', '2027-08-25', 'rohini'],
  ['ganesh-chaturthi', '2033-08-28', 'tie-longer'],
  ['dussehra', '2022-10-05', 'shravana'],
  ['karva-chauth', '2007-10-29', 'fallback-next'],
  ['diwali', '2024-11-01', 'tie-last'],
  ['gita-jayanti', '2023-12-22', 'smarta'],
  ['makar-sankranti', '2027-01-15', 'after-sunset'],
  ['sankranti', '2023-07-16', 'ingress-day'],
])('%s falls on %s by the decision %s', (festivalId, date, decidedBy) => {
  expect(explain(festivalId, date)).toMatchObject({ date, decidedBy });
});

test('Holi is the day after Holika Dahan', () => {
  expect(explain('holi', '2023-03-08')).toMatchObject({
    date: '2023-03-08',
    anchorFestivalId: 'holika-dahan',
    anchor: { date: '2023-03-07' },
  });
});

test('the date depends on the city', () => {
  expect(listDates('diwali', 2027, LONDON)).toEqual(['2027-10-28']);
  expect(listDates('diwali', 2027, SINGAPORE)).toEqual(['2027-10-29']);
});

test('an annual festival skips the adhika month', () => {
  expect(listDates('ganesh-chaturthi', 2012)).toEqual(['2012-09-19']);
});

test('Ganga Dussehra takes the adhika month', () => {
  expect(listDates('ganga-dussehra', 2018)).toEqual(['2018-05-24']);
});

test('a kshaya month has the festivals of both its names', () => {
  expect(listDates('kartik-purnima', 1963)).toEqual(['1963-11-30']);
  expect(listDates('gita-jayanti', 1963)).toEqual([
    expect.stringMatching(/^1963-11/),
  ]);
});

describe('the explanation', () => {
  test('marks each candidate day', () => {
    expect(explain('diwali', '2024-11-01').candidates).toMatchObject([
      { date: '2024-10-31', qualifies: true, isSelected: false },
      { date: '2024-11-01', qualifies: true, isSelected: true },
    ]);
  });

  test.each([
    ['diwali', '2024-11-01', '2024-10-31'],
    ['diwali', '2025-10-20', null],
    ['holi', '2025-03-14', '2025-03-15'],
    ['makar-sankranti', '2023-01-15', '2023-01-14'],
  ])(
    'of %s on %s has the alternative date %s',
    (festivalId, date, expected) => {
      expect(explain(festivalId, date).alternativeDate).toBe(expected);
    },
  );
});
