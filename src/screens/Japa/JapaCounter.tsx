import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Art } from '../../../libs/components/Art/Art';
import { MalaRing } from '../../../libs/components/MalaRing/MalaRing';
import { isRoundComplete } from '../../../libs/core/routine/japa';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { getJapaProgress } from '../../../libs/redux/reducers/japaSlice';
import { countBead } from '../../../libs/redux/thunks/routineThunks';
import { SCREEN_MARGIN } from '../../../libs/styles';

const MAX_RING_SIZE = 340;
/** The largest share of the window's height that the ring's diameter takes. */
const RING_HEIGHT_FRACTION = 0.42;
/** Text inside the ring has no room for the largest system text sizes. */
const MAX_FONT_MULTIPLIER = 1.3;

/** The mala and the space around it, which is all one button. */
export function JapaCounter({ today }: { today: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { width, height } = useWindowDimensions();
  const japa = useAppSelector(state => state.japa);
  const { target } = japa;
  const progress = getJapaProgress(japa, today);
  const hasRoundEnded = isRoundComplete(progress);
  const beadCount = hasRoundEnded ? target : progress.beadCount;
  const countLabel = t('routine.japa.count', { beadCount, target });
  const roundsLabel =
    progress.roundCount === 0
      ? t('routine.japa.firstRound')
      : t('routine.japa.rounds', { count: progress.roundCount });
  const ringSize = Math.min(
    MAX_RING_SIZE,
    width - 2 * SCREEN_MARGIN,
    height * RING_HEIGHT_FRACTION,
  );
  // Touchable would scale and dim most of the screen on each tap; the moving bead is the feedback.
  return (
    <Pressable
      role="button"
      aria-label={`${t('routine.japa.countBead')}, ${countLabel}, ${roundsLabel}`}
      onPress={() => dispatch(countBead(today))}
      style={styles.counter}
    >
      <MalaRing
        beadCount={target}
        completedCount={beadCount}
        size={ringSize}
        label={countLabel}
      >
        <Art name="motif-diya" size={ringSize * 0.18} />
        <AppText
          variant="hero"
          color="onArtwork"
          maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
        >
          {beadCount}
        </AppText>
        <AppText
          variant="bodySmall"
          color="onArtworkSecondary"
          maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
        >
          {t('routine.japa.ofTarget', { target })}
        </AppText>
      </MalaRing>
      <View>
        <AppText variant="headline" color="onArtwork" align="center">
          {roundsLabel}
        </AppText>
        <AppText variant="bodySmall" color="onArtworkSecondary" align="center">
          {t(hasRoundEnded ? 'routine.japa.roundEnded' : 'routine.japa.hint')}
        </AppText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  counter: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 8,
    marginHorizontal: -SCREEN_MARGIN,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
