import type {
  Reminder,
  ReminderOfKind,
} from '../../libs/core/reminders/reminder';

const BASE = { leadMinutes: 0, isEnabled: true };

const DEFAULT_REMINDERS: { [Kind in Reminder['kind']]: ReminderOfKind<Kind> } =
  {
    festival: {
      ...BASE,
      id: 'festival',
      kind: 'festival',
      festivalId: 'ekadashi',
      eventKind: 'fast',
      date: null,
    },
    rahukaal: { ...BASE, id: 'rahukaal', kind: 'rahukaal', date: null },
    routine: {
      ...BASE,
      id: 'routine:chalisa',
      kind: 'routine',
      routineItemId: 'chalisa',
      title: 'Hanuman Chalisa',
      time: '19:00',
    },
    custom: {
      ...BASE,
      id: 'custom',
      kind: 'custom',
      title: 'Satyanarayan puja',
      date: '2027-01-24',
      time: '10:00',
    },
    yearlyTithi: {
      ...BASE,
      id: 'yearlyTithi',
      kind: 'yearlyTithi',
      title: 'Nani’s birthday',
      tithi: { kind: 'birthday', amantaMonth: 1, tithiIndex: 15 },
    },
  };

export function createReminder<Kind extends Reminder['kind']>(
  kind: Kind,
  overrides: Partial<ReminderOfKind<Kind>> = {},
): ReminderOfKind<Kind> {
  return { ...DEFAULT_REMINDERS[kind], ...overrides };
}
