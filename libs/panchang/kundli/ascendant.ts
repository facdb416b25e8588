import { e_tilt, SiderealTime } from 'astronomy-engine';

import { RADIANS_PER_DEGREE } from '../arithmetic';
import { convertToSidereal } from '../astronomy/ayanamsa';
import { createAstroTime, getDaysSinceJ2000 } from '../astronomy/timeScale';
import type { Location } from '../location';

/** The sidereal longitude, in degrees, of the ecliptic's point on the eastern horizon. */
export function computeAscendant(
  instantMs: number,
  { lat, lon }: Location,
): number {
  const time = createAstroTime(getDaysSinceJ2000(instantMs));
  const siderealAngle = (15 * SiderealTime(time) + lon) * RADIANS_PER_DEGREE;
  const obliquity = e_tilt(time).tobl * RADIANS_PER_DEGREE;
  const longitude = Math.atan2(
    Math.cos(siderealAngle),
    -Math.sin(siderealAngle) * Math.cos(obliquity) -
      Math.tan(lat * RADIANS_PER_DEGREE) * Math.sin(obliquity),
  );
  // Inside the polar circles the formula yields the western point for part of each day.
  const eastwardComponent =
    Math.sin(longitude) * Math.cos(obliquity) * Math.cos(siderealAngle) -
    Math.cos(longitude) * Math.sin(siderealAngle);
  return convertToSidereal(
    longitude / RADIANS_PER_DEGREE + (eastwardComponent < 0 ? 180 : 0),
    time,
  );
}
