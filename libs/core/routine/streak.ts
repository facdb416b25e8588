import { getCivilDate, getUtcOffsetMinutes } from '../../panchang';
import { parseDate } from '../../panchang/time/civilDate';
import { DAY_MS } from '../../panchang/time/units';

/** The civil dates of two time zones differ by at most 2 days (UTC−11 and UTC+14). */
export const MAX_ZONE_DIFFERENCE_DAYS = 2;
/** The shorter route between zones that are further apart than this crosses the date line. */
const DATE_LINE_OFFSET_MINUTES = 12 * 60;

/** Days are epoch days, which take 6 bytes each in storage and need no parsing. */
export interface StreakHistory {
  countedDays: ReadonlySet<number>;
  /** Days that a change of time zone skipped or ended early. Unless counted, they are neither part of a streak nor a gap. */
  skippedDays: ReadonlySet<number>;
}

export interface TimeZoneChange {
  instantMs: number;
  previousTimeZone: string;
  timeZone: string;
}

/** Returns the number of days from 1970-01-01 to the `YYYY-MM-DD` `date`. */
export function getEpochDay(date: string): number {
  return parseDate(date) / DAY_MS;
}

/**
 * Returns the number of consecutive counted days that end today, or yesterday if today is not counted.
 * It includes days after `today`, which were counted before a move to a zone with an earlier date.
 */
export function calculateStreak(
  { countedDays, skippedDays }: StreakHistory,
  today: string,
): number {
  const currentDay = getEpochDay(today);
  let streak = 0;
  for (let day = currentDay + MAX_ZONE_DIFFERENCE_DAYS; ; day--) {
    if (countedDays.has(day)) {
      streak++;
    } else if (day < currentDay && !skippedDays.has(day)) {
      return streak;
    }
  }
}

/** Returns `skippedDays` after a change of time zone. A day that becomes today or a future day again is removed. */
export function updateSkippedDays(
  skippedDays: number[],
  { instantMs, previousTimeZone, timeZone }: TimeZoneChange,
): number[] {
  const previousDay = getEpochDay(getCivilDate(instantMs, previousTimeZone));
  const currentDay = getEpochDay(getCivilDate(instantMs, timeZone));
  const offsetChangeMinutes =
    getUtcOffsetMinutes(instantMs, timeZone) -
    getUtcOffsetMinutes(instantMs, previousTimeZone);
  // A westward flight over the date line skips a day even if the city is changed hours
  // after landing, when both zones have the same date again.
  const firstSkippedDay =
    offsetChangeMinutes > DATE_LINE_OFFSET_MINUTES
      ? Math.min(previousDay, currentDay - 1)
      : previousDay;

  const days = new Set(skippedDays.filter(day => day < currentDay));
  for (let day = firstSkippedDay; day < currentDay; day++) {
    days.add(day);
  }
  return [...days];
}
