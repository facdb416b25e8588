import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { SlicePersistence } from '../persistence/persistSlice';

const stateSchema = z.object({});

const initialState: z.infer<typeof stateSchema> = {};

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {},
});

export const chatPersistence: SlicePersistence = {
  version: 1,
  schema: stateSchema,
};
