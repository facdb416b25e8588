import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { ArtworkCard } from '../../../libs/components/Art/ArtworkCard';
import { useAppSelector } from '../../../libs/redux/hooks';
import {
  selectIsDateCounted,
  selectStreak,
} from '../../../libs/redux/reducers/routineSlice';

export function StreakCard({ today }: { today: string }): ReactElement {
  const { t } = useTranslation();
  const streak = useAppSelector(state => selectStreak(state, today));
  const isCounted = useAppSelector(state => selectIsDateCounted(state, today));
  const uncountedStatus = streak > 0 ? 'continue' : 'start';
  const status = t(`routine.streak.${isCounted ? 'counted' : uncountedStatus}`);
  return (
    <ArtworkCard
      artwork={{ gradient: 'hanuman', motif: 'motif-diya' }}
      minHeight={116}
    >
      <View
        accessible
        aria-label={`${t('routine.streak.label', { count: streak })}. ${status}`}
        style={styles.text}
      >
        <View style={styles.count}>
          <AppText variant="hero" color="onArtwork">
            {streak}
          </AppText>
          <AppText variant="title" color="onArtwork">
            {t('routine.streak.daysInRow', { count: streak })}
          </AppText>
        </View>
        <AppText variant="bodySmall" color="onArtworkSecondary">
          {status}
        </AppText>
      </View>
    </ArtworkCard>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: 'stretch', marginTop: -6 },
  count: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
});
