import { computeFestivalDetails, computePanchangDetails } from '../..';
import { NEW_DELHI } from '../../__tests__/fixtures';

const getDetails = (festivalId, date) =>
  computeFestivalDetails({ festivalId, date }, NEW_DELHI);
const getDay = date => computePanchangDetails(date, NEW_DELHI);
const getBhadraEnd = date =>
  getDay(date).karanaSpans.find(({ index }) => index === 7).end;

test('a moonrise fast runs from sunrise to moonrise', () => {
  const { sunrise, moonrise } = getDay('2026-10-29');

  expect(getDetails('karva-chauth', '2026-10-29')).toMatchObject({
    windowKind: 'sunrise-to-moonrise',
    fastStart: sunrise,
    windowEnd: moonrise,
    moonrise,
  });
});

test('the Diwali puja runs from sunset until Amavasya ends within pradosh', () => {
  const { sunset, tithi } = getDay('2024-11-01');

  expect(getDetails('diwali', '2024-11-01').puja).toEqual({
    start: sunset,
    end: tithi.endsAt,
  });
});

test.each([
  ['raksha-bandhan', '2023-08-30'],
  ['raksha-bandhan', '2024-08-19'],
  ['holika-dahan', '2025-03-13'],
])('%s on %s starts when bhadra ends', (festivalId, date) => {
  expect(getDetails(festivalId, date)).toMatchObject({
    windowKind: 'after-bhadra',
    windowStart: getBhadraEnd(date),
  });
});

test('Holika Dahan keeps pradosh if bhadra lasts past midnight', () => {
  expect(getDetails('holika-dahan', '2022-03-17')).toMatchObject({
    windowKind: 'pradosh',
    windowStart: getDay('2022-03-17').sunset,
  });
});

describe('parana', () => {
  test('lasts a ghati when Hari Vasara ends just before the morning does', () => {
    const auckland = { lat: -36.85, lon: 174.76, timeZone: 'Pacific/Auckland' };

    const { start, end } = computeFestivalDetails(
      { festivalId: 'ekadashi', date: '2027-09-11' },
      auckland,
    ).parana;

    expect(Date.parse(end) - Date.parse(start)).toBe(24 * 60_000);
  });

  test('runs from the next sunrise until Dwadashi ends early in the morning', () => {
    const { sunrise, tithi } = getDay('2023-08-13');

    expect(getDetails('ekadashi', '2023-08-12').parana).toEqual({
      start: sunrise,
      end: tithi.endsAt,
    });
  });

  test('moves to the afternoon if Hari Vasara outlasts the morning', () => {
    const { abhijit, sunset } = getDay('2023-06-30');

    const { start, end } = getDetails('ekadashi', '2023-06-29').parana;

    expect(abhijit.end < start && end < sunset).toBe(true);
  });

  test('is absent from other fasts', () => {
    expect(getDetails('pradosh-vrat', '2027-01-05').parana).toBeNull();
  });
});

describe('Navratri', () => {
  test('a skipped tithi puts two of the nine days on one date', () => {
    const { navratriDays } = getDetails('sharad-navratri', '2021-10-07');

    expect(navratriDays.map(({ date }) => Number(date.slice(8)))).toEqual([
      7, 8, 9, 9, 10, 11, 12, 13, 14,
    ]);
  });

  test('a repeated tithi gives one of the nine days two dates', () => {
    const { navratriDays } = getDetails('sharad-navratri', '2025-09-22');

    expect(
      navratriDays.filter(({ date, endDate }) => date !== endDate),
    ).toEqual([{ day: 3, date: '2025-09-24', endDate: '2025-09-25' }]);
  });
});
