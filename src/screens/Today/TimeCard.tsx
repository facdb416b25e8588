import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Card } from '../../../libs/components/Card/Card';
import type { IconName } from '../../../libs/components/Icon/Icon';
import { IconBox } from '../../../libs/components/Icon/IconBox';
import { RADII, type Tone, useTheme } from '../../../libs/styles';

const MIN_SCREEN_WIDTH_WITH_ICON = 375;

export interface TimeCardProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
  isInProgress?: boolean;
  onPress: () => void;
}

export function TimeCard({
  icon,
  tone,
  label,
  value,
  isInProgress = false,
  onPress,
}: TimeCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasRoomForIcon =
    useWindowDimensions().width >= MIN_SCREEN_WIDTH_WITH_ICON;
  const caption = isInProgress ? t('today.inProgress', { label }) : label;
  return (
    <Card
      aria-label={`${caption}, ${value}`}
      onPress={onPress}
      style={[
        styles.card,
        isInProgress && { backgroundColor: colors[`${tone}Container`] },
      ]}
    >
      {hasRoomForIcon && <IconBox name={icon} tone={tone} size={32} />}
      <View style={styles.text}>
        <AppText
          variant="caption"
          color={isInProgress ? tone : 'textSecondary'}
        >
          {caption}
        </AppText>
        <AppText variant="value">{value}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,

    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 9,
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 8,
    borderRadius: RADII.list,
  },
  text: { flexShrink: 1 },
});
