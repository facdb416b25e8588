import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { SlicePersistence } from '../persistence/persistSlice';

const purgeSchema = z.object({
  /** Whether the server has yet to confirm "Delete all my data". */
  isPending: z.boolean(),
});

const initialState: z.infer<typeof purgeSchema> = { isPending: false };

export const purgeSlice = createSlice({
  name: 'purge',
  initialState,
  reducers: {
    purgeQueued(state) {
      state.isPending = true;
    },
    purgeCompleted(state) {
      state.isPending = false;
    },
  },
});

export const purgePersistence: SlicePersistence = {
  version: 1,
  schema: purgeSchema,
};
export const { purgeQueued, purgeCompleted } = purgeSlice.actions;
