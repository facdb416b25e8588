import type { ReactElement } from 'react';

import { Note } from '../../../libs/components/Feedback/Note';
import { useTextContext } from '../../../libs/core/festivals/useTextContext';
import { getEpochMs } from '../../../libs/core/format/formatters';
import { useCurrentMinute, useToday } from '../../../libs/core/hooks/useClock';
import {
  DAY_LEAD_MINUTES,
  isDailyReminder,
} from '../../../libs/core/reminders/reminder';
import type { ReminderEvent } from '../../../libs/core/reminders/reminderEvents';
import { describeLead } from '../../../libs/core/reminders/reminderTexts';
import { SegmentedField } from './SegmentedField';

const DAILY_LEADS_MINUTES = [0, 15, 60];
const LEADS_MINUTES = [...DAILY_LEADS_MINUTES, DAY_LEAD_MINUTES];

interface LeadFieldProps {
  leadMinutes: number;
  /** Null while a form is incomplete. */
  event: ReminderEvent | null;
  onChange: (leadMinutes: number) => void;
}

/** The choice of lead time, with the time of the notification or the reason that there is none. */
export function LeadField({
  leadMinutes,
  event,
  onChange,
}: LeadFieldProps): ReactElement {
  const context = useTextContext();
  const { t, formatDatedTiming, formatTimeZone } = context;
  const nowMs = useCurrentMinute();
  const today = useToday();
  const isDaily = event && isDailyReminder(event.reminder);
  const leads =
    isDaily && leadMinutes !== DAY_LEAD_MINUTES
      ? DAILY_LEADS_MINUTES
      : LEADS_MINUTES;
  return (
    <>
      <SegmentedField
        label={t('reminders.leadLabel')}
        segments={leads.map(value => ({
          value,
          label: describeLead(value, context),
        }))}
        value={leadMinutes}
        onChange={onChange}
      />
      {event && event.fireAt > nowMs && (
        <Note
          icon="bell-outline"
          text={t('reminders.preview', {
            time: formatDatedTiming({ start: event.fireAt, end: null }, today),
            zone: formatTimeZone(event.fireAt),
          })}
        />
      )}
      {event && event.fireAt <= nowMs && (
        <Note
          isError
          icon="alert-circle-outline"
          text={t(
            getEpochMs(event.start) > nowMs
              ? 'reminders.pastLead'
              : 'reminders.pastTime',
          )}
        />
      )}
    </>
  );
}
