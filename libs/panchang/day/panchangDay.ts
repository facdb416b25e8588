import {
  type Division,
  findStart,
  getIndex,
  getSerialAt,
  KARANA,
  NAKSHATRA,
  TITHI,
  YOGA,
} from '../astronomy/divisions';
import type { Location } from '../location';
import { assertSupportedDate, getWeekday } from '../time/civilDate';
import {
  formatInstant,
  formatOptionalInstant,
  type TimeSpan,
} from '../time/interval';
import { getWholeInterval } from './hinduDay';
import {
  findMoonEvent,
  getDateOfSerial,
  getDayOfDate,
  getLocalSky,
} from './localSky';
import {
  getLunarMonth,
  getPaksha,
  type LunarMonth,
  type Paksha,
} from './lunarMonth';
import { computeAbhijit, computeBrahmaMuhurat, computeKaal } from './muhurats';
import {
  getKaranaIndex,
  getKaranaName,
  getNakshatraName,
  getTithiName,
  getYogaName,
} from './names';

/** The element in force at sunrise. It may end after the next sunrise. */
export interface SunriseElement {
  index: number;
  name: string;
  endsAt: string;
}

export interface Muhurat extends TimeSpan {
  name: 'abhijit' | 'brahma';
}

export interface PolarFallback {
  kind: 'polar-day' | 'polar-night';
  /** The nearest date with a sunrise and a sunset, which supplies their times of day. */
  sourceDate: string;
}

/** The Hindu day from the sunrise of `date` to the next. Instants are ISO strings in UTC. */
export interface PanchangDay {
  date: string;
  locationKey: string;
  sunrise: string;
  sunset: string;
  nextSunrise: string;
  /** Null if the Moon does not rise between the two sunrises. */
  moonrise: string | null;
  /** Index 1 to 15 is shukla (15 is Purnima), 16 to 30 is krishna (30 is Amavasya). */
  tithi: SunriseElement;
  paksha: Paksha;
  nakshatra: SunriseElement;
  yoga: string;
  karana: string;
  lunarMonth: LunarMonth;
  rahukaal: TimeSpan;
  /** Abhijit, then the Brahma muhurat that precedes `nextSunrise`. */
  muhurats: Muhurat[];
  isPolarFallback: boolean;
  polarFallback: PolarFallback | null;
}

function describeElement(
  division: Division,
  serial: number,
  getName: (index: number) => string,
): SunriseElement {
  const index = getIndex(division, serial);
  return {
    index,
    name: getName(index),
    endsAt: formatInstant(findStart(division, serial + 1)),
  };
}

/** Costs much less than `computePanchangDay`, since it needs no position of the Moon. */
export function computeRahukaal(date: string, location: Location): TimeSpan {
  assertSupportedDate(date);
  const day = getDayOfDate(getLocalSky(location), date);
  return computeKaal('rahukaal', day, getWeekday(date));
}

export function computePanchangDay(
  date: string,
  location: Location,
): PanchangDay {
  assertSupportedDate(date);
  const sky = getLocalSky(location);
  const day = getDayOfDate(sky, date);
  const { sunriseMs, fallback } = day;
  const tithiSerial = getSerialAt(TITHI, sunriseMs);
  const tithi = describeElement(TITHI, tithiSerial, getTithiName);
  const halfTithiIndex = getIndex(KARANA, getSerialAt(KARANA, sunriseMs));
  return {
    date,
    locationKey: sky.locationKey,
    sunrise: formatInstant(sunriseMs),
    sunset: formatInstant(day.sunsetMs),
    nextSunrise: formatInstant(day.nextSunriseMs),
    moonrise: formatOptionalInstant(
      findMoonEvent(sky, 'rise', getWholeInterval(day)),
    ),
    tithi,
    paksha: getPaksha(tithi.index),
    nakshatra: describeElement(
      NAKSHATRA,
      getSerialAt(NAKSHATRA, sunriseMs),
      getNakshatraName,
    ),
    yoga: getYogaName(getIndex(YOGA, getSerialAt(YOGA, sunriseMs))),
    karana: getKaranaName(getKaranaIndex(halfTithiIndex)),
    lunarMonth: getLunarMonth(tithiSerial),
    rahukaal: computeKaal('rahukaal', day, getWeekday(date)),
    muhurats: [
      { name: 'abhijit', ...computeAbhijit(day) },
      { name: 'brahma', ...computeBrahmaMuhurat(day) },
    ],
    isPolarFallback: fallback !== null,
    polarFallback: fallback && {
      kind: fallback.kind,
      sourceDate: getDateOfSerial(sky, fallback.sourceSerial),
    },
  };
}
