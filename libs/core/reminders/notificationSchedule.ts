import { DAY_MS } from '../../panchang/time/units';
import type { TextContext } from '../festivals/textContext';
import type { Steps } from '../runSteps';
import type { ScheduledNotification } from '../services';
import { isDailyReminder, type Reminder } from './reminder';
import { generateReminderEvents, type ReminderEvent } from './reminderEvents';
import { describeReminderEvent, getEventTitle } from './reminderTexts';

/** Notifee's limit on Android. iOS keeps 64. */
export const MAX_NOTIFICATION_COUNT = 50;
const NEAR_TERM_MS = 60 * DAY_MS;
const RESERVED_DAILY_COUNT = 10;

function sortByFireAt(events: ReminderEvent[]): ReminderEvent[] {
  return [...events].sort((first, second) => first.fireAt - second.fireAt);
}

/**
 * Fills the slots in this order: dated events of the next 60 days; the first ten daily events;
 * the next event of every other dated reminder; more daily events; the remaining dated events.
 * Daily reminders thus never displace a near festival, nor a year of festivals today's routine.
 */
function selectEvents(
  eventsByDatedReminder: ReminderEvent[][],
  dailyEvents: ReminderEvent[],
  nowMs: number,
): ReminderEvent[] {
  const dated = sortByFireAt(eventsByDatedReminder.flat());
  const daily = sortByFireAt(dailyEvents);
  const eventsByPriority = new Set([
    ...dated.filter(({ fireAt }) => fireAt < nowMs + NEAR_TERM_MS),
    ...daily.slice(0, RESERVED_DAILY_COUNT),
    ...sortByFireAt(
      eventsByDatedReminder.flatMap(events => events.slice(0, 1)),
    ),
    ...daily,
    ...dated,
  ]);
  return sortByFireAt([...eventsByPriority].slice(0, MAX_NOTIFICATION_COUNT));
}

function createNotification(
  event: ReminderEvent,
  context: TextContext,
): ScheduledNotification {
  const { reminder, date, fireAt, festival } = event;
  return {
    id: `${reminder.id}:${date}`,
    title: getEventTitle(event, context),
    body: `${describeReminderEvent(event, context)}\n${context.formatPlace(event.start)}`,
    fireAt,
    data: {
      kind: reminder.kind,
      date,
      ...(festival && { festivalId: festival.details.festivalId }),
    },
  };
}

/**
 * Computes the next notifications after `nowMs`, in order, for the city and language of `context`.
 * The whole takes several frames, so each event and each notification is a step.
 */
export function* computeNotificationSchedule(
  reminders: readonly Reminder[],
  context: TextContext,
  nowMs: number,
): Steps<ScheduledNotification[]> {
  const enabled = reminders.filter(({ isEnabled }) => isEnabled);
  const dailyCount = Math.ceil(
    MAX_NOTIFICATION_COUNT /
      Math.max(enabled.filter(isDailyReminder).length, 1),
  );
  const eventsByDailyReminder: ReminderEvent[][] = [];
  const eventsByDatedReminder: ReminderEvent[][] = [];
  for (const reminder of enabled) {
    const futureEvents: ReminderEvent[] = [];
    for (const event of generateReminderEvents(
      reminder,
      context.city,
      nowMs,
      dailyCount,
    )) {
      if (event.fireAt > nowMs) futureEvents.push(event);
      yield;
    }
    if (isDailyReminder(reminder)) {
      eventsByDailyReminder.push(futureEvents);
    } else {
      eventsByDatedReminder.push(futureEvents);
    }
  }
  const notifications: ScheduledNotification[] = [];
  for (const event of selectEvents(
    eventsByDatedReminder,
    eventsByDailyReminder.flat(),
    nowMs,
  )) {
    yield;
    notifications.push(createNotification(event, context));
  }
  return notifications;
}
