import { MOON, SUN } from '../astronomy/ephemeris';
import {
  createObserver,
  findPassage,
  getMeanTransit,
  getPassageSerial,
  type Observer,
  type Passage,
} from '../astronomy/horizon';
import { assertLocation, getLocationKey, type Location } from '../location';
import { memoize } from '../memoize';
import type { Interval } from '../time/interval';
import { convertLocalTimeToInstant, getCivilDate } from '../time/timeZone';
import {
  CACHED_PASSAGE_COUNT,
  createHinduDayLookup,
  type HinduDay,
} from './hinduDay';

const CACHED_LOCATION_COUNT = 4;

/** The cached risings and settings of one location. */
export interface LocalSky {
  locationKey: string;
  timeZone: string;
  observer: Observer;
  getDay: (serial: number) => HinduDay;
  getMoonPassage: (serial: number) => Passage;
}

const getSkyByKey = memoize((locationKey: string): LocalSky => {
  const [lat, lon, timeZone] = locationKey.split(',');
  const observer = createObserver(Number(lat), Number(lon));
  return {
    locationKey,
    timeZone,
    observer,
    getDay: createHinduDayLookup(Number(lat), Number(lon)),
    getMoonPassage: memoize(
      serial => findPassage(MOON, observer, serial),
      CACHED_PASSAGE_COUNT,
    ),
  };
}, CACHED_LOCATION_COUNT);

/** Throws a RangeError for an invalid `location`. */
export function getLocalSky(location: Location): LocalSky {
  assertLocation(location);
  return getSkyByKey(getLocationKey(location));
}

/** The Hindu day whose solar noon falls on the civil `date`. */
export function getDayOfDate(sky: LocalSky, date: string): HinduDay {
  const noonMs = convertLocalTimeToInstant(date, '12:00', sky.timeZone);
  return sky.getDay(getPassageSerial(SUN, sky.observer, noonMs));
}

export function getDateOfSerial(sky: LocalSky, serial: number): string {
  return getCivilDate(getMeanTransit(SUN, sky.observer, serial), sky.timeZone);
}

/** The Hindu day that contains `instantMs`. */
export function getDayAt(sky: LocalSky, instantMs: number): HinduDay {
  const day = sky.getDay(getPassageSerial(SUN, sky.observer, instantMs));
  if (instantMs < day.sunriseMs) return sky.getDay(day.serial - 1);
  return instantMs < day.nextSunriseMs ? day : sky.getDay(day.serial + 1);
}

/** The first moonrise, moonset or upper transit in an interval of about one day, or null. */
export function findMoonEvent(
  sky: LocalSky,
  event: 'riseMs' | 'setMs' | 'transitMs',
  { startMs, endMs }: Interval,
): number | null {
  const nearestSerial = getPassageSerial(MOON, sky.observer, startMs);
  // Only a set can follow the transit of the previous passage by half a day.
  const firstSerial = event === 'setMs' ? nearestSerial - 1 : nearestSerial;
  for (let serial = firstSerial; serial <= nearestSerial + 2; serial++) {
    const eventMs = sky.getMoonPassage(serial)[event];
    if (eventMs !== null && eventMs >= startMs)
      return eventMs < endMs ? eventMs : null;
  }
  return null;
}
