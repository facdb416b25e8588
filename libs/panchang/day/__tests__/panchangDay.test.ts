import { computeDaySummary, computeMoonPhase, computePanchangDay } from '../..';
import {
  APIA,
  EDISON,
  formatLocal,
  getSecondsApart,
  KIRITIMATI,
  NEW_DELHI,
  REYKJAVIK,
  SYDNEY,
  TROMSO,
} from '../../__tests__/fixtures';

// Expected values: Swiss Ephemeris 2.10.03 with JPL DE431, Lahiri ayanamsa.
describe.each([
  {
    title: 'Edison',
    date: '2026-03-21',
    location: EDISON,
    sunrise: '2026-03-21T10:59:17.1Z',
    sunset: '2026-03-21T23:10:51.2Z',
    moonrise: '2026-03-21T12:01:31.7Z',
    names: ['Tritiya', 'Ashwini', 'Indra', 'Gara'],
    tithiEnd: '2026-03-21T18:26:56Z',
    nakshatraEnd: '2026-03-21T19:07:56Z',
  },
  {
    title: 'New Delhi on Amavasya',
    date: '2020-04-23',
    location: NEW_DELHI,
    sunrise: '2020-04-23T00:17:32.3Z',
    sunset: '2020-04-23T13:21:47.3Z',
    moonrise: '2020-04-23T00:34:23.8Z',
    names: ['Amavasya', 'Ashwini', 'Priti', 'Naga'],
    tithiEnd: '2020-04-23T02:25:51Z',
    nakshatraEnd: '2020-04-23T10:34:45Z',
  },
  {
    title: 'Kiritimati at UTC+14',
    date: '2026-06-02',
    location: KIRITIMATI,
    sunrise: '2026-06-01T16:20:57.6Z',
    sunset: '2026-06-02T04:34:17.3Z',
    moonrise: '2026-06-02T06:01:38.2Z',
    names: ['Dwitiya', 'Mula', 'Sadhya', 'Taitila'],
    tithiEnd: '2026-06-02T13:31:38Z',
    nakshatraEnd: '2026-06-02T16:36:33Z',
  },
  {
    title: 'Reykjavik with sunset after midnight',
    date: '2026-06-23',
    location: REYKJAVIK,
    sunrise: '2026-06-23T02:56:02.8Z',
    sunset: '2026-06-24T00:03:39.8Z',
    moonrise: '2026-06-23T16:28:31.1Z',
    names: ['Navami', 'Hasta', 'Variyana', 'Kaulava'],
    tithiEnd: '2026-06-23T11:10:11Z',
    nakshatraEnd: '2026-06-23T06:24:11Z',
  },
  {
    title: 'Sydney as daylight saving ends',
    date: '2030-04-07',
    location: SYDNEY,
    sunrise: '2030-04-06T20:11:31.8Z',
    sunset: '2030-04-07T07:42:46.5Z',
    moonrise: '2030-04-06T23:55:33.2Z',
    names: ['Chaturthi', 'Krittika', 'Ayushman', 'Vishti'],
    tithiEnd: '2030-04-07T07:05:19Z',
    nakshatraEnd: '2030-04-07T04:34:15Z',
  },
])('$title', expected => {
  const day = computePanchangDay(expected.date, expected.location);

  test.each(['sunrise', 'sunset', 'moonrise'])('%s is within 1 s', field => {
    expect(getSecondsApart(day[field], expected[field])).toBeLessThan(1);
  });

  test('the elements are those in force at sunrise', () => {
    expect([day.tithi.name, day.nakshatra.name, day.yoga, day.karana]).toEqual(
      expected.names,
    );
  });

  test('tithi and nakshatra end within 10 s', () => {
    expect(getSecondsApart(day.tithi.endsAt, expected.tithiEnd)).toBeLessThan(
      10,
    );
    expect(
      getSecondsApart(day.nakshatra.endsAt, expected.nakshatraEnd),
    ).toBeLessThan(10);
  });
});

