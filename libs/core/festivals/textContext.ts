import type { TFunction } from 'i18next';

import { getI18n } from '../../localization';
import { getCivilDate } from '../../panchang';
import { MINUTE_MS } from '../../panchang/time/units';
import type { City } from '../cities';
import { getCityLabel } from '../format/cityNames';
import {
  createFormatters,
  type Formatters,
  getEpochMs,
  type Instant,
} from '../format/formatters';
import type { Language } from '../services';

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
  const formatters = createFormatters(t, city.timeZone, uses24HourClock);
  const { formatDate, formatTimeRange, formatTimeWithDay } = formatters;

  /** The date of `instant` once it is rounded to the minute, as the formatters do. */
  function getDisplayedDate(instant: Instant): string {
    return getCivilDate(getEpochMs(instant) + MINUTE_MS / 2, city.timeZone);
  }

  function formatTiming({ start, end }: Timing, date: string): string {
    if (end === null) return formatTimeWithDay(start, date);
    const startDate = getDisplayedDate(start);
    if (startDate !== getDisplayedDate(end)) {
      return `${formatTimeWithDay(start, date)} – ${formatTimeWithDay(end, date)}`;
    }
    const time = formatTimeRange(start, end);
    return startDate === date
      ? time
      : t('common.timeWithDay', {
          time,
          day: formatDate(startDate, 'shortWeekday'),
        });
  }

  return {
    ...formatters,
    t,
    language,
    city,
    formatTiming,
    formatDatedTiming(timing, today) {
      const date = getDisplayedDate(timing.start);
      const year = date.slice(0, 4);
      const yearSuffix = !today || today.startsWith(year) ? '' : ` ${year}`;
      return `${formatDate(date, 'shortWeekdayDayMonth')}${yearSuffix}, ${formatTiming(timing, date)}`;
    },
    formatPlace: instant =>
      `${getCityLabel(city, language)} · ${formatters.formatTimeZone(instant)}`,
  };
}
