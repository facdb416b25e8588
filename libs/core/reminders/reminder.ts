import { z } from 'zod';

import { FESTIVAL_EVENT_KINDS } from '../festivals/festivalEvents';

export const DAY_LEAD_MINUTES = 24 * 60;

const dateSchema = z.iso.date();
/** `HH:mm` on the wall clock of the profile's city. */
const timeSchema = z.iso.time({ precision: -1 });

const baseSchema = z.object({
  id: z.string(),
  leadMinutes: z.int().min(0).max(DAY_LEAD_MINUTES),
  isEnabled: z.boolean(),
});

const personalTithiSchema = z.object({
  kind: z.enum(['birthday', 'shraddha']),
  amantaMonth: z.int().min(1).max(12),
  tithiIndex: z.int().min(1).max(30),
});

/** A reminder stores its rule and no instant, so that it follows a change of city. */
export const reminderSchema = z.discriminatedUnion('kind', [
  baseSchema.extend({
    kind: z.literal('festival'),
    festivalId: z.string(),
    eventKind: z.enum(FESTIVAL_EVENT_KINDS),
    /** The date of one occurrence, or null for every occurrence. */
    date: dateSchema.nullable(),
  }),
  baseSchema.extend({
    kind: z.literal('rahukaal'),
    /** Null for every day. */
    date: dateSchema.nullable(),
  }),
  baseSchema.extend({
    kind: z.literal('routine'),
    routineItemId: z.string(),
    title: z.string(),
    time: timeSchema,
  }),
  baseSchema.extend({
    kind: z.literal('custom'),
    title: z.string(),
    date: dateSchema,
    time: timeSchema,
  }),
  baseSchema.extend({
    kind: z.literal('yearlyTithi'),
    title: z.string(),
    tithi: personalTithiSchema,
  }),
]);

export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderOfKind<Kind extends Reminder['kind']> = Extract<
  Reminder,
  { kind: Kind }
>;

export function isDailyReminder(reminder: Reminder): boolean {
  return (
    reminder.kind === 'routine' ||
    (reminder.kind === 'rahukaal' && reminder.date === null)
  );
}

/** Returns a key that two reminders share when they differ only in `id` and `isEnabled`. */
export function getRuleKey(reminder: Reminder): string {
  // Parsing puts the fields in the schema's order.
  return JSON.stringify(
    reminderSchema.parse({ ...reminder, id: '', isEnabled: true }),
  );
}
