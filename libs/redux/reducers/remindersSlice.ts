import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { SlicePersistence } from '../persistence/persistSlice';

const stateSchema = z.object({});

const initialState: z.infer<typeof stateSchema> = {};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {},
});

export const remindersPersistence: SlicePersistence = {
  version: 1,
  schema: stateSchema,
};
