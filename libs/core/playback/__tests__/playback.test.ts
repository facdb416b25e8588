import { getTrack } from '../../../../dev/testing/mockListenServer';
import type { AudioStatus } from '../../services';
import {
  applyStatus,
  createPlayback,
  getRemainingSec,
  type Playback,
} from '../playback';

const PLAYBACK: Playback = {
  ...createPlayback(getTrack('gayatri-mantra'), 11, null),
  phase: 'playing',
  isSourceLoaded: true,
  durationSec: 20,
  positionSec: 15,
};

function createStatus(changes: Partial<AudioStatus>): AudioStatus {
  return {
    isLoaded: true,
    isPlaying: true,
    isBuffering: false,
    positionSec: 15,
    durationSec: 20,
    didFinish: false,
    error: null,
    ...changes,
  };
}

test('a wrap-around counts when events were missed', () => {
  const playback = applyStatus(
    PLAYBACK,
    createStatus({ positionSec: 3 }),
    8000,
  );

  expect(playback).toMatchObject({ completedCount: 1, unrecordedSec: 8 });
});

test.each([
  ['backwards', 3],
  ['forwards', 19],
])('a lock-screen seek %s counts for nothing', (_direction, positionSec) => {
  const playback = applyStatus(PLAYBACK, createStatus({ positionSec }), 250);

  expect(playback).toMatchObject({
    positionSec,
    completedCount: 0,
    unrecordedSec: 0,
  });
});

test('an event during a seek does not restore the old position', () => {
  const seeking = { ...PLAYBACK, positionSec: 0, pendingSeekCount: 1 };

  expect(applyStatus(seeking, createStatus({}), 250).positionSec).toBe(0);
});

test.each([
  ['a pause from the lock screen', { isPlaying: false }, 'paused'],
  ['buffering', { isPlaying: false, isBuffering: true }, 'loading'],
  ['the gap at a wrap-around', { isPlaying: false, positionSec: 0 }, 'playing'],
])('%s gives the expected phase', (_description, changes, expected) => {
  expect(applyStatus(PLAYBACK, createStatus(changes), 250).phase).toBe(
    expected,
  );
});

test('the remaining time covers every repetition left', () => {
  expect(getRemainingSec({ ...PLAYBACK, completedCount: 9 })).toBe(25);
});
