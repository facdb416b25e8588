import {
  computeFestivalDetails,
  type Location,
  type OccurrenceRef,
} from '../../panchang';
import {
  type FestivalEvent,
  listFestivalEvents,
} from '../festivals/festivalEvents';
import {
  DAY_LEAD_MINUTES,
  type Reminder,
  type ReminderOfKind,
} from './reminder';
import { getCurrentEvent } from './reminderEvents';

/** Shortens the lead time of a new reminder until its notification lies ahead, if any does. */
function fitLead(
  reminder: Reminder,
  location: Location,
  nowMs: number,
): Reminder {
  const candidates = [reminder.leadMinutes, 60, 15, 0]
    .filter(leadMinutes => leadMinutes <= reminder.leadMinutes)
    .map(leadMinutes => ({ ...reminder, leadMinutes }));
  return (
    candidates.find(
      candidate => getCurrentEvent(candidate, location, nowMs).fireAt > nowMs,
    ) ?? reminder
  );
}

/** Proposes the moonrise of a moonrise fast, or else the first event that is still ahead. */
export function createFestivalReminder(
  id: string,
  occurrence: OccurrenceRef,
  location: Location,
  nowMs: number,
): Reminder {
  const details = computeFestivalDetails(occurrence, location);
  const events = listFestivalEvents(details, location);
  const isPreferred = ({ kind, start }: FestivalEvent): boolean =>
    details.windowKind === 'sunrise-to-moonrise'
      ? kind === 'moonrise'
      : Date.parse(start) > nowMs;
  const { kind } = events.find(isPreferred) ?? events[0];
  const reminder: ReminderOfKind<'festival'> = {
    id,
    kind: 'festival',
    festivalId: details.festivalId,
    date: details.date,
    eventKind: kind,
    leadMinutes: ['fast', 'observance'].includes(kind) ? DAY_LEAD_MINUTES : 60,
    isEnabled: true,
  };
  return fitLead(reminder, location, nowMs);
}

export function createEkadashiReminder(id: string): Reminder {
  return {
    id,
    kind: 'festival',
    festivalId: 'ekadashi',
    date: null,
    eventKind: 'fast',
    leadMinutes: DAY_LEAD_MINUTES,
    isEnabled: true,
  };
}

/** A null `date` repeats every day. */
export function createRahukaalReminder(
  id: string,
  date: string | null,
): Reminder {
  return { id, kind: 'rahukaal', date, leadMinutes: 15, isEnabled: true };
}
