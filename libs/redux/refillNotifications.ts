import type { Services } from '../core/services';
import { loadAppStore } from './store';
import { syncNotifications } from './thunks/reminderThunks';

/**
 * Schedules the next notifications from the saved state, for a delivery while no screen is mounted.
 * Its store never writes, so it cannot overwrite the state of an app that launches meanwhile.
 */
export async function refillNotifications(services: Services): Promise<void> {
  const readOnlyStorage = {
    ...services.storage,
    setItem: async () => undefined,
  };
  const { store } = await loadAppStore({
    ...services,
    storage: readOnlyStorage,
  });
  if (store.getState().storageStatus.unreadableSliceNames.length === 0) {
    await store.dispatch(syncNotifications());
  }
}
