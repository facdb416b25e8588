import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, type Tone, useTheme } from '../../styles';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({
  label,
  tone = 'info',
  icon,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }]}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="caption" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
