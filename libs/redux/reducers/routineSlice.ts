import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { SlicePersistence } from '../persistence/persistSlice';

const stateSchema = z.object({});

const initialState: z.infer<typeof stateSchema> = {};

export const routineSlice = createSlice({
  name: 'routine',
  initialState,
  reducers: {},
});

export const routinePersistence: SlicePersistence = {
  version: 1,
  schema: stateSchema,
};
