import { parseDate } from '../../panchang/time/civilDate';
import { DAY_MS } from '../../panchang/time/units';

/** The civil dates of two time zones differ by at most 2 days (UTC−11 and UTC+14). */
export const MAX_ZONE_DIFFERENCE_DAYS = 2;

/** Days are epoch days, which take 6 bytes each in storage and need no parsing. */
export interface StreakHistory {
  countedDays: ReadonlySet<number>;
  /** Days that a change of time zone skipped or ended early. Unless counted, they are neither part of a streak nor a gap. */
  skippedDays: ReadonlySet<number>;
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
