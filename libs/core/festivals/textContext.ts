import type { TFunction } from 'i18next';

import { getI18n } from '../../localization';
import { addDays, getLocalTime, type LocalTime } from '../../panchang';
import { MINUTE_MS } from '../../panchang/time/units';
import type { City } from '../cities';
import { getCityLabel } from '../format/cityNames';
import {
  getFormatters,
  type Formatters,
  getEpochMs,
  type Instant,
} from '../format/formatters';
import type { Language } from '../services';

const LATE_NIGHT_END_HOUR = 4;
/** A span that lasts beyond this hour belongs to the morning. */
const MORNING_START_HOUR = 6;

/** An instant, or a span if it has an `end`. */
export interface Timing {
  start: Instant;
  end: Instant | null;
}

/** What festival and reminder texts need, in a screen, a notification or an export. */
export interface TextContext extends Formatters {
  t: TFunction;
  language: Language;
  city: City;
  /** "7:21 PM" or "11:50 PM – 12:40 AM Thu": a time that is not on `date` has its weekday. */
  formatTiming(timing: Timing, date: string): string;
  /** "Thu, 5 Nov, 6:31 – 8:35 AM", with the year if `today` is given and lies in another. */
  formatDatedTiming(timing: Timing, today?: string): string;
  /** "Edison, NJ · Eastern time" */
  formatPlace(instant: Instant): string;
}

export function createTextContext(
  language: Language,
  city: City,
  uses24HourClock: boolean,
): TextContext {
  const { t } = getI18n(language);
  const formatters = getFormatters(language, city.timeZone, uses24HourClock);
  const { formatDate, formatTime, formatTimeRange, formatTimeWithDay } =
    formatters;

  /** Rounds to the minute, as the formatters do. */
  function getDisplayedTime(instant: Instant): LocalTime {
    return getLocalTime(getEpochMs(instant) + MINUTE_MS / 2, city.timeZone);
  }

  function formatTimes({ start, end }: Timing, date: string): string {
    const startDate = getDisplayedTime(start).date;
    if (end !== null && startDate !== getDisplayedTime(end).date) {
      return `${formatTimeWithDay(start, date)} – ${formatTimeWithDay(end, date)}`;
    }
    const time = end === null ? formatTime(start) : formatTimeRange(start, end);
    return startDate === date
      ? time
      : t('common.timeWithDay', {
          time,
          day: formatDate(startDate, 'shortWeekday'),
        });
  }

  /** "Monday night, 12:15" can mean either of two nights, so a start after midnight names both weekdays. */
  function formatTiming(timing: Timing, date: string): string {
    const start = getDisplayedTime(timing.start);
    const end = timing.end === null ? start : getDisplayedTime(timing.end);
    return start.hour < LATE_NIGHT_END_HOUR && end.hour < MORNING_START_HOUR
      ? t('festivals.lateNightTime', {
          time: formatTimes(timing, start.date),
          previousDay: formatDate(addDays(start.date, -1), 'shortWeekday'),
          day: formatDate(start.date, 'shortWeekday'),
        })
      : formatTimes(timing, date);
  }

  return {
    ...formatters,
    t,
    language,
    city,
    formatTiming,
    formatDatedTiming(timing, today) {
      const date = getDisplayedTime(timing.start).date;
      const year = date.slice(0, 4);
      const yearSuffix = !today || today.startsWith(year) ? '' : ` ${year}`;
      return `${formatDate(date, 'shortWeekdayDayMonth')}${yearSuffix}, ${formatTiming(timing, date)}`;
    },
    formatPlace: instant =>
      `${getCityLabel(city, language)} · ${formatters.formatTimeZone(instant)}`,
  };
}
