import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  addBeads,
  getProgressOnDate,
  JAPA_TARGETS,
  type JapaProgress,
  japaProgressSchema,
  type JapaTarget,
} from '../../core/routine/japa';
import type { SlicePersistence } from '../persistence/persistSlice';
import { routineItemDeleted } from './routineSlice';

const stateSchema = z.object({
  target: z.literal(JAPA_TARGETS),
  /** Each target has its own count, so that a change of target loses none. */
  progressByTarget: z.record(z.string(), japaProgressSchema),
  /** The item that the end of a round completes. */
  routineItemId: z.string().nullable(),
});

type JapaState = z.infer<typeof stateSchema>;

const initialState: JapaState = {
  target: 108,
  progressByTarget: {},
  routineItemId: null,
};

export function getJapaProgress(state: JapaState, date: string): JapaProgress {
  return getProgressOnDate(state.progressByTarget[state.target], date);
}

function changeCount(state: JapaState, date: string, addedCount: number): void {
  state.progressByTarget[state.target] = addBeads(
    getJapaProgress(state, date),
    state.target,
    addedCount,
  );
}

export const japaSlice = createSlice({
  name: 'japa',
  initialState,
  reducers: {
    beadCounted(state, { payload: date }: PayloadAction<string>) {
      changeCount(state, date, 1);
    },
    beadUndone(state, { payload: date }: PayloadAction<string>) {
      changeCount(state, date, -1);
    },
    itemCompletedByRound(state, { payload: itemId }: PayloadAction<string>) {
      const progress = state.progressByTarget[state.target];
      progress.completedItem = { itemId, roundCount: progress.roundCount };
    },
    japaReset(state) {
      delete state.progressByTarget[state.target];
    },
    japaTargetSelected(state, { payload }: PayloadAction<JapaTarget>) {
      state.target = payload;
    },
    japaItemSelected(state, { payload }: PayloadAction<string | null>) {
      state.routineItemId = payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(routineItemDeleted, (state, { payload: itemId }) => {
      if (state.routineItemId === itemId) {
        state.routineItemId = null;
      }
    });
  },
});

export const japaPersistence: SlicePersistence = {
  version: 1,
  schema: stateSchema,
};
export const {
  beadCounted,
  beadUndone,
  itemCompletedByRound,
  japaReset,
  japaTargetSelected,
  japaItemSelected,
} = japaSlice.actions;
