import type { TFunction } from 'i18next';
import { z } from 'zod';

import { convertToAmantaMonth, convertToPurnimantaMonth } from '../../panchang';
import type { Tradition } from '../../redux/reducers/profileSlice';
import { DAY_LEAD_MINUTES, type ReminderOfKind } from './reminder';

export const MAX_TITLE_LENGTH = 80;

export type OwnReminder = ReminderOfKind<'custom' | 'yearlyTithi'>;

/** A custom reminder uses `date` and `time`, and a yearly one the three fields after them. */
export interface ReminderFormValues {
  kind: OwnReminder['kind'];
  title: string;
  leadMinutes: number;
  date: string;
  time: string | null;
  occasion: ReminderOfKind<'yearlyTithi'>['tithi']['kind'];
  /** As the user's tradition names it. */
  month: number | null;
  tithiIndex: number | null;
}

export function createReminderFormSchema(
  t: TFunction,
): z.ZodType<ReminderFormValues, ReminderFormValues> {
  return z
    .object({
      kind: z.enum(['custom', 'yearlyTithi']),
      title: z
        .string()
        .trim()
        .min(1, t('reminders.form.errors.titleMissing'))
        .max(
          MAX_TITLE_LENGTH,
          t('reminders.form.errors.titleTooLong', { limit: MAX_TITLE_LENGTH }),
        ),
      leadMinutes: z.number(),
      date: z.string(),
      time: z.string().nullable(),
      occasion: z.enum(['birthday', 'shraddha']),
      month: z.number().nullable(),
      tithiIndex: z.number().nullable(),
    })
    .superRefine((values, { addIssue }) => {
      const requiredFields =
        values.kind === 'custom'
          ? (['time'] as const)
          : (['month', 'tithiIndex'] as const);
      for (const field of requiredFields) {
        if (values[field] === null) {
          addIssue({
            code: 'custom',
            path: [field],
            message: t(`reminders.form.errors.${field}`),
          });
        }
      }
    });
}

export function createEmptyFormValues(
  kind: OwnReminder['kind'],
  date: string,
): ReminderFormValues {
  return {
    kind,
    date,
    title: '',
    leadMinutes: kind === 'custom' ? 0 : DAY_LEAD_MINUTES,
    time: null,
    occasion: 'birthday',
    month: null,
    tithiIndex: null,
  };
}

export function getTraditionMonth(
  amantaMonth: number,
  tithiIndex: number,
  tradition: Tradition,
): number {
  return tradition === 'amanta'
    ? amantaMonth
    : convertToPurnimantaMonth(amantaMonth, tithiIndex);
}

export function convertToFormValues(
  reminder: OwnReminder,
  tradition: Tradition,
  today: string,
): ReminderFormValues {
  const { kind, title, leadMinutes } = reminder;
  const values = { ...createEmptyFormValues(kind, today), title, leadMinutes };
  if (kind === 'custom') {
    return { ...values, date: reminder.date, time: reminder.time };
  }
  const { kind: occasion, amantaMonth, tithiIndex } = reminder.tithi;
  const month = getTraditionMonth(amantaMonth, tithiIndex, tradition);
  return { ...values, occasion, month, tithiIndex };
}

/** Returns null until the fields that fix the reminder's time are set. */
export function convertToReminder(
  values: ReminderFormValues,
  id: string,
  tradition: Tradition,
): OwnReminder | null {
  const { kind, title, leadMinutes, date, time, month, tithiIndex } = values;
  const base = { id, title, leadMinutes, isEnabled: true };
  if (kind === 'custom') {
    return time === null ? null : { ...base, kind, date, time };
  }
  if (month === null || tithiIndex === null) return null;
  const amantaMonth =
    tradition === 'amanta' ? month : convertToAmantaMonth(month, tithiIndex);
  return {
    ...base,
    kind,
    tithi: { kind: values.occasion, amantaMonth, tithiIndex },
  };
}
