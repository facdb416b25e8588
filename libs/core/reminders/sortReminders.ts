import type { Location } from '../../panchang';
import { getEpochMs } from '../format/formatters';
import type { Reminder } from './reminder';
import { getUpcomingEvent } from './reminderEvents';

const GROUPS = ['festivals', 'daily', 'own'] as const;
type ReminderGroup = (typeof GROUPS)[number];

const GROUPS_BY_KIND: Record<Reminder['kind'], ReminderGroup> = {
  festival: 'festivals',
  rahukaal: 'daily',
  routine: 'daily',
  custom: 'own',
  yearlyTithi: 'own',
};

export function getReminderGroup({ kind }: Reminder): ReminderGroup {
  return GROUPS_BY_KIND[kind];
}

/** Orders by group, then by the upcoming event. A reminder without one ends its group. */
export function sortReminders(
  reminders: readonly Reminder[],
  location: Location,
  nowMs: number,
): Reminder[] {
  return reminders
    .map(reminder => {
      const { start, end } = getUpcomingEvent(reminder, location, nowMs);
      const hasEnded = getEpochMs(end ?? start) <= nowMs;
      return {
        reminder,
        groupIndex: GROUPS.indexOf(getReminderGroup(reminder)),
        sortKey: hasEnded ? Number.MAX_SAFE_INTEGER : getEpochMs(start),
      };
    })
    .sort(
      (first, second) =>
        first.groupIndex - second.groupIndex || first.sortKey - second.sortKey,
    )
    .map(({ reminder }) => reminder);
}
