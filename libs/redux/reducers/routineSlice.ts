import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  type RoutineItem,
  routineItemSchema,
} from '../../core/routine/routineItem';
import type { SlicePersistence } from '../persistence/persistSlice';

const stateSchema = z.object({ items: z.array(routineItemSchema) });

const initialState: z.infer<typeof stateSchema> = { items: [] };

export const routineSlice = createSlice({
  name: 'routine',
  initialState,
  reducers: {
    routineItemSaved(state, { payload: item }: PayloadAction<RoutineItem>) {
      state.items.push(item);
    },
  },
  selectors: { selectRoutineItems: state => state.items },
});

export const routinePersistence: SlicePersistence = {
  version: 1,
  schema: stateSchema,
};
export const { routineItemSaved } = routineSlice.actions;
export const { selectRoutineItems } = routineSlice.selectors;
