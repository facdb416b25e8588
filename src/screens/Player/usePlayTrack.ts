import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useShowToast } from '../../../libs/components/Feedback/ToastHost';
import type { QuickPickQueue } from '../../../libs/core/playback/playback';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { selectTrack } from '../../../libs/redux/reducers/librarySlice';
import type { RootState } from '../../../libs/redux/store';
import {
  playTrack,
  startPlayback,
} from '../../../libs/redux/thunks/playerThunks';
import { findAccessError } from '../../../libs/redux/thunks/trackAccessThunks';
import { useAppNavigation } from '../../navigation/routes';

type PlayTrack = (trackId: string, queue?: QuickPickQueue) => void;

/**
 * Returns a function that plays a track and opens the Player. A locked track opens the Paywall, and
 * one that is offline shows a toast; neither interrupts the current track.
 */
export function usePlayTrack({ opensPlayer = true } = {}): PlayTrack {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const showToast = useShowToast();

  return useCallback(
    function play(trackId, queue) {
      const track = selectTrack(store.getState(), trackId);
      if (!track) {
        return showToast({
          message: t('listen.errors.withdrawn'),
          isError: true,
        });
      }
      const accessError = dispatch(findAccessError(track));
      if (accessError === 'premium_required') {
        navigation.navigate('Paywall', { trackId });
      } else if (accessError === 'offline') {
        showToast({
          message: t('listen.errors.offline'),
          isError: true,
          action: {
            label: t('common.retry'),
            onPress: () => play(trackId, queue),
          },
        });
      } else {
        dispatch(queue ? startPlayback(track, queue) : playTrack(track));
        if (opensPlayer) {
          navigation.navigate('Player', undefined, { pop: true });
        }
      }
    },
    [dispatch, navigation, opensPlayer, showToast, store, t],
  );
}
