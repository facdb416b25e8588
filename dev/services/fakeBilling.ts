import type {
  Billing,
  PurchaseResult,
  Services,
  StorePurchase,
} from '../../libs/core/services';
import { createEmitter } from '../../libs/core/services/emitter';
import { DAY_MS } from '../../libs/panchang/time/units';

export const FAKE_SUBSCRIPTION_STATES = [
  'free',
  'trial',
  'active',
  'cancelled',
  'expired',
] as const;

export type FakeSubscriptionState = (typeof FAKE_SUBSCRIPTION_STATES)[number];

export interface FakeBilling extends Billing {
  /** How the payment sheet ends. */
  purchaseOutcome: PurchaseResult['status'];
  finishedPurchaseIds: string[];
  getState(): Promise<FakeSubscriptionState>;
  /** Changes the subscription in the store and reports it, as a renewal or a cancellation would. */
  setState(state: FakeSubscriptionState, periodEndsAt?: number): Promise<void>;
}

interface StoreAccount {
  purchaseId: string;
  state: FakeSubscriptionState;
  periodEndsAt: number;
}

const ACCOUNT_KEY = 'dev.storeAccount';
const TRIAL_DAY_COUNT = 7;
const PERIOD_DAY_COUNT = 30;

/** Only the dev server accepts this receipt. It dates a lapsed period by its own clock. */
function createPurchase(account: StoreAccount): StorePurchase {
  const { purchaseId, state, periodEndsAt } = account;
  const period =
    state === 'free' || state === 'expired' ? '' : `:${periodEndsAt}`;
  return {
    id: purchaseId,
    store: 'app_store',
    receipt: `dev:${state}:${purchaseId}${period}`,
  };
}

/** The account is kept in `secureStorage`, so it outlives a restart and "Delete all my data". */
export function createFakeBilling({
  clock,
  device,
  secureStorage,
}: Pick<Services, 'clock' | 'device' | 'secureStorage'>): FakeBilling {
  const updates = createEmitter<StorePurchase>();

  async function readAccount(): Promise<StoreAccount | null> {
    return JSON.parse((await secureStorage.getItem(ACCOUNT_KEY)) ?? 'null');
  }

  async function getState(): Promise<FakeSubscriptionState> {
    return (await readAccount())?.state ?? 'free';
  }

  async function listPurchases(): Promise<StorePurchase[]> {
    const account = await readAccount();
    return account && account.state !== 'free' ? [createPurchase(account)] : [];
  }

  async function saveState(
    state: FakeSubscriptionState,
    periodEndsAt?: number,
  ): Promise<StorePurchase> {
    const previous = await readAccount();
    const dayCount = state === 'trial' ? TRIAL_DAY_COUNT : PERIOD_DAY_COUNT;
    const keptPeriodEnd =
      state === 'cancelled' ? previous?.periodEndsAt : undefined;
    const account = {
      purchaseId: previous?.purchaseId ?? device.createUuid(),
      state,
      periodEndsAt:
        periodEndsAt ?? keptPeriodEnd ?? clock.getTime() + dayCount * DAY_MS,
    };
    await secureStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
    return createPurchase(account);
  }

  const billing: FakeBilling = {
    purchaseOutcome: 'purchased',
    finishedPurchaseIds: [],
    getState,
    async setState(state, periodEndsAt) {
      updates.emit(await saveState(state, periodEndsAt));
    },
    getOffer: async () => ({
      displayPrice: '$4.99',
      period: 'month',
      trialDayCount: (await getState()) === 'free' ? TRIAL_DAY_COUNT : null,
    }),
    async startTrial() {
      if (billing.purchaseOutcome !== 'purchased') {
        return { status: billing.purchaseOutcome };
      }
      const state = (await getState()) === 'free' ? 'trial' : 'active';
      return { status: 'purchased', purchase: await saveState(state) };
    },
    restorePurchases: listPurchases,
    getStatus: async () => ({ purchases: await listPurchases() }),
    getCancelInfo: () => ({
      url: 'https://apps.apple.com/account/subscriptions',
    }),
    async finishPurchase(purchase) {
      billing.finishedPurchaseIds.push(purchase.id);
    },
    subscribe: updates.subscribe,
  };
  return billing;
}
