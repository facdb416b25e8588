import { type AstroTime, MakeTime, SetDeltaTFunction } from 'astronomy-engine';

import { DAY_MS } from '../time/units';

const J2000_MS = Date.UTC(2000, 0, 1, 12);
const DAYS_PER_JULIAN_YEAR = 365.25;

const DELTA_T_FIRST_YEAR = 1900;
const DELTA_T_STEP_YEARS = 5;
/** TT - UT1 in seconds from 1900 to 2065: observed until 2025, then predicted. */
const DELTA_T_SECONDS = [
  -2, 4.9, 11.1, 17.5, 21.6, 23.8, 24.4, 24.2, 24.4, 27, 28.9, 31.1, 33.1, 35.7,
  40.2, 45.5, 50.5, 54.3, 56.9, 60.8, 63.8, 64.7, 66.1, 67.6, 69.4, 69, 69.3,
  70.5, 71.8, 73.2, 74.6, 76.1, 77.6, 79.3,
];

/** Interpolates the table linearly, and extends its first and last segments. */
function getDeltaTSeconds(daysSinceJ2000: number): number {
  const year = 2000 + daysSinceJ2000 / DAYS_PER_JULIAN_YEAR;
  const position = (year - DELTA_T_FIRST_YEAR) / DELTA_T_STEP_YEARS;
  const index = Math.min(
    Math.max(Math.floor(position), 0),
    DELTA_T_SECONDS.length - 2,
  );
  const slope = DELTA_T_SECONDS[index + 1] - DELTA_T_SECONDS[index];
  return DELTA_T_SECONDS[index] + slope * (position - index);
}

// The library's default is a 2006 forecast that the Earth's rotation has not followed.
SetDeltaTFunction(getDeltaTSeconds);

export function getDaysSinceJ2000(instantMs: number): number {
  return (instantMs - J2000_MS) / DAY_MS;
}

export function convertDaysToInstant(daysSinceJ2000: number): number {
  return Math.round(J2000_MS + daysSinceJ2000 * DAY_MS);
}

/** UTC is taken as UT1; they differ by less than 0.9 s. */
export function createAstroTime(daysSinceJ2000: number): AstroTime {
  return MakeTime(daysSinceJ2000);
}

export function getJulianCenturies(time: AstroTime): number {
  return time.tt / (100 * DAYS_PER_JULIAN_YEAR);
}
