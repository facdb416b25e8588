import { configureStore, createSlice } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { z } from 'zod';

import { createMemoryStorage } from '../../../../dev/testing/memoryStorage';
import { serializeSlice } from '../../../../dev/testing/storedSlices';
import type { KeyValueStorage } from '../../../core/services';
import { persistSlice, type SlicePersistence } from '../persistSlice';

const KEY = 'slice:counter';
const schema = z.object({ count: z.number() });
const counterSlice = createSlice({
  name: 'counter',
  initialState: { count: 0, isBusy: false },
  reducers: {
    incremented: state => ({ count: state.count + 1, isBusy: true }),
  },
});

async function launch(
  storage: KeyValueStorage,
  persistence: SlicePersistence = { version: 1, schema },
) {
  const store = configureStore({
    reducer: persistSlice(counterSlice, persistence, storage),
    middleware: getDefault => getDefault({ serializableCheck: false }),
  });
  persistStore(store);
  await jest.advanceTimersByTimeAsync(10);
  return store;
}

async function increment(store: Awaited<ReturnType<typeof launch>>) {
  store.dispatch(counterSlice.actions.incremented());
  await jest.advanceTimersByTimeAsync(10);
}

async function createStorageWith(value: string) {
  const storage = createMemoryStorage();
  await storage.setItem(KEY, value);
  return storage;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => jest.restoreAllMocks());

test('only the fields of the schema survive a restart', async () => {
  const storage = createMemoryStorage();
  await increment(await launch(storage));

  const store = await launch(storage);

  expect(store.getState()).toMatchObject({ count: 1, isBusy: false });
});

test('state of an earlier version is migrated', async () => {
  const storage = await createStorageWith(serializeSlice({ total: 7 }, 1));
  const migrations = { 2: (state: any) => ({ ...state, count: state.total }) };

  const store = await launch(storage, { version: 2, schema, migrations });

  expect(store.getState().count).toBe(7);
});

test('a failed read never overwrites the saved value', async () => {
  const savedValue = serializeSlice({ count: 7 });
  const storage = await createStorageWith(savedValue);

  await increment(
    await launch({
      ...storage,
      getItem: () => Promise.reject(new Error('disk I/O error')),
    }),
  );

  expect(await storage.getItem(KEY)).toBe(savedValue);
});

test.each([
  ['is not JSON', '{"count":'],
  ['fails validation', serializeSlice({ count: 'seven' })],
])(
  'a saved value that %s is not overwritten',
  async (_description, savedValue) => {
    const storage = await createStorageWith(savedValue);

    await increment(await launch(storage));

    expect(await storage.getItem(KEY)).toBe(savedValue);
  },
);

test('a read that takes a minute still restores the saved state', async () => {
  const storage = await createStorageWith(serializeSlice({ count: 7 }));
  const getItem = (key: string) =>
    new Promise<string | null>(resolve =>
      setTimeout(() => resolve(storage.getItem(key)), 60_000),
    );
  const store = await launch({ ...storage, getItem });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(store.getState().count).toBe(7);
});
