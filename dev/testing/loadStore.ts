import type { Services } from '../../libs/core/services';
import { createAppStore } from '../../libs/redux/store';
import { createStorageEntries, type SavedStateOptions } from './storedSlices';

export async function saveState(
  services: Services,
  options: SavedStateOptions = {},
) {
  await Promise.all(
    createStorageEntries(options).map(([key, value]) =>
      services.storage.setItem(key, value),
    ),
  );
}

/** Creates a store on `services.storage`, as a launch does, and waits until it has read the saved state. */
export async function loadStore(services: Services) {
  const { store, persistor } = createAppStore(services);
  await new Promise<void>(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  return { store, persistor };
}
