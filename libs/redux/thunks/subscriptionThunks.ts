import { subscriptionApi } from '../../api/subscriptionApi';
import { udayaApi } from '../../api/udayaApi';
import type { PurchaseResult, StorePurchase } from '../../core/services';
import { hasPremium } from '../../core/subscription/subscription';
import {
  receiptAccepted,
  selectSubscription,
  verificationEnded,
} from '../reducers/subscriptionSlice';
import type { AppThunk } from '../store';
import { refreshInstallStatus } from './installThunks';

/** `unverified` means that the server was unreachable, and `rejected` that it refused the receipt. */
type VerificationOutcome = 'premium' | 'not_found' | 'unverified' | 'rejected';

export type RestoreOutcome = VerificationOutcome | 'store_unavailable';
export type BillingOutcome =
  RestoreOutcome | Exclude<PurchaseResult['status'], 'purchased'>;

/** Waits for running requests first, because a repeated query would share their earlier response. */
function refreshQuota(): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.all(dispatch(udayaApi.util.getRunningQueriesThunk()));
    await dispatch(refreshInstallStatus());
  };
}

/** Sends `purchases` to the server, and finishes each one in the store only after it is accepted. */
export function verifyPurchases(
  purchases: StorePurchase[],
): AppThunk<Promise<VerificationOutcome>> {
  return async (dispatch, getState, { services: { billing, clock } }) => {
    const errorCodes = [];
    for (const purchase of purchases) {
      const { data, error } = await dispatch(
        subscriptionApi.endpoints.submitReceipt.initiate(purchase, {
          track: false,
        }),
      );
      if (!getState().profile.profile) {
        return 'unverified';
      }
      if (data) {
        dispatch(receiptAccepted(data));
        dispatch(refreshQuota());
        // The store lists an unfinished purchase again, so the next sync repeats this call.
        await billing.finishPurchase(purchase).catch(() => undefined);
      } else {
        errorCodes.push(error?.code);
      }
    }
    const isRetryDue = errorCodes.some(code => code !== 'invalid_request');
    dispatch(verificationEnded({ isRetryDue }));
    if (errorCodes.length > 0) {
      return isRetryDue ? 'unverified' : 'rejected';
    }
    const isPremium =
      purchases.length > 0 &&
      hasPremium(selectSubscription(getState()), clock.getTime());
    return isPremium ? 'premium' : 'not_found';
  };
}

/** Verifies the purchases that the store holds, without a prompt. */
export function syncPurchases(): AppThunk<Promise<RestoreOutcome>> {
  return (dispatch, _getState, { services }) =>
    services.billing.getStatus().then(
      ({ purchases }) => dispatch(verifyPurchases(purchases)),
      () => 'store_unavailable' as const,
    );
}

export function restorePurchases(): AppThunk<Promise<RestoreOutcome>> {
  return (dispatch, _getState, { services }) =>
    services.billing.restorePurchases().then(
      purchases => dispatch(verifyPurchases(purchases)),
      () => 'store_unavailable' as const,
    );
}

export function purchasePremium(): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, _getState, { services }) => {
    const result = await services.billing.startTrial();
    return result.status === 'purchased'
      ? dispatch(verifyPurchases([result.purchase]))
      : result.status;
  };
}
