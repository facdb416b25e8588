import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { SlicePersistence } from '../persistence/persistSlice';

const stateSchema = z.object({});

const initialState: z.infer<typeof stateSchema> = {};

export const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {},
});

export const playerPersistence: SlicePersistence = {
  version: 1,
  schema: stateSchema,
};
