import * as iap from 'expo-iap';
import { Platform } from 'react-native';

import { createNativeBilling } from '../billing';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));
jest.mock('../storeOffer', () => ({
  PRODUCT_ID: 'udaya_premium',
  fetchStoreOffer: async () => ({ offerToken: 'trial' }),
}));

const TRANSACTION = {
  id: '1000',
  productId: 'udaya_premium',
  purchaseState: 'purchased',
  purchaseToken: 'signed',
};
const EXPECTED_PURCHASE = { id: '1000', store: 'app_store', receipt: 'signed' };

function emitTransaction(transaction) {
  iap.purchaseUpdatedListener.mock.lastCall[0](transaction);
}

/** The store answers the payment sheet through a listener, after `requestPurchase` is called. */
function mockSheet(respond) {
  iap.requestPurchase.mockImplementation(async () => {
    setTimeout(respond);
    return [];
  });
}

function mockSheetError(code) {
  mockSheet(() => iap.purchaseErrorListener.mock.lastCall[0]({ code }));
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  iap.initConnection.mockResolvedValue(true);
  iap.getAvailablePurchases.mockResolvedValue([TRANSACTION]);
  mockSheet(() => emitTransaction(TRANSACTION));
});

test('a purchase returns its receipt and stays unfinished', async () => {
  expect(await createNativeBilling().startTrial()).toEqual({
    status: 'purchased',
    purchase: EXPECTED_PURCHASE,
  });
  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

test('a purchase that only requestPurchase returns is not lost', async () => {
  iap.requestPurchase.mockResolvedValue(TRANSACTION);

  expect((await createNativeBilling().startTrial()).purchase).toEqual(
    EXPECTED_PURCHASE,
  );
});

test('a Google Play purchase names the selected offer', async () => {
  await createNativeBilling().startTrial();

  expect(
    iap.requestPurchase.mock.lastCall[0].request.google.subscriptionOffers,
  ).toEqual([{ sku: 'udaya_premium', offerToken: 'trial' }]);
});

test('a double tap opens one payment sheet', async () => {
  const billing = createNativeBilling();

  await Promise.all([billing.startTrial(), billing.startTrial()]);

  expect(iap.requestPurchase).toHaveBeenCalledTimes(1);
});

test.each([
  ['user-cancelled', 'dismissed'],
  ['deferred-payment', 'pending'],
  ['network-error', 'failed'],
  ['already-owned', 'purchased'],
])('error %s gives status %s', async (code, expected) => {
  mockSheetError(code);

  expect((await createNativeBilling().startTrial()).status).toBe(expected);
});

test('an unavailable store fails the purchase, and a retry can succeed', async () => {
  const billing = createNativeBilling();
  iap.initConnection.mockResolvedValueOnce(false);

  expect((await billing.startTrial()).status).toBe('failed');
  expect((await billing.startTrial()).status).toBe('purchased');
});

test('a pending purchase reaches subscribers once it is paid', async () => {
  const billing = createNativeBilling();
  const listener = jest.fn();
  billing.subscribe(listener);
  mockSheet(() =>
    emitTransaction({ ...TRANSACTION, purchaseState: 'pending' }),
  );

  expect(await billing.startTrial()).toEqual({ status: 'pending' });
  emitTransaction(TRANSACTION);

  expect(listener.mock.calls).toEqual([[EXPECTED_PURCHASE]]);
});

test('the status lists paid purchases of the subscription without a prompt', async () => {
  iap.getAvailablePurchases.mockResolvedValue([
    TRANSACTION,
    { ...TRANSACTION, id: '1001', purchaseState: 'pending' },
    { ...TRANSACTION, id: '1002', productId: 'other' },
  ]);

  expect(await createNativeBilling().getStatus()).toEqual({
    purchases: [EXPECTED_PURCHASE],
  });
  expect(iap.restorePurchases).not.toHaveBeenCalled();
});

test('restoring synchronises with the store', async () => {
  expect(await createNativeBilling().restorePurchases()).toEqual([
    EXPECTED_PURCHASE,
  ]);
  expect(iap.restorePurchases).toHaveBeenCalled();
});

test.each([
  ['ios', [[{ purchase: TRANSACTION, isConsumable: false }]]],
  ['android', []],
])(
  'only the App Store transaction is finished on the phone (%s)',
  async (platform, expectedCalls) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const billing = createNativeBilling();
    const { purchases } = await billing.getStatus();

    await billing.finishPurchase(purchases[0]);

    expect(iap.finishTransaction.mock.calls).toEqual(expectedCalls);
  },
);

test('Android cancels on the Google Play page of the subscription', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(createNativeBilling().getCancelInfo().url).toBe(
    'https://play.google.com/store/account/subscriptions?sku=udaya_premium&package=com.udaya.app',
  );
});
