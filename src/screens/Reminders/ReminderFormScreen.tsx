import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../libs/components/Button/Button';
import { IconButton } from '../../../libs/components/Button/IconButton';
import { DiscardGuard } from '../../../libs/components/Form/DiscardGuard';
import { TextField } from '../../../libs/components/Form/TextField';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { useCurrentMinute, useToday } from '../../../libs/core/hooks/useClock';
import { useProfile } from '../../../libs/core/hooks/useProfile';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import {
  getCurrentEvent,
  getUpcomingEvent,
} from '../../../libs/core/reminders/reminderEvents';
import {
  convertToFormValues,
  convertToReminder,
  createEmptyFormValues,
  createReminderFormSchema,
  type OwnReminder,
  type ReminderFormValues,
} from '../../../libs/core/reminders/reminderForm';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectReminder } from '../../../libs/redux/reducers/remindersSlice';
import type { RootParams } from '../../navigation/routes';
import { CustomTimeFields } from './CustomTimeFields';
import { LeadField } from './LeadField';
import { useReminderActions } from './useReminderActions';
import { YearlyTithiFields } from './YearlyTithiFields';

export function ReminderFormScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootParams, 'ReminderForm'>): ReactElement {
  const { kind, date, reminderId } = route.params;
  const { t } = useTranslation();
  const { device } = useServices();
  const { city, tradition } = useProfile();
  const { saveReminder, deleteReminder } = useReminderActions();
  const today = useToday();
  const nowMs = useCurrentMinute();
  const [id] = useState(() => reminderId ?? device.createUuid());
  const stored = useAppSelector(state => selectReminder(state, id)) as
    OwnReminder | undefined;
  const [isFinished, setIsFinished] = useState(false);
  const { control, formState, handleSubmit } = useForm<ReminderFormValues>({
    resolver: zodResolver(createReminderFormSchema(t)),
    defaultValues: stored
      ? convertToFormValues(stored, tradition, today)
      : createEmptyFormValues(kind, date && date > today ? date : today),
  });
  const title = useController({ control, name: 'title' });
  const lead = useController({ control, name: 'leadMinutes' });
  const values = useWatch({ control }) as ReminderFormValues;
  const draft = convertToReminder(values, id, tradition);
  const event = draft && getCurrentEvent(draft, city, nowMs);

  // Leaving waits for a render, in which DiscardGuard stops blocking.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function saveValues(validValues: ReminderFormValues): void {
    const reminder = convertToReminder(validValues, id, tradition);
    if (reminder) {
      void saveReminder(reminder);
      setIsFinished(true);
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(reminderId ? 'reminders.edit' : 'reminders.add')}
          actions={
            reminderId &&
            stored && (
              <IconButton
                icon="trash-can-outline"
                label={t('reminders.delete')}
                onPress={() => {
                  deleteReminder(stored);
                  setIsFinished(true);
                }}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={t('reminders.save')}
          isDisabled={!!event && event.fireAt <= nowMs}
          onPress={handleSubmit(saveValues)}
        />
      }
    >
      <TextField
        label={t('reminders.form.title')}
        placeholder={t(`reminders.form.placeholders.${kind}`)}
        returnKeyType="done"
        value={title.field.value}
        error={title.fieldState.error?.message}
        onChangeText={title.field.onChange}
      />
      {kind === 'custom' ? (
        <CustomTimeFields control={control} />
      ) : (
        <YearlyTithiFields
          control={control}
          nextDate={draft && getUpcomingEvent(draft, city, nowMs).date}
        />
      )}
      <LeadField
        leadMinutes={lead.field.value}
        event={event}
        onChange={lead.field.onChange}
      />
      <DiscardGuard hasChanges={formState.isDirty && !isFinished} />
    </Screen>
  );
}
