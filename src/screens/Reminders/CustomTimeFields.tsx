import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '../../../libs/components/Form/DateTimeField';
import { useToday } from '../../../libs/core/hooks/useClock';
import type { ReminderFormValues } from '../../../libs/core/reminders/reminderForm';
import { LAST_SUPPORTED_DATE } from '../../../libs/panchang';

export function CustomTimeFields({
  control,
}: {
  control: Control<ReminderFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const date = useController({ control, name: 'date' });
  const time = useController({ control, name: 'time' });
  return (
    <>
      <DateTimeField
        mode="date"
        label={t('reminders.form.date')}
        value={date.field.value}
        minimumDate={today}
        maximumDate={LAST_SUPPORTED_DATE}
        onChange={date.field.onChange}
      />
      <DateTimeField
        mode="time"
        label={t('reminders.form.time')}
        value={time.field.value}
        error={time.fieldState.error?.message}
        onChange={time.field.onChange}
      />
    </>
  );
}
