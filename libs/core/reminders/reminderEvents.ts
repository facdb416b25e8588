import {
  addDays,
  computeFestivalDetails,
  computeRahukaal,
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
const MONTH_DAYS = 31;
const MONTHLY_HORIZON_MONTHS = 4;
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

/** A monthly vrat is evaluated one month at a time, which keeps each step short. */
function* generateOccurrences(
  { festivalId, date }: ReminderOfKind<'festival'>,
  location: Location,
  today: string,
): Generator<OccurrenceRef> {
  if (date !== null) {
    yield { festivalId, date };
    return;
  }
  const [periodCount, periodDays] = isMonthlyVrat(festivalId)
    ? [MONTHLY_HORIZON_MONTHS, MONTH_DAYS]
    : [1, YEARLY_HORIZON_DAYS];
  for (let index = 0; index < periodCount; index++) {
    // Yesterday's fast can still have its parana or moonrise ahead.
    const startDate = addDays(today, index * periodDays - 1);
    const endDate = addDays(startDate, periodDays - 1);
    yield* listFestivalOccurrences(startDate, endDate, location, [festivalId]);
  }
}

/** Yields `date`, or if it is null, `dayCount` days from `today`. */
function* generateDates(
  date: string | null,
  today: string,
  dayCount: number,
): Generator<string> {
  if (date !== null) {
    yield date;
    return;
  }
  for (let index = 0; index < dayCount; index++) {
    yield addDays(today, index);
  }
}

function* generateOccasions(
  reminder: Reminder,
  location: Location,
  today: string,
  dayCount: number,
): Generator<Occasion> {
  switch (reminder.kind) {
    case 'festival':
      for (const occurrence of generateOccurrences(reminder, location, today)) {
        const details = computeFestivalDetails(occurrence, location);
        const { kind, start, end } = getFestivalEvent(
          details,
          reminder.eventKind,
          location,
        );
        const festival = { details, eventKind: kind };
        yield { date: details.date, start, end, festival };
      }
      return;
    case 'rahukaal':
      for (const date of generateDates(reminder.date, today, dayCount)) {
        yield { date, ...computeRahukaal(date, location) };
      }
      return;
    case 'routine':
    case 'custom': {
      const oneOffDate = reminder.kind === 'custom' ? reminder.date : null;
      for (const date of generateDates(oneOffDate, today, dayCount)) {
        const start = convertLocalTimeToInstant(
          date,
          reminder.time,
          location.timeZone,
        );
        yield { date, start, end: null };
      }
      return;
    }
    case 'yearlyTithi':
      yield* listPersonalTithiOccurrences(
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
 * Yields a reminder's events in order, from the date of `nowMs`; the first ones can have passed.
 * There is at least one, and a daily reminder has at least `dailyCount` in the future.
 */
export function* generateReminderEvents(
  reminder: Reminder,
  location: Location,
  nowMs: number,
  dailyCount = 1,
): Generator<ReminderEvent> {
  const { timeZone } = location;
  const today = getCivilDate(nowMs, timeZone);
  // With a lead time, the notifications of both today and tomorrow can have passed.
  const dayCount = dailyCount + 2;
  for (const occasion of generateOccasions(
    reminder,
    location,
    today,
    dayCount,
  )) {
    const fireAt = computeFireAt(
      occasion.start,
      reminder.leadMinutes,
      timeZone,
    );
    yield { ...occasion, reminder, fireAt };
  }
}

function findFirstOrLast(
  events: Iterable<ReminderEvent>,
  isMatch: (event: ReminderEvent) => boolean,
): ReminderEvent {
  const skippedEvents: ReminderEvent[] = [];
  for (const event of events) {
    if (isMatch(event)) return event;
    skippedEvents.push(event);
  }
  return skippedEvents[skippedEvents.length - 1];
}

/** Returns the next event to fire, or else the last one, whose `fireAt` has passed. */
export function getCurrentEvent(
  reminder: Reminder,
  location: Location,
  nowMs: number,
): ReminderEvent {
  return findFirstOrLast(
    generateReminderEvents(reminder, location, nowMs),
    ({ fireAt }) => fireAt > nowMs,
  );
}

/** Returns the first event that has not ended, even if it was already announced, or else the last one. */
export function getUpcomingEvent(
  reminder: Reminder,
  location: Location,
  nowMs: number,
): ReminderEvent {
  return findFirstOrLast(
    generateReminderEvents(reminder, location, nowMs),
    ({ start, end }) => getEpochMs(end ?? start) > nowMs,
  );
}
