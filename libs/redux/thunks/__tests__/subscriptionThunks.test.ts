import axios from 'axios';

import { FREE_SUBSCRIPTION } from '../../../core/subscription/subscription';
import { selectSubscription } from '../../reducers/subscriptionSlice';
import { refreshInstallStatus } from '../installThunks';
import {
  purchasePremium,
  restorePurchases,
  syncPurchases,
} from '../subscriptionThunks';
import { flushPromises, launchPlayer } from './launchPlayer';

afterEach(() => jest.restoreAllMocks());

test('a verified purchase starts the trial and is finished in the store', async () => {
  const { store, services } = await launchPlayer();

  expect(await store.dispatch(purchasePremium())).toBe('premium');

  expect(selectSubscription(store.getState()).state).toBe('trial');
  expect(services.billing.finishedPurchaseIds).toHaveLength(1);
});

test('a purchase refreshes the quota', async () => {
  const { store } = await launchPlayer();

  await store.dispatch(purchasePremium());
  await flushPromises();

  expect(axios.request).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: '/install/status' }),
  );
});

test.each(['network', 'unavailable'] as const)(
  'a purchase whose verification fails with %s stays unfinished until a retry succeeds',
  async failure => {
    const { store, server, services } = await launchPlayer();
    server.failures.subscription = failure;

    expect(await store.dispatch(purchasePremium())).toBe('unverified');
    expect(services.billing.finishedPurchaseIds).toEqual([]);

    server.failures = {};
    expect(await store.dispatch(syncPurchases())).toBe('premium');
    expect(services.billing.finishedPurchaseIds).toHaveLength(1);
  },
);

test('a refused receipt gives no premium and schedules no retry', async () => {
  const { store, server } = await launchPlayer();
  server.failures.subscription = 'invalid_request';

  expect(await store.dispatch(purchasePremium())).toBe('rejected');

  expect(store.getState().subscription).toMatchObject({
    subscription: FREE_SUBSCRIPTION,
    hasUnverifiedPurchase: false,
  });
});

test('a status response from before the purchase does not undo it', async () => {
  const { store } = await launchPlayer();
  let respond = (_response: unknown) => {};
  jest
    .mocked(axios.request)
    .mockReturnValueOnce(new Promise(resolve => (respond = resolve)));
  const refresh = store.dispatch(refreshInstallStatus());
  await flushPromises();
  await store.dispatch(purchasePremium());
  const states = new Set<string>();
  store.subscribe(() => states.add(selectSubscription(store.getState()).state));

  respond({
    data: { remainingMessageCount: 5, subscription: FREE_SUBSCRIPTION },
  });
  await refresh;

  expect([...states]).toEqual(['trial']);
});

test.each([
  ['free', 'not_found'],
  ['active', 'premium'],
  ['expired', 'not_found'],
] as const)(
  'restoring a %s store account gives %s',
  async (state, expected) => {
    const { store, services } = await launchPlayer();
    await services.billing.setState(state);

    expect(await store.dispatch(restorePurchases())).toBe(expected);
  },
);

test('restoring reports an unreachable store', async () => {
  const { store, services } = await launchPlayer();
  jest
    .spyOn(services.billing, 'restorePurchases')
    .mockRejectedValue(new Error('store connection is unavailable'));

  expect(await store.dispatch(restorePurchases())).toBe('store_unavailable');
});
