import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { Field, useFieldFrame } from './Field';

interface PickerFieldProps {
  label: string;
  /** The formatted value, or null to show the placeholder. */
  value: string | null;
  placeholder: string;
  icon: IconName;
  error?: string;
  onPress: () => void;
}

/** A field whose value is chosen in a picker or a sheet. */
export function PickerField({
  label,
  value,
  placeholder,
  icon,
  error,
  onPress,
}: PickerFieldProps): ReactElement {
  const frame = useFieldFrame({ hasError: !!error });
  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}, ${value ?? placeholder}`}
        onPress={onPress}
        style={frame}
      >
        <AppText
          color={value ? 'textPrimary' : 'textSecondary'}
          style={styles.value}
        >
          {value ?? placeholder}
        </AppText>
        <Icon name={icon} size={20} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: 8 },
});
