import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { SlicePersistence } from '../persistence/persistSlice';

const stateSchema = z.object({});

const initialState: z.infer<typeof stateSchema> = {};

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {},
});

export const libraryPersistence: SlicePersistence = {
  version: 1,
  schema: stateSchema,
};
