import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { SlicePersistence } from '../persistence/persistSlice';

export const UPCOMING_FEATURES = ['bedtime', 'deity_stories'] as const;
export type UpcomingFeature = (typeof UPCOMING_FEATURES)[number];

const stateSchema = z.object({
  shouldNotify: z.record(z.enum(UPCOMING_FEATURES), z.boolean()),
});

const initialState: z.infer<typeof stateSchema> = {
  shouldNotify: { bedtime: false, deity_stories: false },
};

export const comingSoonSlice = createSlice({
  name: 'comingSoon',
  initialState,
  reducers: {
    interestChanged(
      state,
      {
        payload,
      }: PayloadAction<{ feature: UpcomingFeature; shouldNotify: boolean }>,
    ) {
      state.shouldNotify[payload.feature] = payload.shouldNotify;
    },
  },
});

export const comingSoonPersistence: SlicePersistence = {
  version: 1,
  schema: stateSchema,
};
export const { interestChanged } = comingSoonSlice.actions;
