// The only module that imports moment-timezone. Intl is not used, because on
// Hermes its zone names and rules depend on the operating system.
import moment, { type MomentZone } from 'moment-timezone';

import { formatDate, parseDate } from './civilDate';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './units';

export interface LocalTime {
  date: string;
  hour: number;
  minute: number;
}

/** How often a local time occurred: once, never (clocks advanced) or twice (clocks went back). */
export type LocalTimeStatus = 'unique' | 'skipped' | 'repeated';

const TIME_PATTERN = /^([01]\d|2[0-3]):([0-5]\d)$/;
const ZONE_NAMES = new Set(moment.tz.names());

export function isKnownTimeZone(timeZone: string): boolean {
  return ZONE_NAMES.has(timeZone);
}

export function assertTimeZone(timeZone: string): void {
  if (!isKnownTimeZone(timeZone)) {
    throw new RangeError(
      `timeZone must be an IANA time zone name, received "${timeZone}"`,
    );
  }
}

function getZone(timeZone: string): MomentZone {
  assertTimeZone(timeZone);
  return moment.tz.zone(timeZone) as MomentZone;
}

/** Minutes east of UTC: 330 for India. Some historical offsets are fractional. */
export function getUtcOffsetMinutes(
  instantMs: number,
  timeZone: string,
): number {
  if (!Number.isFinite(instantMs)) {
    throw new RangeError(`instantMs must be finite, received ${instantMs}`);
  }
  // moment counts minutes west. Subtraction, unlike negation, never yields -0.
  return 0 - getZone(timeZone).utcOffset(instantMs);
}

function getUtcOffsetMs(instantMs: number, timeZone: string): number {
  return Math.round(getUtcOffsetMinutes(instantMs, timeZone) * MINUTE_MS);
}

/** The `YYYY-MM-DD` date in `timeZone` at `instantMs`. */
export function getCivilDate(instantMs: number, timeZone: string): string {
  return formatDate(instantMs + getUtcOffsetMs(instantMs, timeZone));
}

/** The wall clock in `timeZone` at `instantMs`; seconds are truncated. */
export function getLocalTime(instantMs: number, timeZone: string): LocalTime {
  const wallClock = new Date(instantMs + getUtcOffsetMs(instantMs, timeZone));
  return {
    date: formatDate(wallClock.getTime()),
    hour: wallClock.getUTCHours(),
    minute: wallClock.getUTCMinutes(),
  };
}

function parseWallClock(date: string, time: string): number {
  const match = TIME_PATTERN.exec(time);
  if (!match) {
    throw new RangeError(
      `time must be HH:mm from 00:00 to 23:59, received "${time}"`,
    );
  }
  return (
    parseDate(date) + Number(match[1]) * HOUR_MS + Number(match[2]) * MINUTE_MS
  );
}

/**
 * Returns epoch milliseconds for `time` (`HH:mm`). A skipped time uses the offset
 * before the transition, so it moves forward; a repeated time is its first occurrence.
 */
export function convertLocalTimeToInstant(
  date: string,
  time: string,
  timeZone: string,
): number {
  const wallClockMs = parseWallClock(date, time);
  const minutesWest = getZone(timeZone).parse(wallClockMs);
  return wallClockMs + Math.round(minutesWest * MINUTE_MS);
}

/** The offset, in minutes east of UTC, that `convertLocalTimeToInstant` applies. */
export function getWallClockOffsetMinutes(
  date: string,
  time: string,
  timeZone: string,
): number {
  const instantMs = convertLocalTimeToInstant(date, time, timeZone);
  return (parseWallClock(date, time) - instantMs) / MINUTE_MS;
}

export function getLocalTimeStatus(
  date: string,
  time: string,
  timeZone: string,
): LocalTimeStatus {
  const wallClockMs = parseWallClock(date, time);
  const nearbyOffsetsMs = new Set([
    getUtcOffsetMs(wallClockMs - DAY_MS, timeZone),
    getUtcOffsetMs(wallClockMs + DAY_MS, timeZone),
  ]);
  const occurrenceCount = [...nearbyOffsetsMs].filter(
    offsetMs => getUtcOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  ).length;
  if (occurrenceCount === 0) return 'skipped';
  return occurrenceCount === 1 ? 'unique' : 'repeated';
}
