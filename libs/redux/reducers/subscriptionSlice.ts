import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { SlicePersistence } from '../persistence/persistSlice';

const stateSchema = z.object({});

const initialState: z.infer<typeof stateSchema> = {};

export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState,
  reducers: {},
});

export const subscriptionPersistence: SlicePersistence = {
  version: 1,
  schema: stateSchema,
};
