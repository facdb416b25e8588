import { RADIANS_PER_DEGREE } from '../arithmetic';
import { estimateStartDays, LUNATION } from './divisions';
import { getMeanAngle, SUN } from './ephemeris';

const SOLAR_ANOMALY = { epochDegrees: 357.529, degreesPerDay: 0.98560028 };
const LUNAR_ANOMALY = { epochDegrees: 134.963, degreesPerDay: 13.06499295 };

/**
 * The Sun's unwrapped sidereal longitude at the new moon that begins `lunation`, from
 * the largest periodic terms alone. It samples no ephemeris.
 */
export function estimateNewMoonLongitude(lunation: number): number {
  const meanDays = estimateStartDays(LUNATION, lunation);
  const solarAnomaly =
    getMeanAngle(SOLAR_ANOMALY, meanDays) * RADIANS_PER_DEGREE;
  const lunarAnomaly =
    getMeanAngle(LUNAR_ANOMALY, meanDays) * RADIANS_PER_DEGREE;
  const days =
    meanDays -
    0.407 * Math.sin(lunarAnomaly) +
    0.016 * Math.sin(2 * lunarAnomaly) +
    0.172 * Math.sin(solarAnomaly);
  const equationOfCentre =
    1.915 * Math.sin(solarAnomaly) + 0.02 * Math.sin(2 * solarAnomaly);
  return getMeanAngle(SUN.meanMotion, days) + equationOfCentre;
}
