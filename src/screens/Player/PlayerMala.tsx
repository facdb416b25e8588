import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { Art } from '../../../libs/components/Art/Art';
import {
  MALA_HEIGHT_RATIO,
  MalaRing,
} from '../../../libs/components/MalaRing/MalaRing';
import { getRepetitionNumber } from '../../../libs/core/playback/playback';
import type { Track } from '../../../libs/core/tracks/catalog';
import { getTrackArtwork } from '../../../libs/core/tracks/tracks';
import { useTheme } from '../../../libs/styles';
import { usePlaybackValue } from './usePlaybackValue';

const MAX_SIZE = 320;

function CountedRing({
  track,
  size,
}: {
  track: Track;
  size: number;
}): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const total = usePlaybackValue(playback => playback.loopCount, 1);
  const number = usePlaybackValue(getRepetitionNumber, 1);
  const completedCount = usePlaybackValue(
    playback => playback.completedCount,
    0,
  );
  // Beads show no fraction, so a constant spares a render on every position update.
  const progress = usePlaybackValue(
    ({ loopCount, positionSec, durationSec }) =>
      loopCount > 1 ? 1 : positionSec / durationSec,
    0,
  );
  const { motif } = getTrackArtwork(track);
  const isLooping = total > 1;
  return (
    <MalaRing
      beadCount={total}
      completedCount={completedCount}
      progress={progress}
      size={size}
      label={
        isLooping
          ? t('listen.player.repetitionLabel', { number, total })
          : t('listen.player.progressLabel', {
              percent: Math.round(progress * 100),
            })
      }
    >
      {!(isLooping && isLargeText) && (
        <Art name={motif} size={size * (isLooping ? 0.22 : 0.38)} />
      )}
      {isLooping && (
        <>
          <AppText variant="display" color="onArtwork">
            {number}
          </AppText>
          <AppText variant="caption" color="onArtworkSecondary">
            {t('listen.player.ofTotal', { total })}
          </AppText>
        </>
      )}
    </MalaRing>
  );
}

/** The mala, as large as the height that the controls leave. */
export function PlayerMala({ track }: { track: Track }): ReactElement {
  const [size, setSize] = useState(0);
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(
          Math.min(MAX_SIZE, layout.width, layout.height / MALA_HEIGHT_RATIO),
        )
      }
    >
      <View style={styles.ring}>
        {size > 0 && <CountedRing track={track} size={size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: 200 },
  ring: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
});
