import { DAY_MS } from './units';

export const FIRST_SUPPORTED_DATE = '1901-01-01';
export const LAST_SUPPORTED_DATE = '2100-12-31';

const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;

function isValidDate(date: string): boolean {
  // Date.parse accepts 30 February and moves it into March.
  return (
    DATE_PATTERN.test(date) &&
    new Date(Date.parse(date)).getUTCDate() === Number(date.slice(8))
  );
}

/** Returns 00:00 UTC of a `YYYY-MM-DD` date in epoch milliseconds. */
export function parseDate(date: string): number {
  if (!isValidDate(date)) {
    throw new RangeError(
      `date must be a valid YYYY-MM-DD date, received "${date}"`,
    );
  }
  return Date.parse(date);
}

/** Returns the UTC date of `instantMs` as `YYYY-MM-DD`. */
export function formatDate(instantMs: number): string {
  return new Date(instantMs).toISOString().slice(0, 10);
}

/** Whether `date` is a valid `YYYY-MM-DD` date that the calendar can compute. */
export function isSupportedDate(date: string): boolean {
  return (
    isValidDate(date) &&
    date >= FIRST_SUPPORTED_DATE &&
    date <= LAST_SUPPORTED_DATE
  );
}

export function assertSupportedDate(date: string, name = 'date'): void {
  if (!isSupportedDate(date)) {
    throw new RangeError(
      `${name} must be a YYYY-MM-DD date from ${FIRST_SUPPORTED_DATE} to ${LAST_SUPPORTED_DATE}, received "${date}"`,
    );
  }
}

export function assertSupportedDateRange(
  startDate: string,
  endDate: string,
): void {
  assertSupportedDate(startDate, 'startDate');
  assertSupportedDate(endDate, 'endDate');
  if (endDate < startDate) {
    throw new RangeError(
      `endDate must not precede startDate "${startDate}", received "${endDate}"`,
    );
  }
}

export function addDays(date: string, dayCount: number): string {
  return formatDate(parseDate(date) + dayCount * DAY_MS);
}

/** Keeps the day of the month, or takes the last day of a shorter month. */
export function addMonths(date: string, monthCount: number): string {
  const start = new Date(parseDate(date));
  const year = start.getUTCFullYear();
  const month = start.getUTCMonth() + monthCount;
  const sameDayMs = Date.UTC(year, month, start.getUTCDate());
  const lastDayMs = Date.UTC(year, month + 1, 0);
  return formatDate(Math.min(sameDayMs, lastDayMs));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(parseDate(date)).getUTCDay();
}

/** Negative if `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (parseDate(endDate) - parseDate(startDate)) / DAY_MS;
}
