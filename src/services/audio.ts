import {
  createAudioPlayer,
  type AudioPlayer as ExpoAudioPlayer,
  type AudioStatus as ExpoAudioStatus,
} from 'expo-audio';

import type { AudioPlayer, AudioStatus } from '../../libs/core/services';
import { createEmitter } from '../../libs/core/services/emitter';
import { configureAudioSession } from './audioSession';

const STATUS_INTERVAL_MS = 250;

export function createNativeAudioPlayer(): AudioPlayer {
  const statuses = createEmitter<AudioStatus>();
  // Created by the first load, so that startup allocates no native player.
  let player: ExpoAudioPlayer | undefined;
  let isStopped = true;
  let wasFinished = false;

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
      positionSec: status.currentTime,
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
        player = createAudioPlayer(
          { uri },
          { updateInterval: STATUS_INTERVAL_MS },
        );
        player.addListener('playbackStatusUpdate', handleStatus);
      }
      player.loop = false;
      wasFinished = false;
      // Starts Android's foreground service, without which background audio stops after minutes.
      player.setActiveForLockScreen(true, { title, artist });
    },
    play() {
      if (!isStopped) {
        player?.play();
      }
    },
    pause() {
      player?.pause();
    },
    async seek(positionSec) {
      await player?.seekTo(positionSec);
    },
    setLooping(isLooping) {
      if (player) {
        player.loop = isLooping;
      }
    },
    stop() {
      isStopped = true;
      player?.pause();
      player?.clearLockScreenControls();
    },
    subscribe: statuses.subscribe,
  };
}
