import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { IconButton } from '../../../libs/components/Button/IconButton';
import { PillButton } from '../../../libs/components/Button/PillButton';
import { Icon } from '../../../libs/components/Icon/Icon';
import { getCityLabel } from '../../../libs/core/format/cityNames';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { useCity } from '../../../libs/core/hooks/useProfile';
import { SCREEN_MARGIN } from '../../../libs/styles';
import { useAppNavigation } from '../../navigation/routes';
import type { TodayStackParams } from '../../navigation/stacks/TodayStack';
import { StreakButton } from '../Routine/StreakButton';

export function TodayHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation<TodayStackParams>();
  const cityLabel = getCityLabel(useCity(), useLanguage());
  return (
    <View style={styles.header}>
      <PillButton
        label={t('today.changeLocation', { city: cityLabel })}
        onPress={() => navigation.navigate('Location')}
      >
        <Icon name="map-marker" size={18} color="accent" />
        <AppText variant="value" numberOfLines={1} style={styles.city}>
          {cityLabel}
        </AppText>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </PillButton>
      <View style={styles.actions}>
        <StreakButton />
        <IconButton
          icon="bell-outline"
          label={t('today.reminders')}
          onPress={() => navigation.navigate('Reminders')}
        />
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  city: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
