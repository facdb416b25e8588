import {
  createAction,
  type Reducer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  persistReducer,
  type PersistedState,
} from 'redux-persist';
import type { z } from 'zod';

import type { KeyValueStorage } from '../../core/services';

export const SLICE_KEY_PREFIX = 'slice:';

/** Returns every persisted slice to its initial state. */
export const allDataErased = createAction('allDataErased');

/** How a slice is stored. A change to `schema` needs a higher `version` and a migration to it. */
export interface SlicePersistence {
  version: number;
  /** Names the fields that are stored, and validates them on read. */
  schema: z.ZodObject;
  /** Keyed by the version that each migration produces. */
  migrations?: MigrationManifest;
}

/** Stores `slice` under its own key. Nothing is written to that key unless its read succeeded. */
export function persistSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  { version, schema, migrations = {} }: SlicePersistence,
  storage: KeyValueStorage,
): Reducer<State> {
  let isLoaded = false;

  async function loadState(
    storedState: PersistedState,
  ): Promise<PersistedState> {
    const migratedState = await createMigrate(migrations)(storedState, version);
    const state = migratedState && {
      ...schema.parse(migratedState),
      _persist: migratedState._persist,
    };
    isLoaded = true;
    return state;
  }

  const reducer = persistReducer(
    {
      key: slice.name,
      keyPrefix: SLICE_KEY_PREFIX,
      version,
      whitelist: Object.keys(schema.shape),
      migrate: loadState,
      // With a timeout, redux-persist replaces the state of a slow read with the initial state.
      timeout: 0,
      storage: {
        ...storage,
        setItem: async (key: string, value: string) =>
          isLoaded ? storage.setItem(key, value) : undefined,
      },
    },
    (state: State | undefined, action: UnknownAction) =>
      slice.reducer(allDataErased.match(action) ? undefined : state, action),
  );
  // The cast hides redux-persist's private `_persist` field from RootState.
  return reducer as unknown as Reducer<State>;
}
