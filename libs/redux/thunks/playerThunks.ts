import { nanoid } from '@reduxjs/toolkit';

import type { ApiErrorCode } from '../../api/apiError';
import {
  createPlayback,
  hasNextRepetition,
  isRunning,
  type LoopCount,
  type QuickPickQueue,
} from '../../core/playback/playback';
import type { Track } from '../../core/tracks/catalog';
import { getI18n, getLocalizedField } from '../../localization';
import { getCivilDate } from '../../panchang';
import { MINUTE_MS } from '../../panchang/time/units';
import { listeningRecorded } from '../listeningRecorded';
import { selectTrack } from '../reducers/librarySlice';
import {
  loadStarted,
  loopCountChanged,
  playbackChanged,
  playbackClosed,
  playbackFailed,
  playbackPaused,
  playbackResumed,
  seekEnded,
  seekStarted,
  sleepTimerChanged,
  sourceLoaded,
} from '../reducers/playerSlice';
import { selectProfile } from '../reducers/profileSlice';
import type { AppThunk } from '../store';
import { refreshCatalog } from './libraryThunks';
import { findAccessError, locateAudio } from './trackAccessThunks';

/** A seek stops this far before the end, so that the player itself completes the repetition. */
const SEEK_END_MARGIN_SEC = 0.5;

export function recordListening(): AppThunk {
  return (dispatch, getState, { services }) => {
    const seconds = Math.floor(getState().player.playback?.unrecordedSec ?? 0);
    if (seconds > 0) {
      const { timeZone } = selectProfile(getState()).city;
      const date = getCivilDate(services.clock.getTime(), timeZone);
      dispatch(listeningRecorded({ date, seconds }));
    }
  };
}

/** Makes the player loop during every repetition but the last. */
export function updateLooping(): AppThunk {
  return (_dispatch, getState, { services }) => {
    const { playback } = getState().player;
    if (playback?.isSourceLoaded) {
      services.audio.setLooping(hasNextRepetition(playback));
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

function loadAndPlay(track: Track): AppThunk<Promise<void>> {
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
    dispatch(sourceLoaded());
    dispatch(updateLooping());
    const positionSec = getState().player.playback?.positionSec;
    if (positionSec) {
      dispatch(seekPlayback(positionSec));
    }
    audio.play();
  };
}

/** Continues after a pause or a failure, or starts again after the last repetition. */
export function resumePlayback(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { audio, clock } }) => {
    const { playback, sleepTimer } = getState().player;
    if (!playback || isRunning(playback)) {
      return;
    }
    if (sleepTimer && sleepTimer.endsAt <= clock.getTime()) {
      dispatch(sleepTimerChanged(null));
    }
    const track = selectTrack(getState(), playback.track.id) ?? playback.track;
    const isLocked = dispatch(findAccessError(track)) === 'premium_required';
    if (playback.isSourceLoaded && !isLocked) {
      dispatch(playbackResumed());
      audio.play();
    } else {
      await dispatch(loadAndPlay(track));
    }
  };
}

/** Plays `track` from the start: once within `queue`, and otherwise with its last loop count. */
export function startPlayback(
  track: Track,
  queue: QuickPickQueue | null = null,
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const loopCount = queue ? 1 : (getState().player.loopCounts[track.id] ?? 1);
    dispatch(recordListening());
    dispatch(playbackChanged(createPlayback(track, loopCount, queue)));
    return dispatch(resumePlayback());
  };
}

/** Starts `track`, or continues it if the player already holds it. */
export function playTrack(track: Track): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      getState().player.playback?.track.id === track.id
        ? resumePlayback()
        : startPlayback(track),
    );
}

/** Starts the next track of the quick pick. Returns false when there is none. */
export function playNextTrack(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const queue = getState().player.playback?.queue;
    const [trackId, ...nextTrackIds] = queue?.nextTrackIds ?? [];
    const track = selectTrack(getState(), trackId);
    if (!queue || !track) {
      return false;
    }
    dispatch(startPlayback(track, { ...queue, nextTrackIds }));
    return true;
  };
}

export function pausePlayback(): AppThunk {
  return (dispatch, getState, { services: { audio } }) => {
    const isSourceLoaded = getState().player.playback?.isSourceLoaded;
    dispatch(playbackPaused());
    dispatch(recordListening());
    if (isSourceLoaded) {
      audio.pause();
    } else {
      audio.stop();
    }
  };
}

export function closePlayback(): AppThunk {
  return (dispatch, _getState, { services }) => {
    services.audio.stop();
    dispatch(recordListening());
    dispatch(playbackClosed());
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

export function skipPlayback(offsetSec: number): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      seekPlayback((getState().player.playback?.positionSec ?? 0) + offsetSec),
    );
}

export function setLoopCount(loopCount: LoopCount): AppThunk {
  return dispatch => {
    dispatch(loopCountChanged(loopCount));
    dispatch(updateLooping());
  };
}

/** A `minuteCount` of 0 switches the timer off. */
export function setSleepTimer(minuteCount: number): AppThunk {
  return (dispatch, _getState, { services }) => {
    const endsAt = services.clock.getTime() + minuteCount * MINUTE_MS;
    dispatch(sleepTimerChanged(minuteCount ? { minuteCount, endsAt } : null));
  };
}
