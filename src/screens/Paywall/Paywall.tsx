import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Button } from '../../../libs/components/Button/Button';
import { LightStatusBar } from '../../../libs/components/Screen/LightStatusBar';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { SunriseScene } from '../../../libs/components/Sky/SunriseScene';
import { SCREEN_MARGIN, SKY_PALETTES, useTheme } from '../../../libs/styles';
import { Benefits } from './Benefits';
import { OfferSection } from './OfferSection';
import { PaywallLinks } from './PaywallLinks';
import { usePurchaseFlow } from './usePurchaseFlow';

export function Paywall({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const sunSize = useWindowDimensions().height * 0.125;
  // Taller titles need a taller picture to stay on the dark part of the sky.
  const pictureHeight = sunSize * (useTheme().isLargeText ? 2.2 : 1.4);
  const flow = usePurchaseFlow(onUnlock);
  return (
    <ScrollView
      bounces={false}
      showsVerticalScrollIndicator={false}
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <LightStatusBar />
      <SunriseScene
        sunSize={sunSize}
        style={[
          styles.scene,
          { paddingTop: top, paddingBottom: pictureHeight },
        ]}
      >
        <ScreenHeader
          isOnArtwork
          backIcon="close"
          actions={
            <Button
              label={t('premium.paywall.restore')}
              variant="artworkText"
              isSmall
              isLoading={flow.runningAction === 'restore'}
              onPress={() => flow.runAction('restore')}
            />
          }
        />
        <View style={styles.titles}>
          <AppText variant="label" color="artworkAccent" align="center">
            {t('premium.name')}
          </AppText>
          <AppText
            role="heading"
            variant="display"
            color="onArtwork"
            align="center"
          >
            {t('premium.paywall.title')}
          </AppText>
        </View>
      </SunriseScene>
      <View style={[styles.ground, { paddingBottom: bottom }]}>
        <Benefits />
        <OfferSection flow={flow} />
        <PaywallLinks />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: SKY_PALETTES.sunrise.ground },
  content: { flexGrow: 1 },
  scene: { flexGrow: 1 },
  // The titles overlap the header's buttons, and must not take their touches.
  titles: {
    marginTop: -12,
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'none',
  },
  ground: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
});
