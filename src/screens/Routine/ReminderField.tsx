import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../libs/components/Button/IconButton';
import { DateTimeField } from '../../../libs/components/Form/DateTimeField';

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
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <DateTimeField
          mode="time"
          label={t('routine.form.reminder')}
          placeholder={t('routine.form.noReminder')}
          value={time}
          initialValue="07:00"
          onChange={onChange}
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  field: { flex: 1 },
});
