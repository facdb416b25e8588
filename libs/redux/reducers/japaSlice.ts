import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { SlicePersistence } from '../persistence/persistSlice';

const stateSchema = z.object({});

const initialState: z.infer<typeof stateSchema> = {};

export const japaSlice = createSlice({
  name: 'japa',
  initialState,
  reducers: {},
});

export const japaPersistence: SlicePersistence = {
  version: 1,
  schema: stateSchema,
};
