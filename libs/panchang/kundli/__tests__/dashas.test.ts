import { expectSpansToMeet } from '../../__tests__/fixtures';
import { findCurrentDasha, listMahadashas } from '../dashas';

const BIRTH_MS = Date.parse('2000-01-01T00:00Z');
const YEAR_MS = 365.25 * 86_400_000;
/** Halfway through Bharani, whose lord Venus has 20 years. */
const MOON_LONGITUDE = 20;

const mahadashas = listMahadashas(MOON_LONGITUDE, BIRTH_MS);
const getYears = ({ start, end }) =>
  (Date.parse(end) - Date.parse(start)) / YEAR_MS;
const joinIds = periods => periods.map(({ grahaId }) => grahaId).join(' ');

test('the mahadashas start with the lord of the Moon’s nakshatra', () => {
  expect(joinIds(mahadashas)).toBe(
    'venus sun moon mars rahu jupiter saturn mercury ketu',
  );
});

test('the first mahadasha keeps the part of the nakshatra that remains', () => {
  expect(mahadashas.map(getYears)).toEqual([10, 6, 10, 7, 18, 16, 19, 17, 7]);
});

test('antardashas that ended before birth are left out', () => {
  expect(joinIds(mahadashas[0].antardashas)).toBe(
    'rahu jupiter saturn mercury ketu',
  );
});

test('an antardasha has its lord’s share of the mahadasha', () => {
  expect(getYears(mahadashas[1].antardashas[0])).toBeCloseTo((6 * 6) / 120, 6);
});

test('the antardashas meet from birth to the end of the cycle', () => {
  expectSpansToMeet([
    { end: new Date(BIRTH_MS).toISOString() },
    ...mahadashas.flatMap(({ antardashas }) => antardashas),
    { start: mahadashas[8].end },
  ]);
});

test('the current dasha is the one that contains the instant', () => {
  expect(findCurrentDasha(mahadashas, BIRTH_MS + 10.5 * YEAR_MS)).toMatchObject(
    {
      mahadasha: { grahaId: 'sun' },
      antardasha: { grahaId: 'moon' },
    },
  );
});

test('no dasha is current after the cycle', () => {
  expect(findCurrentDasha(mahadashas, BIRTH_MS + 111 * YEAR_MS)).toBeNull();
});
