import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../../libs/components/Feedback/ToastHost';
import { useIsPremium } from '../../../libs/core/hooks/useIsPremium';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import {
  type BillingOutcome,
  purchasePremium,
  restorePurchases,
  syncPurchases,
} from '../../../libs/redux/thunks/subscriptionThunks';

const BILLING_ACTIONS = {
  purchase: purchasePremium,
  restore: restorePurchases,
  verify: syncPurchases,
};

type BillingAction = keyof typeof BILLING_ACTIONS;

export interface PurchaseFlow {
  runningAction: BillingAction | null;
  /** The result of the last action, unless a toast has shown it. */
  outcome: BillingOutcome | null;
  hasUnverifiedPurchase: boolean;
  runAction: (action: BillingAction) => void;
}

/** Calls `onUnlock` once premium begins, whether through `runAction` or a purchase that arrives later. */
export function usePurchaseFlow(onUnlock: () => void): PurchaseFlow {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const isPremium = useIsPremium();
  const hasUnverifiedPurchase = useAppSelector(
    state => state.subscription.hasUnverifiedPurchase,
  );
  const [wasPremium] = useState(isPremium);
  const [runningAction, setRunningAction] = useState<BillingAction | null>(
    null,
  );
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  const isUnlocked = isPremium && (!wasPremium || outcome === 'premium');
  const handleUnlock = useEffectEvent(onUnlock);
  useEffect(() => {
    if (isUnlocked && isFocused) {
      handleUnlock();
    }
  }, [isUnlocked, isFocused]);

  async function runAction(action: BillingAction): Promise<void> {
    if (runningAction) {
      return;
    }
    setRunningAction(action);
    setOutcome(null);
    const result = await dispatch(BILLING_ACTIONS[action]());
    setRunningAction(null);
    if (
      action === 'restore' &&
      (result === 'not_found' || result === 'store_unavailable')
    ) {
      // Restore is at the top of the screen, from where the notice can be out of view.
      showToast({
        message: t(`premium.outcomes.${result}.message`),
        isError: true,
      });
    } else {
      setOutcome(result);
    }
  }

  return { runningAction, outcome, hasUnverifiedPurchase, runAction };
}
