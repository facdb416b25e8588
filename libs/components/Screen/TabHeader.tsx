import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '../../styles';
import { AppText } from '../AppText/AppText';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The large title of a tab's first screen. */
export function TabHeader({
  title,
  subtitle,
  actions,
}: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="bodySmall" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 10,
    paddingBottom: 8,
  },
  text: { flex: 1, paddingLeft: 4 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
