import {
  ErrorCode,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { uuid } from 'expo-modules-core';
import { Platform } from 'react-native';

import appConfig from '../../app.json';
import type {
  Billing,
  PurchaseResult,
  StorePurchase,
} from '../../libs/core/services';
import { createEmitter } from '../../libs/core/services/emitter';
import { fetchStoreOffer, PRODUCT_ID } from './storeOffer';

const APP_STORE_CANCEL_URL = 'https://apps.apple.com/account/subscriptions';
const GOOGLE_PLAY_CANCEL_URL = `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_ID}&package=${appConfig.expo.android.package}`;

/** Resolves immediately when the connection is already open. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) {
    throw new Error('store connection is unavailable');
  }
}

async function showPaymentSheet(): Promise<Purchase | undefined> {
  await connectToStore();
  const { offerToken } = await fetchStoreOffer();
  const result = await requestPurchase({
    type: 'subs',
    request: {
      apple: { sku: PRODUCT_ID, appAccountToken: uuid.v4() },
      google: {
        skus: [PRODUCT_ID],
        subscriptionOffers: offerToken ? [{ sku: PRODUCT_ID, offerToken }] : [],
      },
    },
  });
  return (Array.isArray(result) ? result[0] : result) ?? undefined;
}

export function createNativeBilling(): Billing {
  const updates = createEmitter<StorePurchase>();
  const transactionsById = new Map<string, Purchase>();
  let openSheetResult: Promise<PurchaseResult> | undefined;
  let resolveOpenSheet: ((result: PurchaseResult) => void) | undefined;

  /** Returns null for a purchase that is unpaid or belongs to another product. */
  function registerPurchase(purchase: Purchase): StorePurchase | null {
    const { id, productId, purchaseState, purchaseToken } = purchase;
    if (
      productId !== PRODUCT_ID ||
      purchaseState !== 'purchased' ||
      !purchaseToken
    ) {
      return null;
    }
    transactionsById.set(id, purchase);
    const store = Platform.OS === 'ios' ? 'app_store' : 'google_play';
    return { id, store, receipt: purchaseToken };
  }

  async function listPurchases(): Promise<StorePurchase[]> {
    await connectToStore();
    const purchases = await getAvailablePurchases();
    return purchases.flatMap(purchase => registerPurchase(purchase) ?? []);
  }

  function closeSheet(result: PurchaseResult): void {
    resolveOpenSheet?.(result);
    resolveOpenSheet = undefined;
    openSheetResult = undefined;
  }

  function handlePurchase(transaction: Purchase): void {
    const purchase = registerPurchase(transaction);
    if (!purchase) {
      if (transaction.productId === PRODUCT_ID) {
        closeSheet({ status: 'pending' });
      }
    } else if (resolveOpenSheet) {
      closeSheet({ status: 'purchased', purchase });
    } else {
      updates.emit(purchase);
    }
  }

  async function handleError({ code }: { code?: string }): Promise<void> {
    if (code === ErrorCode.UserCancelled) {
      closeSheet({ status: 'dismissed' });
    } else if (
      code === ErrorCode.Pending ||
      code === ErrorCode.DeferredPayment
    ) {
      closeSheet({ status: 'pending' });
    } else if (code === ErrorCode.AlreadyOwned) {
      const [purchase] = await listPurchases().catch(() => []);
      closeSheet(
        purchase ? { status: 'purchased', purchase } : { status: 'failed' },
      );
    } else {
      closeSheet({ status: 'failed' });
    }
  }

  purchaseUpdatedListener(handlePurchase);
  purchaseErrorListener(handleError);

  return {
    async getOffer() {
      await connectToStore();
      return (await fetchStoreOffer()).offer;
    },
    startTrial() {
      openSheetResult ??= new Promise(resolve => {
        resolveOpenSheet = resolve;
        // The outcome arrives through a listener, through this promise, or through both.
        showPaymentSheet().then(transaction => {
          if (transaction && resolveOpenSheet) {
            handlePurchase(transaction);
          }
        }, handleError);
      });
      return openSheetResult;
    },
    async restorePurchases() {
      await connectToStore();
      await restorePurchases();
      return listPurchases();
    },
    getStatus: async () => ({ purchases: await listPurchases() }),
    getCancelInfo: () => ({
      url:
        Platform.OS === 'ios' ? APP_STORE_CANCEL_URL : GOOGLE_PLAY_CANCEL_URL,
    }),
    async finishPurchase({ id, store }) {
      const purchase = transactionsById.get(id);
      // The server acknowledges Google Play purchases.
      if (purchase && store === 'app_store') {
        await finishTransaction({ purchase, isConsumable: false });
      }
      transactionsById.delete(id);
    },
    subscribe: updates.subscribe,
  };
}
