import { installApi } from '../../api/installApi';
import type { AppThunk } from '../store';

/** Fetches the quota and the subscription. Their slices store the response; a failure changes nothing. */
export function refreshInstallStatus(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const timeZone = getState().profile.profile?.city.timeZone;
    if (timeZone) {
      await dispatch(
        installApi.endpoints.getInstallStatus.initiate(
          { timeZone },
          { forceRefetch: true, subscribe: false },
        ),
      );
    }
  };
}
