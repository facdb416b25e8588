import { SUN } from '../astronomy/ephemeris';
import {
  createObserver,
  findCrossing,
  findTransit,
  isAboveHorizon,
  type Observer,
} from '../astronomy/horizon';
import { memoize } from '../memoize';
import type { Interval } from '../time/interval';
import { DAY_MS, MINUTE_MS } from '../time/units';

const CACHED_DAY_COUNT = 1024;
/** Nearer to a pole, a year may have no day with both a sunrise and a sunset. */
const MAXIMUM_FALLBACK_LATITUDE = 89;

interface Daylight {
  sunriseMs: number;
  noonMs: number;
  sunsetMs: number;
  /** Set if the times are borrowed from the day `sourceSerial`. */
  fallback: { kind: 'polar-day' | 'polar-night'; sourceSerial: number } | null;
}

/** One sunrise to the next. `serial` counts the solar transits at the location. */
export interface HinduDay extends Daylight {
  serial: number;
  nextSunriseMs: number;
}

/** The Sun's circuit around one transit. A rise or set that does not occur is null. */
interface Passage {
  riseMs: number | null;
  transitMs: number;
  setMs: number | null;
}

function memoizeSunPassages(observer: Observer): (serial: number) => Passage {
  return memoize(serial => {
    const transitMs = findTransit(SUN, observer, serial);
    return {
      riseMs: findCrossing(SUN, observer, transitMs, 'rise'),
      transitMs,
      setMs: findCrossing(SUN, observer, transitMs, 'set'),
    };
  }, CACHED_DAY_COUNT);
}

/** Returns a cached function from a serial to the Hindu day at `lat`, `lon`. */
export function createHinduDayLookup(
  lat: number,
  lon: number,
): (serial: number) => HinduDay {
  const observer = createObserver(lat, lon);
  const getPassage = memoizeSunPassages(observer);
  const getSourcePassage =
    Math.abs(lat) > MAXIMUM_FALLBACK_LATITUDE
      ? memoizeSunPassages(
          createObserver(Math.sign(lat) * MAXIMUM_FALLBACK_LATITUDE, lon),
        )
      : getPassage;

  const borrowDaylight = (
    serial: number,
    kind: 'polar-day' | 'polar-night',
  ): Daylight => {
    // The offsets run 0, -1, 1, -2, 2 and so on. The next equinox ends the search.
    for (let offset = 0; ; offset = offset < 0 ? -offset : -offset - 1) {
      const { riseMs, transitMs, setMs } = getSourcePassage(serial + offset);
      if (riseMs !== null && setMs !== null) {
        return {
          sunriseMs: riseMs - offset * DAY_MS,
          noonMs: transitMs - offset * DAY_MS,
          sunsetMs: setMs - offset * DAY_MS,
          fallback: { kind, sourceSerial: serial + offset },
        };
      }
    }
  };

  const getDaylight = (serial: number): Daylight => {
    const { riseMs, transitMs, setMs } = getPassage(serial);
    if (riseMs === null || setMs === null) {
      return borrowDaylight(
        serial,
        isAboveHorizon(SUN, observer, transitMs) ? 'polar-day' : 'polar-night',
      );
    }
    return {
      sunriseMs: riseMs,
      noonMs: transitMs,
      sunsetMs: setMs,
      fallback: null,
    };
  };

  return memoize(serial => {
    const { sunriseMs, noonMs, sunsetMs, fallback } = getDaylight(serial);
    const nextSunriseMs = getDaylight(serial + 1).sunriseMs;
    return {
      serial,
      sunriseMs,
      noonMs,
      // Two days that borrow from opposite ends of a polar day can overlap.
      sunsetMs: Math.min(sunsetMs, nextSunriseMs - MINUTE_MS),
      nextSunriseMs,
      fallback,
    };
  }, CACHED_DAY_COUNT);
}

/**
 * The instant at a muhurta position: 0 is sunrise, 15 sunset and 30 the next
 * sunrise. Daylight and night are each divided evenly.
 */
export function getPositionInstant(day: HinduDay, position: number): number {
  const { sunriseMs, sunsetMs, nextSunriseMs } = day;
  return Math.round(
    position <= 15
      ? sunriseMs + ((sunsetMs - sunriseMs) * position) / 15
      : sunsetMs + ((nextSunriseMs - sunsetMs) * (position - 15)) / 15,
  );
}

export function getPositionInterval(
  day: HinduDay,
  startPosition: number,
  endPosition: number,
): Interval {
  return {
    startMs: getPositionInstant(day, startPosition),
    endMs: getPositionInstant(day, endPosition),
  };
}

export function getDaylightInterval(day: HinduDay): Interval {
  return { startMs: day.sunriseMs, endMs: day.sunsetMs };
}

export function getNightInterval(day: HinduDay): Interval {
  return { startMs: day.sunsetMs, endMs: day.nextSunriseMs };
}

export function getWholeInterval(day: HinduDay): Interval {
  return { startMs: day.sunriseMs, endMs: day.nextSunriseMs };
}
