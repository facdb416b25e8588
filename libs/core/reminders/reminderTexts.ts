import { isMonthlyVrat } from '../festivals/catalog';
import { getFestivalName, getOccurrenceName } from '../festivals/festivalNames';
import { getEventLabel } from '../festivals/festivalTexts';
import type { TextContext } from '../festivals/textContext';
import { DAY_LEAD_MINUTES, type Reminder } from './reminder';
import type { ReminderEvent } from './reminderEvents';

export function getEventTitle(
  { reminder, festival }: ReminderEvent,
  { t, language }: TextContext,
): string {
  if (festival) return getOccurrenceName(festival.details, language);
  return 'title' in reminder ? reminder.title : t('calendar.terms.rahukaal');
}

/** "Moonrise: Wed, 28 Oct, 7:21 PM" */
export function describeReminderEvent(
  event: ReminderEvent,
  context: TextContext,
  today?: string,
): string {
  const timing = context.formatDatedTiming(event, today);
  if (!event.festival) return timing;
  const { details, eventKind } = event.festival;
  return `${getEventLabel(details.festivalId, eventKind, context)}: ${timing}`;
}

/** "Every Ekadashi", "Every year" or "Every day": how the reminder repeats when it has no date. */
export function describeRepetition(
  reminder: Reminder,
  { t, language }: TextContext,
): string {
  if (reminder.kind === 'festival' && isMonthlyVrat(reminder.festivalId)) {
    return t('reminders.everyVrat', {
      name: getFestivalName(reminder.festivalId, language),
    });
  }
  return reminder.kind === 'festival' || reminder.kind === 'yearlyTithi'
    ? t('reminders.everyYear')
    : t('reminders.everyDay');
}

/** "On time", "15 min" or "1 day" */
export function describeLead(leadMinutes: number, { t }: TextContext): string {
  if (leadMinutes === 0) return t('reminders.leads.onTime');
  if (leadMinutes === 60) return t('reminders.leads.hour');
  return leadMinutes === DAY_LEAD_MINUTES
    ? t('reminders.leads.day')
    : t('reminders.leads.minutes', { minutes: leadMinutes });
}

/** "Every Ekadashi · 1 day before" */
export function describeRule(reminder: Reminder, context: TextContext): string {
  const isOneOff = 'date' in reminder && reminder.date !== null;
  const lead = describeLead(reminder.leadMinutes, context);
  return [
    !isOneOff && describeRepetition(reminder, context),
    reminder.leadMinutes > 0 && context.t('reminders.before', { lead }),
  ]
    .filter(Boolean)
    .join(' · ');
}
