import { getMonthEnd, listMonthWeeks } from '../monthWeeks';

test('a month that starts on Thursday has four empty cells before it', () => {
  expect(listMonthWeeks('2026-10-22')[0]).toEqual([
    null,
    null,
    null,
    null,
    '2026-10-01',
    '2026-10-02',
    '2026-10-03',
  ]);
});

test.each([
  ['2026-02-10', 4],
  ['2026-10-22', 5],
  ['2027-01-11', 6],
])('the month of %s has %i weeks', (date, expected) => {
  expect(listMonthWeeks(date)).toHaveLength(expected);
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthEnd('2028-02-03')).toBe('2028-02-29');
});
