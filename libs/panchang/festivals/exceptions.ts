import {
  findInterval,
  findStart,
  getSerialAt,
  NAKSHATRA,
  TITHI,
} from '../astronomy/divisions';
import { getPositionInstant, getPositionInterval } from '../day/hinduDay';
import { getDayAt, type LocalSky } from '../day/localSky';
import {
  containsInterval,
  getOverlapMs,
  type Interval,
} from '../time/interval';
import { getObservanceInterval } from './observance';
import type { RuleException } from './rules';

const ROHINI_INDEX = 4;
const SHRAVANA_INDEX = 22;

interface ExceptionInput {
  sky: LocalSky;
  tithiSerial: number;
  tithi: Interval;
  /** The day that the rule selects without its exception. */
  daySerial: number;
}

/** The span of nakshatra `index` that is nearest to `instantMs`. */
function findNearestNakshatra(index: number, instantMs: number): Interval {
  const distance = getSerialAt(NAKSHATRA, instantMs) - (index - 1);
  const cycle = Math.round(distance / NAKSHATRA.count);
  return findInterval(NAKSHATRA, cycle * NAKSHATRA.count + index - 1);
}

/** Janmashtami: Ashtami's final day, if Rohini begins during Ashtami and reaches its nishita. */
function applyRohini({ sky, tithi, daySerial }: ExceptionInput): number {
  const finalDay = getDayAt(sky, tithi.endMs);
  const rohini = findNearestNakshatra(ROHINI_INDEX, tithi.endMs);
  const nishita = getObservanceInterval(sky, finalDay, 'nishita');
  const applies =
    rohini.startMs < tithi.endMs && getOverlapMs(rohini, nishita) > 0;
  return applies ? finalDay.serial : daySerial;
}

/** Dussehra: Dashami's final day, if it has three muhurtas of Dashami and twelve of Shravana. */
function applyShravana({ sky, tithi, daySerial }: ExceptionInput): number {
  const finalDay = getDayAt(sky, tithi.endMs);
  const shravana = findNearestNakshatra(SHRAVANA_INDEX, tithi.endMs);
  const applies =
    tithi.endMs > getPositionInstant(finalDay, 3) &&
    containsInterval(shravana, getPositionInterval(finalDay, 0, 12));
  return applies ? finalDay.serial : daySerial;
}

/** Ekadashi: one day earlier, if no Dwadashi would remain for breaking the fast. */
function applySmarta({ sky, tithiSerial, daySerial }: ExceptionInput): number {
  const dwadashiEndMs = findStart(TITHI, tithiSerial + 2);
  return dwadashiEndMs < sky.getDay(daySerial).nextSunriseMs
    ? daySerial - 1
    : daySerial;
}

/** Each function returns the serial of the final choice of day. */
export const EXCEPTIONS: Record<
  RuleException,
  (input: ExceptionInput) => number
> = {
  rohini: applyRohini,
  shravana: applyShravana,
  smarta: applySmarta,
};
