import {
  convertLocalTimeToInstant,
  getCivilDate,
  getLocalTime,
  getLocalTimeStatus,
  getUtcOffsetMinutes,
  isKnownTimeZone,
} from '../timeZone';

const NEW_YORK = 'America/New_York';

test('one instant has different civil dates across the date line', () => {
  const instantMs = Date.parse('2027-01-01T10:30Z');

  expect(getCivilDate(instantMs, 'Pacific/Kiritimati')).toBe('2027-01-02');
  expect(getCivilDate(instantMs, 'Pacific/Pago_Pago')).toBe('2026-12-31');
});

test('local time truncates seconds', () => {
  expect(
    getLocalTime(Date.parse('2027-01-01T18:29:59Z'), 'Asia/Kolkata'),
  ).toEqual({
    date: '2027-01-01',
    hour: 23,
    minute: 59,
  });
});

test.each([
  ['Asia/Kathmandu', '2027-01-01', 345],
  ['Asia/Kolkata', '1943-01-01', 390],
  ['Europe/London', '2027-01-01', 0],
  [NEW_YORK, '2100-07-01', -240],
])('the offset of %s on %s is %i minutes', (timeZone, date, expected) => {
  expect(getUtcOffsetMinutes(Date.parse(date), timeZone)).toBe(expected);
});

test.each([
  ['unique', '2027-03-14', '03:00', '2027-03-14T07:00Z'],
  ['skipped', '2027-03-14', '02:30', '2027-03-14T07:30Z'],
  ['repeated', '2027-11-07', '01:30', '2027-11-07T05:30Z'],
])('the %s time %s %s in New York is %s', (status, date, time, expected) => {
  expect(getLocalTimeStatus(date, time, NEW_YORK)).toBe(status);
  expect(convertLocalTimeToInstant(date, time, NEW_YORK)).toBe(
    Date.parse(expected),
  );
});

test('a former zone name is known', () => {
  expect(isKnownTimeZone('Asia/Calcutta')).toBe(true);
});

test.each(['Asia/Delhi', 'constructor', ''])(
  '"%s" is not a known zone',
  timeZone => {
    expect(isKnownTimeZone(timeZone)).toBe(false);
  },
);

test.each(['24:00', '7:05', '12:60'])(
  'the time "%s" is rejected by value',
  time => {
    expect(() =>
      convertLocalTimeToInstant('2027-01-01', time, NEW_YORK),
    ).toThrow(`received "${time}"`);
  },
);
