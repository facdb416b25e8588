import {
  addDays,
  computeFestivalDetails,
  computePanchangDay,
  convertLocalTimeToInstant,
  type FestivalDetails,
  getCivilDate,
  getLocalTime,
  listFestivalOccurrences,
  listPersonalTithiOccurrences,
  type Location,
  type OccurrenceRef,
} from '../../panchang';
import { MINUTE_MS } from '../../panchang/time/units';
import {
  type FestivalEventKind,
  getFestivalEvent,
} from '../festivals/festivalEvents';
import { isMonthlyVrat } from '../festivals/catalog';
import type { Timing } from '../festivals/textContext';
import { getEpochMs, type Instant } from '../format/formatters';
import {
  DAY_LEAD_MINUTES,
  type Reminder,
  type ReminderOfKind,
} from './reminder';

/** Covers a lunar year with an adhika month. */
const YEARLY_HORIZON_DAYS = 400;
const MONTHLY_HORIZON_DAYS = 120;
/** A day's notice of a sunrise or a midnight puja must not wake anyone. */
const EARLIEST_DAY_LEAD_HOUR = 8;

/** One occasion that a reminder announces. */
interface Occasion extends Timing {
  /** The date of the subject. A parana or a late moonrise starts on the next one. */
  date: string;
  festival?: { details: FestivalDetails; eventKind: FestivalEventKind };
}

export interface ReminderEvent extends Occasion {
  reminder: Reminder;
  /** Epoch milliseconds, on a whole minute. */
  fireAt: number;
}

function roundToMinute(instant: Instant): number {
  return Math.round(getEpochMs(instant) / MINUTE_MS) * MINUTE_MS;
}

/** A lead of one day keeps the wall-clock time across a daylight saving change. */
function computeFireAt(
  start: Instant,
  leadMinutes: number,
  timeZone: string,
): number {
  const startMs = roundToMinute(start);
  if (leadMinutes < DAY_LEAD_MINUTES) return startMs - leadMinutes * MINUTE_MS;
  const { date, hour, minute } = getLocalTime(startMs, timeZone);
  const time = (
    hour < EARLIEST_DAY_LEAD_HOUR ? [EARLIEST_DAY_LEAD_HOUR, 0] : [hour, minute]
  )
    .map(value => String(value).padStart(2, '0'))
    .join(':');
  return convertLocalTimeToInstant(addDays(date, -1), time, timeZone);
}

function listOccurrences(
  { festivalId, date }: ReminderOfKind<'festival'>,
  location: Location,
  today: string,
): OccurrenceRef[] {
  if (date !== null) return [{ festivalId, date }];
  const horizonDays = isMonthlyVrat(festivalId)
    ? MONTHLY_HORIZON_DAYS
    : YEARLY_HORIZON_DAYS;
  // Yesterday's fast can still have its parana or moonrise ahead.
  return listFestivalOccurrences(
    addDays(today, -1),
    addDays(today, horizonDays),
    location,
    [festivalId],
  );
}

function listOccasions(
  reminder: Reminder,
  location: Location,
  today: string,
  dayCount: number,
): Occasion[] {
  const listDates = (date: string | null): string[] =>
    date === null
      ? Array.from({ length: dayCount }, (_, index) => addDays(today, index))
      : [date];
  switch (reminder.kind) {
    case 'festival':
      return listOccurrences(reminder, location, today).map(occurrence => {
        const details = computeFestivalDetails(occurrence, location);
        const { kind, start, end } = getFestivalEvent(
          details,
          reminder.eventKind,
          location,
        );
        const festival = { details, eventKind: kind };
        return { date: details.date, start, end, festival };
      });
    case 'rahukaal':
      return listDates(reminder.date).map(date => ({
        date,
        ...computePanchangDay(date, location).rahukaal,
      }));
    case 'routine':
    case 'custom':
      return listDates(reminder.kind === 'custom' ? reminder.date : null).map(
        date => ({
          date,
          start: convertLocalTimeToInstant(
            date,
            reminder.time,
            location.timeZone,
          ),
          end: null,
        }),
      );
    case 'yearlyTithi':
      return listPersonalTithiOccurrences(
        reminder.tithi,
        today,
        addDays(today, YEARLY_HORIZON_DAYS),
        location,
      ).map(({ date, windowStart, windowEnd }) => ({
        date,
        start: windowStart,
        end: windowEnd,
      }));
  }
}

/**
 * Lists a reminder's events in order, from the date of `nowMs`; the first ones can have passed.
 * A daily reminder yields at least `dailyCount` future events.
 */
export function listReminderEvents(
  reminder: Reminder,
  location: Location,
  nowMs: number,
  dailyCount = 1,
): ReminderEvent[] {
  const today = getCivilDate(nowMs, location.timeZone);
  // With a lead time, the notifications of both today and tomorrow can have passed.
  return listOccasions(reminder, location, today, dailyCount + 2).map(
    occasion => ({
      ...occasion,
      reminder,
      fireAt: computeFireAt(
        occasion.start,
        reminder.leadMinutes,
        location.timeZone,
      ),
    }),
  );
}

/** Returns the next event to fire, or else the last one, whose `fireAt` has passed. */
export function getCurrentEvent(
  reminder: Reminder,
  location: Location,
  nowMs: number,
): ReminderEvent {
  const events = listReminderEvents(reminder, location, nowMs);
  return (
    events.find(({ fireAt }) => fireAt > nowMs) ?? events[events.length - 1]
  );
}
