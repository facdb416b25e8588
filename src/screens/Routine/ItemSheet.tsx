import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../libs/components/Button/Button';
import { ConfirmSheet } from '../../../libs/components/Sheet/ConfirmSheet';
import { Sheet } from '../../../libs/components/Sheet/Sheet';
import type { RoutineItem } from '../../../libs/core/routine/routineItem';
import {
  type RoutineItemForm,
  routineItemFormSchema,
} from '../../../libs/core/routine/routineItemForm';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { selectRoutineReminder } from '../../../libs/redux/reducers/remindersSlice';
import {
  deleteRoutineItem,
  saveRoutineItem,
} from '../../../libs/redux/thunks/routineThunks';
import { useRequestNotificationPermission } from '../Reminders/useRequestNotificationPermission';
import { ItemActions } from './ItemActions';
import { ReminderField } from './ReminderField';
import { TitleField } from './TitleField';
import { TrackField } from './TrackField';

interface ItemSheetProps {
  /** Undefined for a new item. */
  item?: RoutineItem;
  onClose: () => void;
}

/** The form that adds or edits a routine item. */
export function ItemSheet({ item, onClose }: ItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestNotificationPermission = useRequestNotificationPermission();
  const savedReminderTime = useAppSelector(
    state => (item && selectRoutineReminder(state, item.id)?.time) ?? null,
  );
  const [confirmation, setConfirmation] = useState<'discard' | 'delete' | null>(
    null,
  );
  const {
    control,
    formState: { isDirty, isSubmitting },
    getValues,
    handleSubmit,
    setValue,
  } = useForm<RoutineItemForm>({
    resolver: zodResolver(routineItemFormSchema),
    defaultValues: {
      title: item?.title ?? '',
      trackId: item?.trackId ?? null,
      reminderTime: savedReminderTime,
    },
  });

  const submitForm = handleSubmit(form => {
    dispatch(saveRoutineItem(form, item?.id));
    onClose();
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
    <Sheet
      title={t(item ? 'routine.form.editHeading' : 'routine.form.addHeading')}
      onClose={isDirty ? () => setConfirmation('discard') : onClose}
    >
      <TitleField control={control} autoFocus={!item} onSubmit={submitForm} />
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
      {item && (
        <ItemActions item={item} onDelete={() => setConfirmation('delete')} />
      )}
      <Button
        label={t('common.save')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      {confirmation && (
        <ConfirmSheet
          title={t(`routine.${confirmation}.title`)}
          message={t(`routine.${confirmation}.message`)}
          confirmLabel={t(`routine.${confirmation}.confirm`)}
          cancelLabel={t(`routine.${confirmation}.cancel`)}
          onConfirm={() => {
            if (item && confirmation === 'delete') {
              dispatch(deleteRoutineItem(item.id));
            }
            onClose();
          }}
          onClose={() => setConfirmation(null)}
        />
      )}
    </Sheet>
  );
}
