import {
  addDays,
  addMonths,
  countDaysBetween,
  getWeekday,
} from '../../panchang';

const WEEK_LENGTH = 7;

export function getMonthStart(date: string): string {
  return `${date.slice(0, 8)}01`;
}

export function getMonthEnd(date: string): string {
  return addDays(addMonths(getMonthStart(date), 1), -1);
}

/** Returns the month of `date` as weeks from Sunday to Saturday, with null for days of other months. */
export function listMonthWeeks(date: string): (string | null)[][] {
  const monthStart = getMonthStart(date);
  const leadingCount = getWeekday(monthStart);
  const dayCount = countDaysBetween(monthStart, getMonthEnd(date)) + 1;
  return Array.from(
    { length: Math.ceil((leadingCount + dayCount) / WEEK_LENGTH) },
    (_week, weekIndex) =>
      Array.from({ length: WEEK_LENGTH }, (_day, weekday) => {
        const dayOffset = weekIndex * WEEK_LENGTH + weekday - leadingCount;
        return dayOffset >= 0 && dayOffset < dayCount
          ? addDays(monthStart, dayOffset)
          : null;
      }),
  );
}