describe('lunar month', () => {
  const getMonth = date => computePanchangDay(date, NEW_DELHI).lunarMonth;

  test('a krishna paksha has the next purnimanta name', () => {
    expect(getMonth('2026-11-01')).toMatchObject({
      amantaIndex: 7,
      purnimantaIndex: 8,
    });
  });

  test('an adhika month has one name in both traditions', () => {
    expect(getMonth('2026-06-02')).toMatchObject({
      amantaIndex: 3,
      purnimantaIndex: 3,
      isAdhika: true,
    });
  });

  test('the Vikram Samvat changes at the start of Chaitra', () => {
    expect(getMonth('2025-03-29').vikramSamvat).toBe(2081);
    expect(getMonth('2025-03-30').vikramSamvat).toBe(2082);
  });
});

describe('polar fallback', () => {
  test.each([
    ['polar-night', '2026-12-10', '2026-11-27'],
    ['polar-night', '2027-01-05', '2027-01-15'],
    ['polar-day', '2027-05-25', '2027-05-17'],
  ])(
    'the %s of %s takes its times of day from %s',
    (kind, date, sourceDate) => {
      const day = computePanchangDay(date, TROMSO);
      const source = computePanchangDay(sourceDate, TROMSO);

      expect(day.polarFallback).toEqual({ kind, sourceDate });
      expect(day.sunrise.slice(10)).toBe(source.sunrise.slice(10));
    },
  );

  test('the tithi belongs to the real date', () => {
    const day = computePanchangDay('2026-12-21', TROMSO);

    expect(day.tithi).toEqual(
      computePanchangDay('2026-12-21', REYKJAVIK).tithi,
    );
  });
});

test('the dates around the day that Samoa omitted are consecutive Hindu days', () => {
  expect(computePanchangDay('2011-12-29', APIA).nextSunrise).toBe(
    computePanchangDay('2011-12-31', APIA).sunrise,
  );
});

test.each([
  ['1901-01-01', NEW_DELHI],
  ['1901-01-01', APIA],
  ['2100-12-31', KIRITIMATI],
  ['2100-12-31', EDISON],
])('the edge date %s has its sunrise on that date in %j', (date, location) => {
  expect(
    formatLocal(computePanchangDay(date, location).sunrise, location),
  ).toContain(date);
});

test('a summary has the tithi and month of the full day', () => {
  const { tithi, paksha, lunarMonth } = computePanchangDay(
    '2026-11-01',
    EDISON,
  );

  expect(computeDaySummary('2026-11-01', EDISON)).toMatchObject({
    tithiIndex: tithi.index,
    paksha,
    lunarMonth,
  });
});

test('the Moon is full at the end of Purnima', () => {
  const { endsAt } = computePanchangDay('2025-08-09', NEW_DELHI).tithi;

  const { elongation, litFraction } = computeMoonPhase(Date.parse(endsAt));

  expect(elongation).toBeCloseTo(180, 4);
  expect(litFraction).toBeCloseTo(1, 4);
});

test.each([
  ['"1900-12-31"', () => computePanchangDay('1900-12-31', EDISON)],
  ['"2101-01-01"', () => computeDaySummary('2101-01-01', EDISON)],
  ['104.2', () => computePanchangDay('2027-01-01', { ...EDISON, lat: 104.2 })],
  ['NaN', () => computePanchangDay('2027-01-01', { ...EDISON, lon: NaN })],
  [
    '"Asia/Delhi"',
    () =>
      computePanchangDay('2027-01-01', { ...EDISON, timeZone: 'Asia/Delhi' }),
  ],
  ['Infinity', () => computeMoonPhase(Infinity)],
])('a RangeError names the invalid value %s', (value, compute) => {
  expect(compute).toThrow(RangeError);
  expect(compute).toThrow(`received ${value}`);
});
