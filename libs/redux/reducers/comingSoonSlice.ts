import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { SlicePersistence } from '../persistence/persistSlice';

const stateSchema = z.object({});

const initialState: z.infer<typeof stateSchema> = {};

export const comingSoonSlice = createSlice({
  name: 'comingSoon',
  initialState,
  reducers: {},
});

export const comingSoonPersistence: SlicePersistence = {
  version: 1,
  schema: stateSchema,
};
