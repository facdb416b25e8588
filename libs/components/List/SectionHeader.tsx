import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText/AppText';

interface SectionHeaderProps {
  title: string;
  /** A small grey label, as above a group of settings, instead of a serif title. */
  isSubtle?: boolean;
  action?: ReactNode;
}

export function SectionHeader({
  title,
  isSubtle = false,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant={isSubtle ? 'label' : 'title'}
        color={isSubtle ? 'textSecondary' : 'textPrimary'}
        style={styles.title}
      >
        {title}
      </AppText>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 4,
    marginTop: 4,
    marginBottom: -4,
  },
  title: { flex: 1 },
  action: { marginVertical: -8 },
});
