import type { AudioStatus } from '../services';
import type { Slot, Track } from '../tracks/catalog';

export const LOOP_COUNTS = [1, 11, 21, 108] as const;
export type LoopCount = (typeof LOOP_COUNTS)[number];

/** How far the position may run ahead of the clock between two events without being a seek. */
const SEEK_TOLERANCE_SEC = 2;

export interface QuickPickQueue {
  slot: Slot;
  nextTrackIds: string[];
}

/** One track, from the first repetition to the last. */
export interface Playback {
  track: Track;
  queue: QuickPickQueue | null;
  phase: 'loading' | 'playing' | 'paused' | 'finished';
  /** False while the audio player does not hold this track; its events are then ignored. */
  isSourceLoaded: boolean;
  /** Whether the loaded source is the server's stream, not a download. */
  isStreaming: boolean;
  /** While above 0, events can still carry the position from before a seek. */
  pendingSeekCount: number;
  positionSec: number;
  durationSec: number;
  loopCount: LoopCount;
  completedCount: number;
  /** Time played that `listeningRecorded` has not reported yet. */
  unrecordedSec: number;
  /** Epoch milliseconds of the previous status event. */
  updatedAt: number;
}

export function createPlayback(
  track: Track,
  loopCount: LoopCount,
  queue: QuickPickQueue | null,
): Playback {
  return {
    track,
    queue,
    phase: 'paused',
    isSourceLoaded: false,
    isStreaming: false,
    pendingSeekCount: 0,
    positionSec: 0,
    durationSec: track.durationSec,
    loopCount,
    completedCount: 0,
    unrecordedSec: 0,
    updatedAt: 0,
  };
}

/** Whether audio is playing, or will as soon as it has loaded. */
export function isRunning({ phase }: Playback): boolean {
  return phase === 'playing' || phase === 'loading';
}

/** Returns the 1-based number of the current repetition. */
export function getRepetitionNumber(playback: Playback): number {
  return Math.min(playback.completedCount + 1, playback.loopCount);
}

export function hasNextRepetition(playback: Playback): boolean {
  return getRepetitionNumber(playback) < playback.loopCount;
}

export function getRemainingSec(playback: Playback): number {
  const { loopCount, completedCount, durationSec, positionSec } = playback;
  return Math.max(0, (loopCount - completedCount) * durationSec - positionSec);
}

function getNextPhase(
  playback: Playback,
  status: AudioStatus,
): Playback['phase'] {
  if (status.isPlaying) {
    return 'playing';
  }
  if (!isRunning(playback)) {
    return playback.phase;
  }
  if (status.isBuffering || playback.phase === 'loading') {
    return 'loading';
  }
  // A player can report that it is not playing at the instant of a wrap-around.
  return status.positionSec === 0 ? 'playing' : 'paused';
}

/**
 * Returns `playback` after the player's `status` at `instantMs`. A looping player reports no end,
 * so a repetition is counted when the position wraps around. A jump that the elapsed time cannot
 * explain is a seek from the lock screen, and counts neither as a repetition nor as time played.
 */
export function applyStatus(
  playback: Playback,
  status: AudioStatus,
  instantMs: number,
): Playback {
  if (playback.pendingSeekCount > 0 && !status.didFinish) {
    return playback;
  }
  const durationSec = status.durationSec || playback.durationSec;
  const positionSec = status.didFinish ? durationSec : status.positionSec;
  const hasWrapped = !status.didFinish && positionSec < playback.positionSec;
  const advanceSec =
    positionSec - playback.positionSec + (hasWrapped ? durationSec : 0);
  const elapsedSec =
    playback.phase === 'playing' ? (instantMs - playback.updatedAt) / 1000 : 0;
  const isContinuous =
    advanceSec >= 0 && advanceSec <= elapsedSec + SEEK_TOLERANCE_SEC;
  const hasCompleted = status.didFinish || (hasWrapped && isContinuous);

  const next: Playback = {
    ...playback,
    durationSec,
    positionSec,
    phase: getNextPhase(playback, status),
    completedCount: playback.completedCount + (hasCompleted ? 1 : 0),
    unrecordedSec: playback.unrecordedSec + (isContinuous ? advanceSec : 0),
    updatedAt: instantMs,
  };
  return next.completedCount < next.loopCount
    ? next
    : {
        ...next,
        phase: 'finished',
        isSourceLoaded: false,
        positionSec: durationSec,
      };
}
