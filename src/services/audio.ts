import {
  createAudioPlayer,
  type AudioPlayer as ExpoAudioPlayer,
  type AudioStatus as ExpoAudioStatus,
} from 'expo-audio';

import type { AudioPlayer, AudioStatus } from '../../libs/core/services';
import { createEmitter } from '../../libs/core/services/emitter';
import { configureAudioSession } from './audioSession';

const PLAYER_OPTIONS = {
  updateInterval: 250,
  // iOS otherwise deactivates the session 100 ms after a pause, while the next source still loads.
  keepAudioSessionActive: true,
};

const LOCK_SCREEN_OPTIONS = {
  // iOS otherwise takes a source that has not loaded yet for a live stream, and shows no position.
  isLiveStream: false,
  showSeekBackward: false,
  showSeekForward: false,
};

/** By default, iOS may seek to any position near the requested one. */
const SEEK_TOLERANCE_MS = 0;

export function createNativeAudioPlayer(): AudioPlayer {
  const statuses = createEmitter<AudioStatus>();
  // Created by the first load, so that startup allocates no native player.
  let player: ExpoAudioPlayer | undefined;
  let isStopped = true;
  let wasFinished = false;
  let hasLockScreenControls = false;

  function handleStatus(status: ExpoAudioStatus): void {
    // Consecutive events can repeat didJustFinish.
    const didFinish = status.didJustFinish && !wasFinished;
    wasFinished = status.didJustFinish;
    if (isStopped) {
      return;
    }
    statuses.emit({
      isLoaded: status.isLoaded,
      isPlaying: status.playing,
      isBuffering: status.isBuffering,
      // While iOS changes items, both times can be NaN or negative.
      positionSec: status.currentTime > 0 ? status.currentTime : 0,
      durationSec: status.duration > 0 ? status.duration : 0,
      didFinish,
      error: status.error ?? null,
    });
  }

  return {
    async load({ uri, title, artist }) {
      isStopped = false;
      await configureAudioSession();
      if (isStopped) {
        return;
      }
      if (player) {
        // replace resumes a player that was playing.
        player.pause();
        player.replace({ uri });
      } else {
        player = createAudioPlayer({ uri }, PLAYER_OPTIONS);
        player.addListener('playbackStatusUpdate', handleStatus);
      }
      player.loop = false;
      wasFinished = false;
      if (hasLockScreenControls) {
        // On iOS, each activation adds another handler to every remote command.
        player.updateLockScreenMetadata({ title, artist });
      } else {
        // Starts Android's foreground service, without which background audio stops after minutes.
        player.setActiveForLockScreen(
          true,
          { title, artist },
          LOCK_SCREEN_OPTIONS,
        );
        hasLockScreenControls = true;
      }
    },
    play() {
      if (!player || isStopped) {
        return;
      }
      try {
        player.play();
      } catch (error) {
        // iOS refuses to activate the audio session during a call.
        handleStatus({ ...player.currentStatus, error: String(error) });
      }
    },
    pause() {
      player?.pause();
    },
    async seek(positionSec) {
      await player?.seekTo(positionSec, SEEK_TOLERANCE_MS, SEEK_TOLERANCE_MS);
    },
    setLooping(isLooping) {
      if (player) {
        player.loop = isLooping;
      }
    },
    stop() {
      isStopped = true;
      hasLockScreenControls = false;
      player?.pause();
      player?.clearLockScreenControls();
    },
    subscribe: statuses.subscribe,
  };
}
