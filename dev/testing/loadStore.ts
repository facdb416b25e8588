import type { Services } from '../../libs/core/services';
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

export { loadAppStore as loadStore } from '../../libs/redux/store';
