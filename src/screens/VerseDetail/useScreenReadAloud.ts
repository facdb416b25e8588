import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useReadAloud } from '../../../libs/core/hooks/useReadAloud';
import { isRunning } from '../../../libs/core/playback/playback';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import type { Language } from '../../../libs/core/services';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { pausePlayback } from '../../../libs/redux/thunks/playerThunks';
import { usePlaybackValue } from '../Player/usePlaybackValue';

/** Reads `text` until the caller's screen loses focus. Reading pauses a track, and a track stops the reading. */
export function useScreenReadAloud(
  text: string,
  language: Language,
): ReturnType<typeof useReadAloud> {
  const { speech } = useServices();
  const dispatch = useAppDispatch();
  const isTrackPlaying = usePlaybackValue(isRunning, false);
  const { isReading, toggleReading } = useReadAloud(
    useIsFocused() ? text : '',
    language,
  );

  useEffect(() => {
    if (isReading && isTrackPlaying) {
      speech.stop();
    }
  }, [isReading, isTrackPlaying, speech]);

  return {
    isReading,
    toggleReading() {
      if (isTrackPlaying) {
        dispatch(pausePlayback());
      }
      toggleReading();
    },
  };
}
