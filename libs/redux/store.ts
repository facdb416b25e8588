import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';

import { createInstallIdLoader } from '../api/installId';
import { udayaApi } from '../api/udayaApi';
import type { Services } from '../core/services';
import { createRetryingStorage } from './persistence/retryingStorage';
import { writeFailed } from './reducers/storageStatusSlice';
import { createRootReducer, type RootState } from './rootReducer';
import type { ThunkDependencies } from './thunkDependencies';

export type { RootState };
export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates the store and starts reading its saved state. */
export function createAppStore(services: Services): {
  store: AppStore;
  persistor: Persistor;
} {
  const storage = createRetryingStorage(services.storage, () =>
    store.dispatch(writeFailed()),
  );
  const extraArgument: ThunkDependencies = {
    services,
    storage,
    loadInstallId: createInstallIdLoader(services),
  };
  const store: AppStore = configureStore({
    reducer: createRootReducer(storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks walk the whole state on every action, and redux-persist's actions carry functions.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(udayaApi.middleware),
    // The default waits for an animation frame, which never comes in the background.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  return { store, persistor: persistStore(store) };
}

/** Creates the store and resolves once it has read its saved state. */
export async function loadAppStore(
  services: Services,
): Promise<ReturnType<typeof createAppStore>> {
  const { store, persistor } = createAppStore(services);
  await new Promise<void>(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  return { store, persistor };
}
