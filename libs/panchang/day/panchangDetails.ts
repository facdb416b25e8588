import { listIntegers } from '../arithmetic';
import {
  type Division,
  findInterval,
  getIndex,
  getSerialAt,
  KARANA,
  NAKSHATRA,
  TITHI,
  YOGA,
} from '../astronomy/divisions';
import type { Location } from '../location';
import { getWeekday } from '../time/civilDate';
import {
  formatInterval,
  formatOptionalInstant,
  type TimeSpan,
} from '../time/interval';
import { getWholeInterval, type HinduDay } from './hinduDay';
import { findMoonEvent, getDayOfDate, getLocalSky } from './localSky';
import {
  type Choghadiya,
  computeAbhijit,
  computeBrahmaMuhurat,
  computeKaal,
  listDayChoghadiyas,
  listNightChoghadiyas,
} from './muhurats';
import { getKaranaIndex } from './names';
import { computePanchangDay, type PanchangDay } from './panchangDay';

/** An element's whole span, which may start before sunrise or end after the next one. */
export interface ElementSpan extends TimeSpan {
  index: number;
}

export interface PanchangDetails extends PanchangDay {
  /** Null if the Moon does not set between the two sunrises. */
  moonset: string | null;
  /** Each list holds, in order, every span in force between the two sunrises. */
  tithiSpans: ElementSpan[];
  nakshatraSpans: ElementSpan[];
  yogaSpans: ElementSpan[];
  /** Index 1 to 7 is Bava to Vishti; 8 to 11 is Shakuni, Chatushpada, Naga, Kimstughna. */
  karanaSpans: ElementSpan[];
  yamaganda: TimeSpan;
  gulika: TimeSpan;
  abhijit: TimeSpan;
  /** Precedes `nextSunrise`. */
  brahmaMuhurat: TimeSpan;
  /** Precedes `sunrise`, and so belongs to the previous Hindu day. */
  previousBrahmaMuhurat: TimeSpan;
  dayChoghadiyas: Choghadiya[];
  nightChoghadiyas: Choghadiya[];
}

function listSpans(division: Division, day: HinduDay): ElementSpan[] {
  return listIntegers(
    getSerialAt(division, day.sunriseMs),
    getSerialAt(division, day.nextSunriseMs),
  ).map(serial => ({
    index: getIndex(division, serial),
    ...formatInterval(findInterval(division, serial)),
  }));
}

/** Everything in `computePanchangDay`, plus every span and period of the day. */
export function computePanchangDetails(
  date: string,
  location: Location,
): PanchangDetails {
  const panchangDay = computePanchangDay(date, location);
  const sky = getLocalSky(location);
  const day = getDayOfDate(sky, date);
  const weekday = getWeekday(date);
  return {
    ...panchangDay,
    moonset: formatOptionalInstant(
      findMoonEvent(sky, 'set', getWholeInterval(day)),
    ),
    tithiSpans: listSpans(TITHI, day),
    nakshatraSpans: listSpans(NAKSHATRA, day),
    yogaSpans: listSpans(YOGA, day),
    karanaSpans: listSpans(KARANA, day).map(span => ({
      ...span,
      index: getKaranaIndex(span.index),
    })),
    yamaganda: computeKaal('yamaganda', day, weekday),
    gulika: computeKaal('gulika', day, weekday),
    abhijit: computeAbhijit(day),
    brahmaMuhurat: computeBrahmaMuhurat(day),
    previousBrahmaMuhurat: computeBrahmaMuhurat(sky.getDay(day.serial - 1)),
    dayChoghadiyas: listDayChoghadiyas(day, weekday),
    nightChoghadiyas: listNightChoghadiyas(day, weekday),
  };
}
