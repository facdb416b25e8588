import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { ApiErrorCode } from '../../api/apiError';
import {
  LOOP_COUNTS,
  type LoopCount,
  type Playback,
} from '../../core/playback/playback';
import type { Track } from '../../core/tracks/catalog';
import { listeningRecorded } from '../listeningRecorded';
import type { SlicePersistence } from '../persistence/persistSlice';

const storedStateSchema = z.object({
  /** The last loop count that was chosen for a track, by track ID. */
  loopCounts: z.record(z.string(), z.literal(LOOP_COUNTS)),
});

export interface PlaybackFailure {
  track: Track;
  code: ApiErrorCode;
}

export interface SleepTimer {
  minuteCount: number;
  /** Epoch milliseconds. */
  endsAt: number;
}

type StoredState = z.infer<typeof storedStateSchema>;

interface PlayerState extends StoredState {
  playback: Playback | null;
  /** Identifies the load in progress. A load that finds another value here has been superseded. */
  loadId: string | null;
  sleepTimer: SleepTimer | null;
  /** A failure that the user has not been told about yet. */
  failure: PlaybackFailure | null;
}

const initialState: PlayerState = {
  loopCounts: {},
  playback: null,
  loadId: null,
  sleepTimer: null,
  failure: null,
};

function changePlayback(state: PlayerState, changes: Partial<Playback>): void {
  if (state.playback) {
    Object.assign(state.playback, changes);
  }
}

function rewindIfFinished(state: PlayerState): void {
  if (state.playback?.phase === 'finished') {
    changePlayback(state, {
      phase: 'paused',
      positionSec: 0,
      completedCount: 0,
    });
  }
}

export const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    playbackChanged(state, { payload }: PayloadAction<Playback>) {
      state.playback = payload;
    },
    loadStarted(
      state,
      { payload }: PayloadAction<{ loadId: string; track: Track }>,
    ) {
      rewindIfFinished(state);
      state.loadId = payload.loadId;
      changePlayback(state, {
        track: payload.track,
        phase: 'loading',
        isSourceLoaded: false,
        isStreaming: false,
      });
    },
    sourceLoaded(state, { payload }: PayloadAction<{ isStreaming: boolean }>) {
      state.loadId = null;
      changePlayback(state, { ...payload, isSourceLoaded: true });
    },
    playbackResumed(state) {
      changePlayback(state, { phase: 'loading' });
    },
    playbackPaused(state) {
      state.loadId = null;
      changePlayback(state, { phase: 'paused' });
    },
    sourceUnloaded(state) {
      changePlayback(state, { phase: 'paused', isSourceLoaded: false });
    },
    playbackFailed(state, { payload }: PayloadAction<PlaybackFailure>) {
      state.loadId = null;
      state.failure = payload;
      changePlayback(state, { phase: 'paused', isSourceLoaded: false });
    },
    failureShown(state) {
      state.failure = null;
    },
    playbackClosed: ({ loopCounts }) => ({ ...initialState, loopCounts }),
    seekStarted(state, { payload: positionSec }: PayloadAction<number>) {
      rewindIfFinished(state);
      if (state.playback) {
        state.playback.positionSec = positionSec;
        state.playback.pendingSeekCount += 1;
      }
    },
    seekEnded({ playback }) {
      if (playback?.pendingSeekCount) {
        playback.pendingSeekCount -= 1;
      }
    },
    loopCountChanged(state, { payload: loopCount }: PayloadAction<LoopCount>) {
      rewindIfFinished(state);
      const { playback } = state;
      if (playback) {
        state.loopCounts[playback.track.id] = loopCount;
        playback.loopCount = loopCount;
        if (playback.completedCount >= loopCount) {
          playback.completedCount = 0;
        }
      }
    },
    sleepTimerChanged(state, { payload }: PayloadAction<SleepTimer | null>) {
      state.sleepTimer = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(listeningRecorded, ({ playback }, { payload }) => {
      if (playback) {
        playback.unrecordedSec -= payload.seconds;
      }
    });
  },
});

export const playerPersistence: SlicePersistence = {
  version: 1,
  schema: storedStateSchema,
};
export const {
  playbackChanged,
  loadStarted,
  sourceLoaded,
  playbackResumed,
  playbackPaused,
  sourceUnloaded,
  playbackFailed,
  failureShown,
  playbackClosed,
  seekStarted,
  seekEnded,
  loopCountChanged,
  sleepTimerChanged,
} = playerSlice.actions;
