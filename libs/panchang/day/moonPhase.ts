import { getRemainder, RADIANS_PER_DEGREE } from '../arithmetic';
import { LUNATION } from '../astronomy/divisions';
import { getDaysSinceJ2000 } from '../astronomy/timeScale';
import {
  FIRST_SUPPORTED_DATE,
  LAST_SUPPORTED_DATE,
  parseDate,
} from '../time/civilDate';
import { DAY_MS } from '../time/units';

// The margins admit every instant of a supported Hindu day in any time zone.
const FIRST_INSTANT_MS = parseDate(FIRST_SUPPORTED_DATE) - 2 * DAY_MS;
const LAST_INSTANT_MS = parseDate(LAST_SUPPORTED_DATE) + 3 * DAY_MS;

export interface MoonPhase {
  /** Degrees east of the Sun in [0, 360): 0 is new, 180 is full, below 180 is waxing. */
  elongation: number;
  /** The lit part of the disc, from 0 to 1. */
  litFraction: number;
}

export function computeMoonPhase(instantMs: number): MoonPhase {
  if (!(instantMs >= FIRST_INSTANT_MS && instantMs <= LAST_INSTANT_MS)) {
    throw new RangeError(
      `instantMs must fall between ${FIRST_SUPPORTED_DATE} and ${LAST_SUPPORTED_DATE}, received ${instantMs}`,
    );
  }
  const elongation = getRemainder(
    LUNATION.getAngle(getDaysSinceJ2000(instantMs)),
    360,
  );
  return {
    elongation,
    litFraction: (1 - Math.cos(elongation * RADIANS_PER_DEGREE)) / 2,
  };
}
