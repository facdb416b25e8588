import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Art } from '../../../libs/components/Art/Art';
import { ArtworkBackground } from '../../../libs/components/Art/ArtworkBackground';
import { Button } from '../../../libs/components/Button/Button';
import { isPremiumState } from '../../../libs/core/subscription/subscription';
import { RADII, useTheme } from '../../../libs/styles';
import { useAppNavigation } from '../../navigation/routes';
import { useSubscriptionSummary } from './useSubscriptionSummary';

export function PremiumCard(): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const navigation = useAppNavigation();
  const { state, date, openStorePage } = useSubscriptionSummary();
  const isSubscribed = state === 'renewalDue' || isPremiumState(state);
  return (
    <ArtworkBackground gradient="night" style={styles.card}>
      <Art name="motif-sunrise" size={48} />
      <View accessible style={[styles.text, isLargeText && styles.wideText]}>
        <AppText variant="title" color="onArtwork">
          {t('premium.name')}
        </AppText>
        <AppText variant="bodySmall" color="onArtworkSecondary">
          {t(`premium.states.${state}.summary`, { date })}
        </AppText>
      </View>
      <Button
        label={t(`premium.settings.${isSubscribed ? 'manage' : 'explore'}`)}
        variant="artwork"
        isSmall
        style={isLargeText && styles.wideButton}
        onPress={
          isSubscribed ? openStorePage : () => navigation.navigate('Paywall')
        }
      />
    </ArtworkBackground>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
    padding: 16,
    borderRadius: RADII.card,
  },
  text: { flex: 1 },
  wideText: { minWidth: '70%' },
  wideButton: { width: '100%' },
});
