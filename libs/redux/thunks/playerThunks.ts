import {
  createPlayback,
  isRunning,
  type LoopCount,
  type QuickPickQueue,
} from '../../core/playback/playback';
import type { Track } from '../../core/tracks/catalog';
import { HOUR_MS, MINUTE_MS } from '../../panchang/time/units';
import { selectTrack } from '../reducers/librarySlice';
import {
  loopCountChanged,
  playbackChanged,
  playbackClosed,
  playbackPaused,
  playbackResumed,
  sleepTimerChanged,
} from '../reducers/playerSlice';
import type { AppThunk } from '../store';
import {
  canSwitchToDownload,
  loadAndPlay,
  recordListening,
  seekPlayback,
  updateLooping,
} from './audioSourceThunks';
import { findAccessError } from './trackAccessThunks';

/** After a longer pause, a stream is loaded with a new session token, so that it cannot expire. */
const MAX_STREAM_PAUSE_MS = HOUR_MS;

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
    const isStreamStale =
      playback.isStreaming &&
      clock.getTime() - playback.updatedAt > MAX_STREAM_PAUSE_MS;
    if (
      playback.isSourceLoaded &&
      !isLocked &&
      !isStreamStale &&
      !canSwitchToDownload(getState())
    ) {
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
