import { installApi } from '../../api/installApi';
import { udayaApi } from '../../api/udayaApi';
import { allDataErased, SLICE_KEY_PREFIX } from '../persistence/persistSlice';
import { purgeCompleted, purgeQueued } from '../reducers/purgeSlice';
import type { AppThunk } from '../store';
import { abortAllReplies } from './activeReplies';
import { closePlayback } from './playerThunks';

/** Asks the server to purge the install's data if that is still owed. A failure leaves it queued. */
export function sendPendingPurge(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!getState().purge.isPending) {
      return;
    }
    const { error } = await dispatch(
      installApi.endpoints.deleteInstallData.initiate(undefined, {
        track: false,
      }),
    );
    if (!error) {
      dispatch(purgeCompleted());
    }
  };
}

/**
 * "Delete all my data". Only the install ID stays, so that a subscription and the day's quota
 * survive. Rejects before the state is reset if something on the device could not be removed.
 */
export function eraseAllData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, storage }) => {
    const { files, notifications, speech } = services;
    // A reply that is still streaming would store its conversation again.
    dispatch(abortAllReplies());
    dispatch(closePlayback());
    const [downloads, keys] = await Promise.all([
      files.list(),
      storage.getAllKeys(),
    ]);
    await Promise.all([
      speech.stop(),
      notifications.cancelAll(),
      ...downloads.map(({ fileName }) => files.delete(fileName)),
      ...keys
        .filter(key => !key.startsWith(SLICE_KEY_PREFIX))
        .map(key => storage.removeItem(key)),
    ]);
    dispatch(allDataErased());
    dispatch(udayaApi.util.resetApiState());
    dispatch(purgeQueued());
    await dispatch(sendPendingPurge());
  };
}
