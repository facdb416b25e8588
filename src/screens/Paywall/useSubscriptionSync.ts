import { useEffect } from 'react';

import { useClockValue } from '../../../libs/core/hooks/useClock';
import { useOnResume } from '../../../libs/core/hooks/useOnResume';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { isRenewalUnconfirmed } from '../../../libs/core/subscription/subscription';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { refreshInstallStatus } from '../../../libs/redux/thunks/installThunks';
import {
  syncPurchases,
  verifyPurchases,
} from '../../../libs/redux/thunks/subscriptionThunks';

export const VERIFICATION_RETRY_INTERVAL_MS = 30_000;

/** Sends every purchase that the store holds or reports to the server, until the server has answered. */
export function useSubscriptionSync(): void {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const subscription = useAppSelector(state => state.subscription.subscription);
  const hasUnverifiedPurchase = useAppSelector(
    state => state.subscription.hasUnverifiedPurchase,
  );
  const isRenewalDue = useClockValue(instantMs =>
    isRenewalUnconfirmed(subscription, instantMs),
  );

  useOnResume(() => dispatch(syncPurchases()));

  useEffect(
    () => billing.subscribe(purchase => dispatch(verifyPurchases([purchase]))),
    [billing, dispatch],
  );

  useEffect(() => {
    if (hasUnverifiedPurchase) {
      const timer = setInterval(
        () => dispatch(syncPurchases()),
        VERIFICATION_RETRY_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [dispatch, hasUnverifiedPurchase]);

  // Only the server knows whether the store has renewed the period.
  useEffect(() => {
    if (isRenewalDue) {
      dispatch(refreshInstallStatus());
    }
  }, [dispatch, isRenewalDue]);
}
