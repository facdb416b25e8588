import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../../libs/components/Feedback/ToastHost';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { useOnResume } from '../../../libs/core/hooks/useOnResume';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { getLocalizedField } from '../../../libs/localization';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import {
  failureShown,
  type PlaybackFailure,
} from '../../../libs/redux/reducers/playerSlice';
import { handleAudioStatus } from '../../../libs/redux/thunks/audioStatusThunks';
import { loadDownloads } from '../../../libs/redux/thunks/libraryThunks';
import {
  closePlayback,
  resumePlayback,
} from '../../../libs/redux/thunks/playerThunks';
import { useAppNavigation } from '../../navigation/routes';

/** Connects the audio player to the store, and reports a failure on whichever screen is open. */
export function usePlaybackSync(): void {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { audio } = useServices();
  const failure = useAppSelector(state => state.player.failure);

  useOnResume(() => dispatch(loadDownloads()));

  useEffect(() => {
    const unsubscribe = audio.subscribe(status =>
      dispatch(handleAudioStatus(status)),
    );
    return () => {
      unsubscribe();
      dispatch(closePlayback());
    };
  }, [audio, dispatch]);

  const showFailure = useEffectEvent(({ track, code }: PlaybackFailure) => {
    dispatch(failureShown());
    if (code === 'premium_required') {
      return navigation.navigate('Paywall', { trackId: track.id });
    }
    const title = getLocalizedField(track, 'title', language);
    showToast({
      message:
        code === 'offline'
          ? t('listen.errors.offline')
          : t('listen.errors.playback', { title }),
      isError: true,
      action: {
        label: t('common.retry'),
        onPress: () => dispatch(resumePlayback()),
      },
    });
  });
  useEffect(() => {
    if (failure) {
      showFailure(failure);
    }
  }, [failure]);
}
