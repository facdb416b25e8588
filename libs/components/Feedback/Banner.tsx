import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, type Tone, useTheme } from '../../styles';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';

export interface FeedbackAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  action?: FeedbackAction;
}

export function Banner({
  title,
  message,
  icon = 'information-outline',
  tone = 'info',
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Icon name={icon} color={tone} />
      <View accessible style={styles.text}>
        <AppText variant="value" color={tone}>
          {title}
        </AppText>
        {!!message && <AppText variant="bodySmall">{message}</AppText>}
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color={tone} align="right">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    borderRadius: RADII.list,
  },
  text: { flex: 1, paddingVertical: 12 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '35%',
    justifyContent: 'center',
  },
});
