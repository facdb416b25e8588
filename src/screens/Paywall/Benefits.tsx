import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Icon } from '../../../libs/components/Icon/Icon';
import { createThemedStyles, RADII } from '../../../libs/styles';

const BENEFITS = [
  { key: 'library', icon: 'headphones' },
  { key: 'conversations', icon: 'chat-outline' },
] as const;

export function Benefits(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.benefits}>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} accessible style={styles.benefit}>
          <View style={styles.disc}>
            <Icon name={icon} color="artworkAccent" />
          </View>
          <View style={styles.text}>
            <AppText variant="button" color="onArtwork">
              {t(`premium.benefits.${key}.title`)}
            </AppText>
            <AppText variant="bodySmall" color="onArtworkSecondary">
              {t(`premium.benefits.${key}.text`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  benefits: { gap: 10, paddingHorizontal: 8 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  disc: {
    padding: 11,
    borderRadius: RADII.pill,
    backgroundColor: colors.artworkSurface,
  },
  text: { flex: 1 },
}));
