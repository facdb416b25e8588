import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../libs/components/AppText/AppText';
import { TextField } from '../../../libs/components/Form/TextField';
import {
  countTitleCharacters,
  MAX_TITLE_LENGTH,
  type RoutineItemForm,
  type TitleError,
} from '../../../libs/core/routine/routineItemForm';

interface TitleFieldProps {
  control: Control<RoutineItemForm>;
  autoFocus: boolean;
  onSubmit: () => void;
}

export function TitleField({
  control,
  autoFocus,
  onSubmit,
}: TitleFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'title' });
  const characterCount = countTitleCharacters(value);
  return (
    <TextField
      ref={ref}
      label={t('routine.form.title')}
      placeholder={t('routine.form.titlePlaceholder')}
      error={
        error &&
        t(`routine.form.${error.message as TitleError}`, {
          maxLength: MAX_TITLE_LENGTH,
        })
      }
      value={value}
      autoFocus={autoFocus}
      returnKeyType="done"
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={onSubmit}
      trailing={
        <AppText
          variant="caption"
          color={characterCount > MAX_TITLE_LENGTH ? 'danger' : 'textSecondary'}
        >
          {characterCount}/{MAX_TITLE_LENGTH}
        </AppText>
      }
    />
  );
}
