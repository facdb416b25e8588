import type { Unsubscribe } from './emitter';

export interface AudioSource {
  /** A URL that carries its own credential, or the `uri` of a downloaded file. */
  uri: string;
  /** Shown on the lock screen. */
  title: string;
  /** Shown on the lock screen, under `title`. */
  artist: string;
}

export interface AudioStatus {
  isLoaded: boolean;
  isPlaying: boolean;
  isBuffering: boolean;
  positionSec: number;
  /** 0 until the source has loaded. */
  durationSec: number;
  /** True in exactly one event when playback reaches the end; never while looping. */
  didFinish: boolean;
  /** The player's message for a failed load or playback. It has no HTTP status. */
  error: string | null;
}

/** The app's single player. It keeps playing in the background. */
export interface AudioPlayer {
  /** Replaces the source, paused at 0 with looping off. A source error arrives as a status event. */
  load(source: AudioSource): Promise<void>;
  play(): void;
  pause(): void;
  seek(positionSec: number): Promise<void>;
  /** While looping, a repetition shows only as `positionSec` wrapping around to 0. */
  setLooping(isLooping: boolean): void;
  /** Pauses, removes the lock-screen controls, and emits no event until the next `load`. */
  stop(): void;
  /** Events arrive every 250 ms during playback, also while JavaScript timers are suspended. */
  subscribe(listener: (status: AudioStatus) => void): Unsubscribe;
}
