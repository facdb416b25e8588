import {
  addDays,
  addMonths,
  countDaysBetween,
  getWeekday,
  isSupportedDate,
} from '../civilDate';

test('adding days crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2027-01-15', -1, '2026-12-15'],
])('%s plus %i months is %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

test('Sunday is weekday 0', () => {
  expect(getWeekday('2027-03-21')).toBe(0);
});

test('the day count is negative for an earlier end date', () => {
  expect(countDaysBetween('2027-01-01', '2026-12-25')).toBe(-7);
});

test.each([
  '1900-12-31',
  '2101-01-01',
  '2100-02-29',
  '2027-13-01',
  '2027-1-1',
  '',
])('"%s" is not a supported date', date => {
  expect(isSupportedDate(date)).toBe(false);
});

test('a date that does not exist is rejected by value', () => {
  expect(() => addDays('2027-02-30', 1)).toThrow('received "2027-02-30"');
});
