import {
  applyStatus,
  isRunning,
  type Playback,
} from '../../core/playback/playback';
import type { AudioStatus } from '../../core/services';
import {
  playbackChanged,
  playbackPaused,
  sleepTimerChanged,
} from '../reducers/playerSlice';
import type { AppThunk } from '../store';
import {
  canSwitchToDownload,
  failPlayback,
  recordListening,
  seekPlayback,
  updateLooping,
} from './audioSourceThunks';
import { pausePlayback, playNextTrack, resumePlayback } from './playerThunks';

const RECORDING_INTERVAL_SEC = 5;

/** Loads the downloaded file at the current position, so that playback no longer needs the network. */
function switchToDownload(): AppThunk {
  return dispatch => {
    dispatch(playbackPaused());
    dispatch(resumePlayback());
  };
}

/** Plays the next track of the quick pick, unless `hasTimerEnded`, or else releases the player. */
function finishTrack(
  { loopCount }: Playback,
  hasTimerEnded: boolean,
): AppThunk {
  return (dispatch, _getState, { services: { audio, haptics } }) => {
    if (loopCount > 1) {
      haptics.trigger('notificationSuccess');
    }
    if (hasTimerEnded || !dispatch(playNextTrack())) {
      audio.stop();
      dispatch(sleepTimerChanged(null));
    }
  };
}

/**
 * Counts repetitions and listening time, and ends the sleep timer. It runs on the player's events,
 * which continue in the background while JavaScript timers are suspended.
 */
export function handleAudioStatus(status: AudioStatus): AppThunk {
  return (dispatch, getState, { services: { clock, connectivity } }) => {
    const { playback: previous, sleepTimer } = getState().player;
    if (previous && status.error) {
      if (isRunning(previous) && canSwitchToDownload(getState())) {
        return dispatch(switchToDownload());
      }
      const code = connectivity.isOnline() ? 'unavailable' : 'offline';
      return dispatch(failPlayback(previous.track, code));
    }
    if (!previous?.isSourceLoaded) {
      return;
    }
    const instantMs = clock.getTime();
    const playback = applyStatus(previous, status, instantMs);
    dispatch(playbackChanged(playback));
    if (
      playback.unrecordedSec >= RECORDING_INTERVAL_SEC ||
      !isRunning(playback)
    ) {
      dispatch(recordListening());
    }
    const hasNewRepetition = playback.completedCount > previous.completedCount;
    if (hasNewRepetition) {
      dispatch(updateLooping());
    }

    const hasTimerEnded = sleepTimer !== null && sleepTimer.endsAt <= instantMs;
    if (hasTimerEnded) {
      dispatch(sleepTimerChanged(null));
    }
    if (playback.phase === 'finished') {
      dispatch(finishTrack(playback, hasTimerEnded));
    } else if (hasTimerEnded && isRunning(previous)) {
      dispatch(pausePlayback());
    } else if (status.didFinish) {
      // The loop count was raised too late for the player to loop by itself.
      dispatch(playbackPaused());
      dispatch(seekPlayback(0));
      dispatch(resumePlayback());
    } else if (hasNewRepetition && canSwitchToDownload(getState())) {
      dispatch(switchToDownload());
    }
  };
}
