import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton } from '../../../libs/components/Button/IconButton';
import { DateTimePrompt } from '../../../libs/components/Form/DateTimePrompt';
import { PickerField } from '../../../libs/components/Form/PickerField';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';

const DEFAULT_TIME = '07:00';

interface ReminderFieldProps {
  /** `HH:mm`, or null for no reminder. */
  time: string | null;
  onChange: (time: string | null) => void;
}

export function ReminderField({
  time,
  onChange,
}: ReminderFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <PickerField
          label={t('routine.form.reminder')}
          value={time && formatClockTime(time)}
          placeholder={t('routine.form.noReminder')}
          icon="bell-outline"
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(true);
          }}
        />
      </View>
      {time !== null && (
        <IconButton
          icon="close"
          label={t('routine.form.removeReminder')}
          variant="tonal"
          size={52}
          onPress={() => onChange(null)}
        />
      )}
      {isPickerOpen && (
        <DateTimePrompt
          title={t('routine.form.reminder')}
          mode="time"
          initialValue={time ?? DEFAULT_TIME}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  field: { flex: 1 },
});
