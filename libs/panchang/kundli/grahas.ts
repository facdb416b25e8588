import { Body, Ecliptic, GeoVector } from 'astronomy-engine';

import { getRemainder, getSignedAngle } from '../arithmetic';
import { convertToSidereal, getMeanAyanamsa } from '../astronomy/ayanamsa';
import { getLongitude, MOON, SUN } from '../astronomy/ephemeris';
import {
  createAstroTime,
  getDaysSinceJ2000,
  getJulianCenturies,
} from '../astronomy/timeScale';

/** Half of the time over which the direction of motion is measured. */
const MOTION_STEP_DAYS = 0.01;

export const GRAHA_IDS = [
  'sun',
  'moon',
  'mars',
  'mercury',
  'jupiter',
  'venus',
  'saturn',
  'rahu',
  'ketu',
] as const;

export type GrahaId = (typeof GRAHA_IDS)[number];

function computePlanetLongitude(body: Body, days: number): number {
  const time = createAstroTime(days);
  return convertToSidereal(Ecliptic(GeoVector(body, time, true)).elon, time);
}

/** The Moon's mean ascending node (Meeus, Astronomical Algorithms, formula 47.7). */
function computeRahuLongitude(days: number): number {
  const time = createAstroTime(days);
  const centuries = getJulianCenturies(time);
  const meanEquinoxLongitude =
    125.0445479 -
    1934.1362891 * centuries +
    0.0020754 * centuries ** 2 +
    centuries ** 3 / 467_441;
  return meanEquinoxLongitude - getMeanAyanamsa(time);
}

const LONGITUDE_FUNCTIONS: Record<GrahaId, (days: number) => number> = {
  sun: days => getLongitude(SUN, days),
  moon: days => getLongitude(MOON, days),
  mars: days => computePlanetLongitude(Body.Mars, days),
  mercury: days => computePlanetLongitude(Body.Mercury, days),
  jupiter: days => computePlanetLongitude(Body.Jupiter, days),
  venus: days => computePlanetLongitude(Body.Venus, days),
  saturn: days => computePlanetLongitude(Body.Saturn, days),
  rahu: computeRahuLongitude,
  ketu: days => computeRahuLongitude(days) + 180,
};

/** Apparent geocentric sidereal degrees in [0, 360). */
export function computeGrahaLongitude(id: GrahaId, instantMs: number): number {
  return getRemainder(
    LONGITUDE_FUNCTIONS[id](getDaysSinceJ2000(instantMs)),
    360,
  );
}

export function isGrahaRetrograde(id: GrahaId, instantMs: number): boolean {
  const days = getDaysSinceJ2000(instantMs);
  const computeLongitude = LONGITUDE_FUNCTIONS[id];
  const motion =
    computeLongitude(days + MOTION_STEP_DAYS) -
    computeLongitude(days - MOTION_STEP_DAYS);
  return getSignedAngle(motion) < 0;
}
