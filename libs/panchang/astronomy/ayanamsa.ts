import { type AstroTime, e_tilt } from 'astronomy-engine';

import { getRemainder } from '../arithmetic';
import { getJulianCenturies } from './timeScale';

const LAHIRI_AYANAMSA_AT_J2000_DEGREES = 23.8570923;

/** The Lahiri ayanamsa in degrees, advanced by the IAU 2006 general precession. */
export function getMeanAyanamsa(time: AstroTime): number {
  const centuries = getJulianCenturies(time);
  const precessionArcseconds =
    (5028.796195 + 1.1054348 * centuries) * centuries;
  return LAHIRI_AYANAMSA_AT_J2000_DEGREES + precessionArcseconds / 3600;
}

/** Converts a longitude from the true equinox of date to sidereal degrees in [0, 360). */
export function convertToSidereal(
  tropicalLongitude: number,
  time: AstroTime,
): number {
  const nutationDegrees = e_tilt(time).dpsi / 3600;
  return getRemainder(
    tropicalLongitude - nutationDegrees - getMeanAyanamsa(time),
    360,
  );
}
