import type { Unsubscribe } from './emitter';

export interface SubscriptionOffer {
  /** The store's localised price for one `period`, after any trial. */
  displayPrice: string;
  period: 'month' | 'year';
  /** Null when the store reports that this account is not eligible for a trial. */
  trialDayCount: number | null;
}

/** `store` and `receipt` are the body of `POST /subscription/receipt`. */
export interface StorePurchase {
  id: string;
  store: 'app_store' | 'google_play';
  receipt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' }
  | { status: 'dismissed' }
  | { status: 'failed' };

export interface BillingStatus {
  /** The account's current purchases, including those that are not yet finished. */
  purchases: StorePurchase[];
}

/**
 * The store proves a purchase and the server decides the subscription state. The store keeps a
 * purchase, so none is lost if the app sends every purchase from `startTrial`, `restorePurchases`,
 * `subscribe` and `getStatus` (on launch, foreground and reconnection) to the server, and calls
 * `finishPurchase` only after the server accepts it.
 */
export interface Billing {
  /** Rejects when the store is unreachable or does not list the product. */
  getOffer(): Promise<SubscriptionOffer>;
  /** Shows the payment sheet, with the trial if the account is eligible. Never rejects. */
  startTrial(): Promise<PurchaseResult>;
  /** May prompt for the store account, so it follows a user action. Rejects on failure. */
  restorePurchases(): Promise<StorePurchase[]>;
  /** Shows no prompt. Rejects when the store is unreachable. */
  getStatus(): Promise<BillingStatus>;
  /** Returns the store page on which the user cancels; the app cannot cancel. */
  getCancelInfo(): { url: string };
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reports purchases outside `startTrial`, such as renewals and approved pending purchases. */
  subscribe(listener: (purchase: StorePurchase) => void): Unsubscribe;
}
