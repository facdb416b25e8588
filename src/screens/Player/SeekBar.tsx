import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../libs/components/AppText/AppText';
import { formatTrackTime } from '../../../libs/core/tracks/trackFormat';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { seekPlayback } from '../../../libs/redux/thunks/audioSourceThunks';
import { MIN_TOUCH_SIZE, useTheme } from '../../../libs/styles';
import { usePlaybackValue } from './usePlaybackValue';

export function SeekBar(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const positionSec = usePlaybackValue(playback => playback.positionSec, 0);
  const durationSec = usePlaybackValue(playback => playback.durationSec, 1);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const displayedSec = draggedSec ?? positionSec;
  const times = [displayedSec, Math.round(durationSec)].map(formatTrackTime);
  const valueText = t('listen.player.positionValue', {
    position: times[0],
    duration: times[1],
  });
  return (
    <View>
      <Slider
        // Slider passes its props straight to the native view, which reads no aria- props.
        accessibilityLabel={t('listen.player.position')}
        accessibilityValue={{ text: valueText }}
        aria-valuetext={valueText}
        value={displayedSec}
        maximumValue={durationSec}
        tapToSeek
        minimumTrackTintColor={colors.artworkAccent}
        maximumTrackTintColor={colors.artworkBorder}
        thumbTintColor={colors.onArtwork}
        style={styles.slider}
        onSlidingStart={setDraggedSec}
        // A screen reader changes the value without starting a drag.
        onValueChange={valueSec =>
          draggedSec === null
            ? dispatch(seekPlayback(valueSec))
            : setDraggedSec(valueSec)
        }
        onSlidingComplete={valueSec => {
          dispatch(seekPlayback(valueSec));
          setDraggedSec(null);
        }}
      />
      <View aria-hidden style={styles.times}>
        {times.map((time, index) => (
          <AppText
            key={index}
            variant="caption"
            color="onArtworkSecondary"
            style={styles.time}
          >
            {time}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE, marginHorizontal: 8, marginTop: -8 },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -14,
    paddingHorizontal: 8,
    pointerEvents: 'none',
  },
  time: { fontVariant: ['tabular-nums'] },
});
