import type {
  AudioPlayer,
  AudioSource,
  AudioStatus,
} from '../../libs/core/services';
import { createEmitter } from '../../libs/core/services/emitter';

export interface FakeAudioPlayer extends AudioPlayer {
  /** Null before `load` and after `stop`. */
  source: AudioSource | null;
  isLooping: boolean;
  status: AudioStatus;
  /** Emits the current status with `changes`; `didFinish` and `error` apply to that event only. */
  emitStatus(changes: Partial<AudioStatus>): void;
}

const UNLOADED_STATUS: AudioStatus = {
  isLoaded: false,
  isPlaying: false,
  isBuffering: false,
  positionSec: 0,
  durationSec: 0,
  didFinish: false,
  error: null,
};

export function createFakeAudioPlayer(): FakeAudioPlayer {
  const statuses = createEmitter<AudioStatus>();
  const player: FakeAudioPlayer = {
    source: null,
    isLooping: false,
    status: UNLOADED_STATUS,
    emitStatus(changes) {
      const status = { ...player.status, ...changes };
      player.status = { ...status, didFinish: false, error: null };
      if (player.source) {
        statuses.emit(status);
      }
    },
    async load(source) {
      player.source = source;
      player.isLooping = false;
      player.emitStatus({ ...UNLOADED_STATUS, isLoaded: true });
    },
    play: () => player.emitStatus({ isPlaying: true }),
    pause: () => player.emitStatus({ isPlaying: false }),
    seek: async positionSec => player.emitStatus({ positionSec }),
    setLooping(isLooping) {
      player.isLooping = isLooping;
    },
    stop() {
      player.source = null;
      player.status = UNLOADED_STATUS;
    },
    subscribe: statuses.subscribe,
  };
  return player;
}
