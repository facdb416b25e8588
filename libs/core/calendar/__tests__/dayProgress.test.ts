import { computePanchangDetails } from '../../../panchang';
import { getCountdown, getSkyName } from '../dayProgress';

const EDISON = { lat: 40.5187, lon: -74.4121, timeZone: 'America/New_York' };
const TROMSO = { lat: 69.6489, lon: 18.9551, timeZone: 'Europe/Oslo' };

// Sunrise 7:16, abhijit 12:20 to 13:04, rahukaal 14:03 to 15:25, sunset 18:07.
const thursday = computePanchangDetails('2026-10-22', EDISON);

function getThursdayInstant(time: string) {
  return Date.parse(`2026-10-22T${time}:00-04:00`);
}

test.each([
  ['06:00', 'night'],
  ['06:45', 'sunrise'],
  ['12:00', 'day'],
  ['17:00', 'sunset'],
  ['19:00', 'night'],
])('the sky at %s is %s', (time, expected) => {
  expect(getSkyName(thursday, getThursdayInstant(time))).toBe(expected);
});

test('the sky of a polar night is dark at noon', () => {
  const day = computePanchangDetails('2026-12-21', TROMSO);

  expect(getSkyName(day, Date.parse('2026-12-21T10:45:00Z'))).toBe('night');
});

test.each([
  ['03:00', { kind: 'sunrise', targetMs: Date.parse(thursday.sunrise) }],
  ['06:00', { kind: 'periodEnd', period: 'brahma' }],
  ['08:40', { kind: 'periodStart', period: 'abhijit' }],
  ['12:30', { kind: 'periodEnd', period: 'abhijit' }],
  ['13:30', { kind: 'periodStart', period: 'rahukaal' }],
  ['16:00', { kind: 'sunset' }],
  ['21:40', { kind: 'sunrise', targetMs: Date.parse(thursday.nextSunrise) }],
])('the countdown at %s is %j', (time, expected) => {
  expect(getCountdown(thursday, getThursdayInstant(time))).toMatchObject(
    expected,
  );
});

test('rahukaal takes precedence where it overlaps abhijit', () => {
  const wednesday = computePanchangDetails('2026-10-21', EDISON);

  expect(
    getCountdown(wednesday, Date.parse('2026-10-21T12:50:00-04:00')),
  ).toMatchObject({ kind: 'periodEnd', period: 'rahukaal' });
});
