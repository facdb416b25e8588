import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';

interface NoteProps {
  text: string;
  icon?: IconName;
  isCentered?: boolean;
  isError?: boolean;
}

/** One line of small print, or the error of a field. */
export function Note({
  text,
  icon,
  isCentered = false,
  isError = false,
}: NoteProps): ReactElement {
  const color = isError ? 'danger' : 'textSecondary';
  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live={isError ? 'polite' : 'off'}
      style={[styles.note, isCentered && styles.centered]}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <AppText
        variant="bodySmall"
        color={color}
        align={isCentered && !icon ? 'center' : undefined}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 4,
  },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
