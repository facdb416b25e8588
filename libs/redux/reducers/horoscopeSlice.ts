import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { SlicePersistence } from '../persistence/persistSlice';

const stateSchema = z.object({});

const initialState: z.infer<typeof stateSchema> = {};

export const horoscopeSlice = createSlice({
  name: 'horoscope',
  initialState,
  reducers: {},
});

export const horoscopePersistence: SlicePersistence = {
  version: 1,
  schema: stateSchema,
};
