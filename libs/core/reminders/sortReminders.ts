import type { Location } from '../../panchang';
import type { Reminder } from './reminder';
import { getCurrentEvent } from './reminderEvents';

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

/** Orders by group, then by the next notification. Passed reminders end their group. */
export function sortReminders(
  reminders: readonly Reminder[],
  location: Location,
  nowMs: number,
): Reminder[] {
  return reminders
    .map(reminder => {
      const { fireAt } = getCurrentEvent(reminder, location, nowMs);
      return {
        reminder,
        groupIndex: GROUPS.indexOf(getReminderGroup(reminder)),
        sortKey: fireAt > nowMs ? fireAt : Number.MAX_SAFE_INTEGER,
      };
    })
    .sort(
      (first, second) =>
        first.groupIndex - second.groupIndex || first.sortKey - second.sortKey,
    )
    .map(({ reminder }) => reminder);
}
