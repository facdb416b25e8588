import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { RADII, useTheme } from '../../styles';
import { AppText } from '../AppText/AppText';
import { Note } from '../Feedback/Note';

export interface FieldProps {
  label?: string;
  error?: string;
}

/** A form control with its label above and its error below. */
export function Field({
  label,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View style={styles.field}>
      {!!label && (
        <AppText variant="label" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      )}
      {children}
      {!!error && <Note icon="alert-circle-outline" text={error} isError />}
    </View>
  );
}

/** Returns the outlined frame that text and picker fields share. */
export function useFieldFrame({
  hasError = false,
  isFocused = false,
}): ViewStyle[] {
  const { colors } = useTheme();
  const restingColor = isFocused ? colors.accent : colors.borderStrong;
  const borderColor = hasError ? colors.danger : restingColor;
  const boxShadow =
    hasError || isFocused ? `0 0 0 1px ${borderColor}` : undefined;
  return [
    styles.frame,
    { backgroundColor: colors.surface, borderColor, boxShadow },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { paddingHorizontal: 4 },
  frame: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
});
