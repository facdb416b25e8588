import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightStatusBar } from '../../../libs/components/Screen/LightStatusBar';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { ScreenScrollView } from '../../../libs/components/Screen/ScreenScrollView';
import { useToday } from '../../../libs/core/hooks/useClock';
import { ARTWORK_GRADIENTS, SKY_PALETTES } from '../../../libs/styles';
import { JapaControls } from './JapaControls';
import { JapaCounter } from './JapaCounter';
import { JapaItemPicker } from './JapaItemPicker';

export function JapaScreen(): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const today = useToday();
  return (
    <LinearGradient
      colors={[...ARTWORK_GRADIENTS.amber, SKY_PALETTES.sunset.ground]}
      style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}
    >
      <LightStatusBar />
      <ScreenHeader title={t('routine.japa.title')} isOnArtwork />
      <ScreenScrollView bounces={false}>
        <JapaCounter today={today} />
        <JapaControls today={today} />
        <JapaItemPicker today={today} />
      </ScreenScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
