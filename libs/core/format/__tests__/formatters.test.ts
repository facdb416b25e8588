import { getI18n } from '../../../localization';
import { createFormatters, formatUtcOffset } from '../formatters';

const english = createFormatters(getI18n('en').t, 'America/New_York', false);
const hindi = createFormatters(getI18n('hi').t, 'America/New_York', false);

test.each([
  ['2027-01-11T12:15:00Z', '7:15 AM'],
  ['2027-07-11T12:15:00Z', '8:15 AM'],
  ['2027-01-11T05:00:00Z', '12:00 AM'],
  ['2027-01-11T17:00:00Z', '12:00 PM'],
])('%s is %s in New York', (instant, expected) => {
  expect(english.formatTime(instant)).toBe(expected);
});

test('a time is rounded to the nearest minute', () => {
  expect(english.formatTime('2027-01-11T12:15:31Z')).toBe('7:16 AM');
});

test('a time that rounds up to midnight gets the next weekday', () => {
  expect(english.formatTimeWithDay('2027-01-12T04:59:45Z', '2027-01-11')).toBe(
    '12:00 AM Tue',
  );
});

test('a time on the reference date has no weekday', () => {
  expect(english.formatTimeWithDay('2027-01-11T20:00:00Z', '2027-01-11')).toBe(
    '3:00 PM',
  );
});

test('a Hindi time starts with the part of the day', () => {
  expect(hindi.formatTime('2027-01-11T23:07:00Z')).toBe('शाम 6:07');
});

test('a 24-hour clock has no day period', () => {
  const formatters = createFormatters(getI18n('en').t, 'Europe/London', true);

  expect(
    formatters.formatTimeRange('2027-01-11T08:05:00Z', '2027-01-11T13:00:00Z'),
  ).toBe('08:05 – 13:00');
});

test('a range within one day period names it once', () => {
  expect(
    english.formatTimeRange('2027-01-11T17:19:00Z', '2027-01-11T18:03:00Z'),
  ).toBe('12:19 – 1:03 PM');
});

test('a range across noon names both day periods', () => {
  expect(
    english.formatTimeRange('2027-01-11T16:40:00Z', '2027-01-11T17:25:00Z'),
  ).toBe('11:40 AM – 12:25 PM');
});

test('a Hindi date has Latin digits', () => {
  expect(hindi.formatDate('2026-10-22', 'weekdayDayMonth')).toBe(
    'गुरुवार, 22 अक्टूबर',
  );
});

test.each([
  [58, '58 min'],
  [120, '2 h'],
  [219, '3 h 39 min'],
])('%i minutes read as %s', (minutes, expected) => {
  expect(english.formatDuration(minutes * 60_000)).toBe(expected);
});

test('a zone without a common name shows its offset on that date', () => {
  const formatters = createFormatters(
    getI18n('en').t,
    'Australia/Adelaide',
    false,
  );

  expect(formatters.formatTimeZone('2027-01-11T00:00:00Z')).toBe('UTC+10:30');
});

test('a western offset has a minus sign', () => {
  expect(formatUtcOffset(-210)).toBe('UTC−3:30');
});

test('a Hindi time after midnight cannot be read as the night that follows its weekday', () => {
  expect(hindi.formatTimeWithDay('2027-01-12T06:42:00Z', '2027-01-11')).toBe(
    'मंगल तड़के 1:42',
  );
});
