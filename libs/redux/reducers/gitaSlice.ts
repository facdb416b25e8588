import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { SlicePersistence } from '../persistence/persistSlice';

const stateSchema = z.object({});

const initialState: z.infer<typeof stateSchema> = {};

export const gitaSlice = createSlice({
  name: 'gita',
  initialState,
  reducers: {},
});

export const gitaPersistence: SlicePersistence = {
  version: 1,
  schema: stateSchema,
};
