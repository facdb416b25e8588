import { createSlice, type UnknownAction } from '@reduxjs/toolkit';
import { REHYDRATE, type RehydrateAction } from 'redux-persist';

interface StorageStatusState {
  loadedSliceNames: string[];
  unreadableSliceNames: string[];
  writeFailureCount: number;
}

const initialState: StorageStatusState = {
  loadedSliceNames: [],
  unreadableSliceNames: [],
  writeFailureCount: 0,
};

function isRehydration(
  action: UnknownAction,
): action is UnknownAction & RehydrateAction {
  return action.type === REHYDRATE;
}

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    writeFailed(state) {
      state.writeFailureCount += 1;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(isRehydration, (state, { key, err }) => {
      (err ? state.unreadableSliceNames : state.loadedSliceNames).push(key);
    });
  },
});

export const { writeFailed } = storageStatusSlice.actions;
