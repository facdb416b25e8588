import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Callout } from '../../../libs/components/Card/Callout';
import { useTextContext } from '../../../libs/core/festivals/useTextContext';
import { useCalendarNames } from '../../../libs/core/hooks/useCalendarNames';
import { useProfile } from '../../../libs/core/hooks/useProfile';
import {
  getTraditionMonth,
  type ReminderFormValues,
} from '../../../libs/core/reminders/reminderForm';
import { IndexField } from './IndexField';
import { SegmentedField } from './SegmentedField';
import { TithiFinder } from './TithiFinder';

const OCCASIONS = ['birthday', 'shraddha'] as const;
const ENTRY_METHODS = ['byTithi', 'byDate'] as const;

interface YearlyTithiFieldsProps {
  control: Control<ReminderFormValues>;
  /** The next date of the chosen tithi. */
  nextDate: string | null;
}

export function YearlyTithiFields({
  control,
  nextDate,
}: YearlyTithiFieldsProps): ReactElement {
  const { t, formatDate } = useTextContext();
  const { tradition } = useProfile();
  const { getMonthName, getFullTithiName } = useCalendarNames();
  const occasion = useController({ control, name: 'occasion' });
  const month = useController({ control, name: 'month' });
  const tithi = useController({ control, name: 'tithiIndex' });
  const [method, setMethod] =
    useState<(typeof ENTRY_METHODS)[number]>('byTithi');
  const isIncomplete = month.fieldState.invalid || tithi.fieldState.invalid;
  return (
    <>
      <SegmentedField
        label={t('reminders.form.occasion')}
        segments={OCCASIONS.map(value => ({
          value,
          label: t(`reminders.form.${value}`),
        }))}
        value={occasion.field.value}
        onChange={occasion.field.onChange}
      />
      <SegmentedField
        label={t('reminders.form.entryMethod')}
        segments={ENTRY_METHODS.map(value => ({
          value,
          label: t(`reminders.form.${value}`),
        }))}
        value={method}
        onChange={setMethod}
      />
      {method === 'byTithi' ? (
        <>
          <IndexField
            label={t('reminders.form.month', {
              tradition: t(`calendar.tradition.${tradition}`),
            })}
            count={12}
            getName={getMonthName}
            value={month.field.value}
            error={month.fieldState.error?.message}
            onChange={month.field.onChange}
          />
          <IndexField
            label={t('calendar.terms.tithi')}
            count={30}
            getName={getFullTithiName}
            value={tithi.field.value}
            error={tithi.fieldState.error?.message}
            onChange={tithi.field.onChange}
          />
        </>
      ) : (
        <TithiFinder
          error={
            isIncomplete ? t('reminders.form.errors.originalDate') : undefined
          }
          onFind={({ lunarMonth, tithiIndex }) => {
            month.field.onChange(
              getTraditionMonth(lunarMonth.amantaIndex, tithiIndex, tradition),
            );
            tithi.field.onChange(tithiIndex);
          }}
        />
      )}
      {month.field.value && tithi.field.value && nextDate && (
        <Callout
          icon="moon-waning-crescent"
          title={`${getMonthName(month.field.value)}, ${getFullTithiName(tithi.field.value)}`}
          text={t('reminders.form.nextDate', {
            date: formatDate(nextDate, 'weekdayDayMonthYear'),
          })}
        />
      )}
    </>
  );
}
