import { SLICE_KEY_PREFIX } from '../persistence/persistSlice';
import type { AppThunk } from '../store';

export function retryFailedWrites(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { storage }) => storage.retryFailedWrites();
}

/** Removes the stored slices that could not be read, so that the next store starts them empty. */
export function discardUnreadableSlices(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { storage }) => {
    const { unreadableSliceNames } = getState().storageStatus;
    await Promise.all(
      unreadableSliceNames.map(name =>
        storage.removeItem(SLICE_KEY_PREFIX + name),
      ),
    );
  };
}
