import { nanoid } from '@reduxjs/toolkit';

import type { ApiErrorCode } from '../../api/apiError';
import { hasNextRepetition } from '../../core/playback/playback';
import type { Track } from '../../core/tracks/catalog';
import { getI18n, getLocalizedField } from '../../localization';
import { getCivilDate } from '../../panchang';
import { listeningRecorded } from '../listeningRecorded';
import {
  loadStarted,
  playbackFailed,
  seekEnded,
  seekStarted,
  sourceLoaded,
} from '../reducers/playerSlice';
import { selectProfile } from '../reducers/profileSlice';
import type { AppThunk, RootState } from '../store';
import { downloadTrack, refreshCatalog } from './libraryThunks';
import { locateAudio } from './trackAccessThunks';

/** A seek stops this far before the end, so that the player itself completes the repetition. */
const SEEK_END_MARGIN_SEC = 0.5;

/** Whether the track was downloaded after its stream was loaded. */
export function canSwitchToDownload({ player, library }: RootState): boolean {
  const { playback } = player;
  return !!playback?.isStreaming && playback.track.id in library.downloads;
}

export function recordListening(): AppThunk {
  return (dispatch, getState, { services }) => {
    const { playback } = getState().player;
    if (playback && playback.unrecordedSec >= 1) {
      const seconds = Math.floor(playback.unrecordedSec);
      const { timeZone } = selectProfile(getState()).city;
      const date = getCivilDate(services.clock.getTime(), timeZone);
      dispatch(
        listeningRecorded({ date, trackId: playback.track.id, seconds }),
      );
    }
  };
}

/**
 * Makes the player loop during every repetition but the last. A looping stream is requested again
 * for each repetition, so its track is downloaded, and playback then moves to the file.
 */
export function updateLooping(): AppThunk {
  return (dispatch, getState, { services }) => {
    const { playback } = getState().player;
    if (!playback?.isSourceLoaded) {
      return;
    }
    const isLooping = hasNextRepetition(playback);
    services.audio.setLooping(isLooping);
    if (isLooping && playback.isStreaming && !canSwitchToDownload(getState())) {
      // After a failure the stream continues, and the next repetition retries.
      dispatch(downloadTrack(playback.track));
    }
  };
}

/** Keeps the track, position and count, so that `resumePlayback` can retry. */
export function failPlayback(track: Track, code: ApiErrorCode): AppThunk {
  return (dispatch, _getState, { services }) => {
    services.audio.stop();
    dispatch(recordListening());
    dispatch(playbackFailed({ track, code }));
    if (code === 'not_found') {
      // A new recording has replaced the file.
      dispatch(refreshCatalog());
    }
  };
}

export function seekPlayback(targetSec: number): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { audio } }) => {
    const { playback } = getState().player;
    if (!playback) {
      return;
    }
    const lastPositionSec = playback.durationSec - SEEK_END_MARGIN_SEC;
    const positionSec = Math.max(0, Math.min(targetSec, lastPositionSec));
    dispatch(seekStarted(positionSec));
    if (playback.isSourceLoaded) {
      // After a failed seek, the next status event restores the real position.
      await audio.seek(positionSec).catch(() => undefined);
    }
    dispatch(seekEnded());
  };
}

/** Loads `track` as the current playback's source, and plays it from the stored position. */
export function loadAndPlay(track: Track): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { audio, device } }) => {
    const loadId = nanoid();
    const isSuperseded = (): boolean => getState().player.loadId !== loadId;
    dispatch(loadStarted({ loadId, track }));
    // `stop` would end Android's foreground service, which cannot restart in the background.
    audio.pause();

    const location = await dispatch(locateAudio(track));
    if (isSuperseded()) {
      return;
    }
    if ('errorCode' in location) {
      return dispatch(failPlayback(track, location.errorCode));
    }
    const language = getState().settings.language ?? device.getLanguage();
    const isLoaded = await audio
      .load({
        uri: location.uri,
        title: getLocalizedField(track, 'title', language),
        artist: track.performer ?? getI18n(language).t('common.appName'),
      })
      .then(() => true)
      .catch(() => false);
    if (isSuperseded()) {
      return;
    }
    if (!isLoaded) {
      return dispatch(failPlayback(track, 'unavailable'));
    }
    dispatch(sourceLoaded({ isStreaming: location.isStreaming }));
    dispatch(updateLooping());
    const positionSec = getState().player.playback?.positionSec;
    if (positionSec) {
      dispatch(seekPlayback(positionSec));
    }
    audio.play();
  };
}
