import { getIndex, getSerialAt, TITHI } from '../astronomy/divisions';
import type { Location } from '../location';
import { assertSupportedDate } from '../time/civilDate';
import { getDayOfDate, getLocalSky } from './localSky';
import {
  getLunarMonth,
  getPaksha,
  type LunarMonth,
  type Paksha,
} from './lunarMonth';
import { computeMoonPhase, type MoonPhase } from './moonPhase';

/** The values at sunrise that one cell of a month grid shows. */
export interface DaySummary {
  date: string;
  tithiIndex: number;
  paksha: Paksha;
  lunarMonth: LunarMonth;
  moonPhase: MoonPhase;
}

export function computeDaySummary(
  date: string,
  location: Location,
): DaySummary {
  assertSupportedDate(date);
  const { sunriseMs } = getDayOfDate(getLocalSky(location), date);
  const tithiSerial = getSerialAt(TITHI, sunriseMs);
  const tithiIndex = getIndex(TITHI, tithiSerial);
  return {
    date,
    tithiIndex,
    paksha: getPaksha(tithiIndex),
    lunarMonth: getLunarMonth(tithiSerial),
    moonPhase: computeMoonPhase(sunriseMs),
  };
}
