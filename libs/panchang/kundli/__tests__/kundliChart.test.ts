// Expected longitudes: Swiss Ephemeris 2.10.03 with JPL DE431, Lahiri ayanamsa.
import { computeKundliChart, computePanchangDay } from '../..';
import { EDISON, TROMSO } from '../../__tests__/fixtures';

const JAIPUR_BIRTH = {
  birthDate: '1995-06-07',
  birthTime: '00:00',
  lat: 26.9124,
  lon: 75.7873,
  timeZone: 'Asia/Kolkata',
};

describe('a chart with a birth time', () => {
  const chart = computeKundliChart(JAIPUR_BIRTH);
  const getGraha = grahaId => chart.grahas.find(({ id }) => id === grahaId);

  test.each([
    ['sun', 51.7941],
    ['moon', 145.8609],
    ['mars', 131.9122],
    ['mercury', 49.4693],
    ['jupiter', 226.0468],
    ['venus', 31.4513],
    ['saturn', 330.2341],
    ['rahu', 189.6697],
    ['ketu', 9.6697],
  ])('has %s at %f degrees', (grahaId, expected) => {
    expect(getGraha(grahaId).longitude).toBeCloseTo(expected, 2);
  });

  test('has the ascendant within 2 arcseconds', () => {
    expect(chart.ascendantLongitude).toBeCloseTo(306.18419, 3);
  });

  test('counts whole-sign houses from the ascendant', () => {
    expect(chart.houses).toEqual([11, 12, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  test('derives sign, nakshatra, pada and house from a longitude', () => {
    expect(getGraha('moon')).toMatchObject({
      signIndex: 5,
      degreeInSign: expect.closeTo(25.86),
      nakshatraIndex: 11,
      pada: 4,
      house: 7,
    });
  });

  test('flags the grahas that move backwards', () => {
    const ids = chart.grahas
      .filter(({ isRetrograde }) => isRetrograde)
      .map(({ id }) => id);

    expect(ids).toEqual(['mercury', 'jupiter', 'rahu', 'ketu']);
  });

  test('lists no change of the Moon', () => {
    expect([...chart.moonSignChanges, ...chart.nakshatraChanges]).toEqual([]);
  });
});

describe('a chart without a birth time', () => {
  const chart = computeKundliChart({ ...JAIPUR_BIRTH, birthTime: null });

  test('is cast for local noon', () => {
    expect(chart.instant).toBe('1995-06-07T06:30:00.000Z');
  });

  test('has no ascendant or houses', () => {
    expect(chart).toMatchObject({
      ascendant: null,
      ascendantIndex: null,
      ascendantLongitude: null,
      houses: null,
    });
  });

  test('lists the Moon’s change of sign on that date', () => {
    expect(chart.moonSignChanges).toMatchObject([{ fromIndex: 5, toIndex: 6 }]);
  });

  test('dates a change of nakshatra as the panchang does', () => {
    const { endsAt } = computePanchangDay('1995-06-06', JAIPUR_BIRTH).nakshatra;

    expect(chart.nakshatraChanges).toEqual([
      { instant: endsAt, fromIndex: 11, toIndex: 12 },
    ]);
  });
});

test('the ascendant is the eastern point inside the polar circle', () => {
  const chart = computeKundliChart({
    ...TROMSO,
    birthDate: '2004-01-01',
    birthTime: '10:43',
  });

  expect(chart.ascendantLongitude).toBeCloseTo(4.43703, 3);
});

test.each([
  ['skipped', '1991-04-07', '02:30', -300],
  ['repeated', '1991-10-27', '01:30', -240],
])(
  'a %s time is reported with the offset used',
  (localTimeStatus, birthDate, birthTime, utcOffsetMinutes) => {
    expect(
      computeKundliChart({ ...EDISON, birthDate, birthTime }),
    ).toMatchObject({ localTimeStatus, utcOffsetMinutes });
  },
);

test('a birth date before 1901 is rejected by value', () => {
  expect(() =>
    computeKundliChart({ ...JAIPUR_BIRTH, birthDate: '1900-12-31' }),
  ).toThrow(/birthDate .* received "1900-12-31"/);
});
