import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../libs/components/Button/Button';
import { DiscardGuard } from '../../../libs/components/Form/DiscardGuard';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import {
  type RoutineItemForm,
  routineItemFormSchema,
} from '../../../libs/core/routine/routineItemForm';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { selectRoutineReminder } from '../../../libs/redux/reducers/remindersSlice';
import { selectRoutineItems } from '../../../libs/redux/reducers/routineSlice';
import { saveRoutineItem } from '../../../libs/redux/thunks/routineThunks';
import type { RootParams } from '../../navigation/routes';
import { useRequestNotificationPermission } from '../Reminders/useRequestNotificationPermission';
import { DeleteItemButton } from './DeleteItemButton';
import { PositionField } from './PositionField';
import { ReminderField } from './ReminderField';
import { TitleField } from './TitleField';
import { TrackField } from './TrackField';

/** The form that adds or edits a routine item. */
export function RoutineItemScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootParams, 'RoutineItem'>): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const dispatch = useAppDispatch();
  const requestNotificationPermission = useRequestNotificationPermission();
  const isNew = !route.params;
  // The ID is fixed before saving, so that a double tap on Save adds one item.
  const [itemId] = useState(() => route.params?.itemId ?? device.createUuid());
  const item = useAppSelector(selectRoutineItems).find(
    ({ id }) => id === route.params?.itemId,
  );
  const savedReminderTime = useAppSelector(
    state => selectRoutineReminder(state, itemId)?.time ?? null,
  );
  const [isFinished, setIsFinished] = useState(false);
  const { control, formState, getValues, handleSubmit, setValue } =
    useForm<RoutineItemForm>({
      resolver: zodResolver(routineItemFormSchema),
      defaultValues: {
        title: item?.title ?? '',
        trackId: item?.trackId ?? null,
        reminderTime: savedReminderTime,
      },
    });

  // DiscardGuard blocks `goBack` until it has rendered without changes.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const submitForm = handleSubmit(form => {
    dispatch(saveRoutineItem(form, itemId));
    setIsFinished(true);
    if (form.reminderTime !== null && form.reminderTime !== savedReminderTime) {
      requestNotificationPermission();
    }
  });

  function fillEmptyTitle(title: string): void {
    if (getValues('title').trim() === '') {
      setValue('title', title, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(
            isNew ? 'routine.form.addHeading' : 'routine.form.editHeading',
          )}
          actions={
            item && (
              <DeleteItemButton
                item={item}
                onDeleted={() => setIsFinished(true)}
              />
            )
          }
        />
      }
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <TitleField control={control} autoFocus={isNew} onSubmit={submitForm} />
      <Controller
        control={control}
        name="trackId"
        render={({ field }) => (
          <TrackField
            trackId={field.value}
            onChange={track => {
              field.onChange(track?.id ?? null);
              if (track) {
                fillEmptyTitle(track.title);
              }
            }}
          />
        )}
      />
      <Controller
        control={control}
        name="reminderTime"
        render={({ field }) => (
          <ReminderField time={field.value} onChange={field.onChange} />
        )}
      />
      {item && <PositionField itemId={item.id} />}
      <DiscardGuard hasChanges={formState.isDirty && !isFinished} />
    </Screen>
  );
}
