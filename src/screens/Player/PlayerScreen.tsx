import { usePreventRemove } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightStatusBar } from '../../../libs/components/Screen/LightStatusBar';
import { getTrackArtwork } from '../../../libs/core/tracks/tracks';
import { ARTWORK_GRADIENTS, SKY_PALETTES } from '../../../libs/styles';
import { useAppNavigation } from '../../navigation/routes';
import { LyricsView } from './LyricsView';
import { MalaView } from './MalaView';
import { usePlaybackValue } from './usePlaybackValue';

export function PlayerScreen(): ReactElement | null {
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  const track = usePlaybackValue(playback => playback.track, null);
  const [isLyricsOpen, setIsLyricsOpen] = useState(false);

  // Going back, with the button or Android's gesture, first closes the lyrics.
  usePreventRemove(isLyricsOpen, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') {
      setIsLyricsOpen(false);
    } else {
      navigation.dispatch(action);
    }
  });

  if (!track) {
    return null;
  }
  const { gradient } = getTrackArtwork(track);
  return (
    <LinearGradient
      colors={[...ARTWORK_GRADIENTS[gradient], SKY_PALETTES.sunset.ground]}
      locations={[0, 0.55, 1]}
      style={[styles.screen, { paddingTop: top }]}
    >
      <LightStatusBar />
      {isLyricsOpen ? (
        <LyricsView key={track.id} track={track} />
      ) : (
        <MalaView track={track} onOpenLyrics={() => setIsLyricsOpen(true)} />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
