import type { TFunction } from 'i18next';

import { getI18n } from '../../localization';
import type common from '../../localization/en/common.json';
import {
  getLocalTime,
  getUtcOffsetMinutes,
  getWeekday,
  type LocalTime,
} from '../../panchang';
import { MINUTE_MS } from '../../panchang/time/units';
import type { Language } from '../services';

/** An ISO string or epoch milliseconds. */
export type Instant = string | number;
export type DateStyle = keyof typeof common.dateStyles;
type ZoneName = keyof typeof common.zoneNames;
type DayPeriod = keyof typeof common.dayPeriods;

const ZONE_NAMES: Partial<Record<string, ZoneName>> = {
  'America/New_York': 'eastern',
  'America/Detroit': 'eastern',
  'America/Toronto': 'eastern',
  'America/Chicago': 'central',
  'America/Denver': 'mountain',
  'America/Los_Angeles': 'pacific',
  'Asia/Kolkata': 'india',
  'Asia/Calcutta': 'india',
  'Asia/Kathmandu': 'nepal',
  'Asia/Singapore': 'singapore',
  'Europe/London': 'unitedKingdom',
};

/** Instants are rounded to the nearest minute, as printed almanacs do. */
export interface Formatters {
  /** "7:15 AM" */
  formatTime(instant: Instant): string;
  /** "7:15 AM" for the wall-clock `time` "07:15". */
  formatClockTime(time: string): string;
  /** "5:05 AM", or "5:05 AM Fri" when the instant is not on `referenceDate`. */
  formatTimeWithDay(instant: Instant, referenceDate: string): string;
  /** "12:19 – 1:03 PM", or "11:40 AM – 12:25 PM" when the two ends differ in day period. */
  formatTimeRange(start: Instant, end: Instant): string;
  /** "11:40 – 12:25 PM": one day period for both ends, for short spans in narrow cards. */
  formatCompactTimeRange(start: Instant, end: Instant): string;
  /** Formats a `YYYY-MM-DD` date by a pattern of `common.dateStyles`. */
  formatDate(date: string, style: DateStyle): string;
  /** "3 h 39 min" */
  formatDuration(durationMs: number): string;
  /** "Eastern time", or "UTC+4" for a zone without a common name. */
  formatTimeZone(instant: Instant): string;
}

export function getEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** "UTC+5:30" */
export function formatUtcOffset(offsetMinutes: number): string {
  const totalMinutes = Math.round(Math.abs(offsetMinutes));
  const minutes =
    totalMinutes % 60 === 0 ? '' : `:${padNumber(totalMinutes % 60)}`;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${Math.floor(totalMinutes / 60)}${minutes}`;
}

function getDayPeriod(hour: number): DayPeriod {
  if (hour < 4) return 'lateNight';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

export function createFormatters(
  t: TFunction,
  timeZone: string,
  uses24HourClock: boolean,
): Formatters {
  type ClockTime = Pick<LocalTime, 'hour' | 'minute'>;

  function getRoundedTime(instant: Instant): LocalTime {
    return getLocalTime(getEpochMs(instant) + MINUTE_MS / 2, timeZone);
  }

  function formatDigits({ hour, minute }: ClockTime): string {
    return `${uses24HourClock ? padNumber(hour) : hour % 12 || 12}:${padNumber(minute)}`;
  }

  function formatPeriod({ hour }: ClockTime): string {
    return uses24HourClock ? '' : t(`common.dayPeriods.${getDayPeriod(hour)}`);
  }

  function formatLocalTime(
    time: ClockTime,
    period = formatPeriod(time),
  ): string {
    return t('common.time', {
      digits: formatDigits(time),
      period,
    }).trim();
  }

  function formatCompactTimeRange(start: Instant, end: Instant): string {
    const [startTime, endTime] = [start, end].map(getRoundedTime);
    return t('common.compactTimeRange', {
      start: formatDigits(startTime),
      end: formatDigits(endTime),
      startPeriod: formatPeriod(startTime),
      endPeriod: formatPeriod(endTime),
    }).trim();
  }

  const calendarWords = {
    months: t('common.months', { returnObjects: true }),
    shortMonths: t('common.shortMonths', { returnObjects: true }),
    weekdays: t('common.weekdays', { returnObjects: true }),
    shortWeekdays: t('common.shortWeekdays', { returnObjects: true }),
    weekdayInitials: t('common.weekdayInitials', { returnObjects: true }),
  };

  function formatDate(date: string, style: DateStyle): string {
    const [year, month, day] = date.split('-').map(Number);
    const weekday = getWeekday(date);
    return t(`common.dateStyles.${style}`, {
      year,
      day,
      month: calendarWords.months[month - 1],
      shortMonth: calendarWords.shortMonths[month - 1],
      weekday: calendarWords.weekdays[weekday],
      shortWeekday: calendarWords.shortWeekdays[weekday],
      weekdayInitial: calendarWords.weekdayInitials[weekday],
    });
  }

  return {
    formatDate,
    formatCompactTimeRange,
    formatTime: instant => formatLocalTime(getRoundedTime(instant)),
    formatClockTime(time) {
      const [hour, minute] = time.split(':').map(Number);
      return formatLocalTime({ hour, minute });
    },
    formatTimeWithDay(instant, referenceDate) {
      const localTime = getRoundedTime(instant);
      // In Hindi, a weekday's "night" would be read as the night that follows that day.
      const isEarly =
        !uses24HourClock && getDayPeriod(localTime.hour) === 'lateNight';
      const time = formatLocalTime(
        localTime,
        isEarly ? t('common.dayPeriods.earlyHours') : undefined,
      );
      return localTime.date === referenceDate
        ? time
        : t('common.timeWithDay', {
            time,
            day: formatDate(localTime.date, 'shortWeekday'),
          });
    },
    formatTimeRange(start, end) {
      const [startTime, endTime] = [start, end].map(getRoundedTime);
      const isOnePeriod =
        startTime.date === endTime.date &&
        formatPeriod(startTime) === formatPeriod(endTime);
      return isOnePeriod
        ? formatCompactTimeRange(start, end)
        : `${formatLocalTime(startTime)} – ${formatLocalTime(endTime)}`;
    },
    formatDuration(durationMs) {
      const totalMinutes = Math.round(durationMs / MINUTE_MS);
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) return t('common.minutes', { minutes });
      return minutes === 0
        ? t('common.hours', { hours })
        : t('common.hoursAndMinutes', { hours, minutes });
    },
    formatTimeZone(instant) {
      const zoneName = ZONE_NAMES[timeZone];
      return zoneName
        ? t(`common.zoneNames.${zoneName}`)
        : formatUtcOffset(getUtcOffsetMinutes(getEpochMs(instant), timeZone));
    },
  };
}

const formattersByKey = new Map<string, Formatters>();

/** Creating formatters translates every month and weekday, so all rows of a list share one set. */
export function getFormatters(
  language: Language,
  timeZone: string,
  uses24HourClock: boolean,
): Formatters {
  const key = `${language} ${timeZone} ${uses24HourClock}`;
  const formatters =
    formattersByKey.get(key) ??
    createFormatters(getI18n(language).t, timeZone, uses24HourClock);
  formattersByKey.set(key, formatters);
  return formatters;
}
