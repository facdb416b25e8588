import { getPositionInterval, type HinduDay } from '../day/hinduDay';
import { findMoonEvent, type LocalSky } from '../day/localSky';
import type { Interval } from '../time/interval';
import { DAY_MS, HOUR_MS } from '../time/units';
import type { Observance } from './rules';

/** Start and end as muhurta positions; they are equal for an instant. */
const OBSERVANCE_POSITIONS: Record<
  Exclude<Observance, 'moonrise'>,
  [number, number]
> = {
  sunrise: [0, 0],
  'madhyahna-start': [6, 6],
  sunset: [15, 15],
  purvahna: [0, 7.5],
  madhyahna: [6, 9],
  aparahna: [9, 12],
  pradosh: [15, 18],
  nishita: [22, 23],
};

export const MIDNIGHT_POSITION = 22.5;

/** The first moonrise in the 24 hours after solar noon, or null. */
export function findEveningMoonrise(
  sky: LocalSky,
  { noonMs }: HinduDay,
): number | null {
  return findMoonEvent(sky, 'rise', {
    startMs: noonMs,
    endMs: noonMs + DAY_MS,
  });
}

/** Where the Moon does not rise, six hours before its transit stands for the moonrise. */
function findMoonriseObservance(sky: LocalSky, day: HinduDay): number {
  const moonriseMs = findEveningMoonrise(sky, day);
  if (moonriseMs !== null) return moonriseMs;
  const afterNoon = { startMs: day.noonMs, endMs: Infinity };
  return (findMoonEvent(sky, 'transit', afterNoon) as number) - 6 * HOUR_MS;
}

export function getObservanceInterval(
  sky: LocalSky,
  day: HinduDay,
  observance: Observance,
): Interval {
  if (observance === 'moonrise') {
    const instantMs = findMoonriseObservance(sky, day);
    return { startMs: instantMs, endMs: instantMs };
  }
  return getPositionInterval(day, ...OBSERVANCE_POSITIONS[observance]);
}
