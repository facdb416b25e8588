import { MOON, SUN } from '../astronomy/ephemeris';
import {
  createObserver,
  findCrossing,
  findTransit,
  getMeanTransit,
  getTransitSerial,
  type Observer,
} from '../astronomy/horizon';
import { assertLocation, getLocationKey, type Location } from '../location';
import { memoize } from '../memoize';
import type { Interval } from '../time/interval';
import { convertLocalTimeToInstant, getCivilDate } from '../time/timeZone';
import { createHinduDayLookup, type HinduDay } from './hinduDay';

const CACHED_LOCATION_COUNT = 4;

/** One location with its cached days. */
export interface LocalSky {
  locationKey: string;
  timeZone: string;
  observer: Observer;
  getDay: (serial: number) => HinduDay;
}

const getSkyByKey = memoize((locationKey: string): LocalSky => {
  const [lat, lon, timeZone] = locationKey.split(',');
  const observer = createObserver(Number(lat), Number(lon));
  return {
    locationKey,
    timeZone,
    observer,
    getDay: createHinduDayLookup(Number(lat), Number(lon)),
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
  return sky.getDay(getTransitSerial(SUN, sky.observer, noonMs));
}

export function getDateOfSerial(sky: LocalSky, serial: number): string {
  return getCivilDate(getMeanTransit(SUN, sky.observer, serial), sky.timeZone);
}

/** The Hindu day that contains `instantMs`. */
export function getDayAt(sky: LocalSky, instantMs: number): HinduDay {
  const day = sky.getDay(getTransitSerial(SUN, sky.observer, instantMs));
  if (instantMs < day.sunriseMs) return sky.getDay(day.serial - 1);
  return instantMs < day.nextSunriseMs ? day : sky.getDay(day.serial + 1);
}

/** The first moonrise, moonset or upper transit in an interval of about one day, or null. */
export function findMoonEvent(
  { observer }: LocalSky,
  event: 'rise' | 'set' | 'transit',
  { startMs, endMs }: Interval,
): number | null {
  const nearestSerial = getTransitSerial(MOON, observer, startMs);
  // Only a set follows its transit, so only a set can belong to an earlier one.
  const isSet = event === 'set';
  for (
    let serial = nearestSerial - (isSet ? 1 : 0);
    serial <= nearestSerial + 2;
    serial++
  ) {
    const transitMs = findTransit(MOON, observer, serial);
    if (!isSet && transitMs < startMs) continue;
    const eventMs =
      event === 'transit'
        ? transitMs
        : findCrossing(MOON, observer, transitMs, event);
    if (eventMs !== null && eventMs >= startMs)
      return eventMs < endMs ? eventMs : null;
  }
  return null;
}
