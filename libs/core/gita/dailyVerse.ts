import dailyVerseRefs from '../../../content/gita/daily-verses.json';
import { countDaysBetween, FIRST_SUPPORTED_DATE } from '../../panchang';

/** Returns the verse of the day for the civil `date`. No verse repeats until the whole list has been shown. */
export function getDailyVerseRef(date: string): string {
  const dayCount = countDaysBetween(FIRST_SUPPORTED_DATE, date);
  return dailyVerseRefs[dayCount % dailyVerseRefs.length];
}
