import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { SlicePersistence } from '../persistence/persistSlice';

const stateSchema = z.object({});

const initialState: z.infer<typeof stateSchema> = {};

export const kundliSlice = createSlice({
  name: 'kundli',
  initialState,
  reducers: {},
});

export const kundliPersistence: SlicePersistence = {
  version: 1,
  schema: stateSchema,
};
