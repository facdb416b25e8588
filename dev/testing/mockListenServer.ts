import axios, { AxiosError, type AxiosResponse } from 'axios';

import type { ApiSchemas } from '../../libs/api/types';
import { FREE_SUBSCRIPTION } from '../../libs/core/subscription/subscription';
import { getNewestCatalog } from '../../libs/core/tracks/catalog';

/** `network` is a connection that fails without a response. */
type Failure = ApiSchemas['ErrorCode'] | 'network';

export function getTrack(trackId: string) {
  return getNewestCatalog(null).tracks.find(({ id }) => id === trackId)!;
}

export function createSubscription(
  state: ApiSchemas['SubscriptionState'],
  periodEndsAt = '2027-01-18T15:00:00.000Z',
): ApiSchemas['Subscription'] {
  return { state, periodEndsAt, trialEndsAt: null, providerRef: 'app_store:1' };
}

/** Answers the catalog, audio and subscription requests from the returned object, which a test may change. */
export function mockListenServer(subscription = FREE_SUBSCRIPTION) {
  const server = {
    subscription,
    catalog: getNewestCatalog(null) as unknown,
    failures: {} as Partial<Record<'audio' | 'subscription', Failure>>,
  };

  function acceptReceipt(receipt: string) {
    const [, state, , periodEndsAt = 0] = receipt.split(':');
    server.subscription = createSubscription(
      state as ApiSchemas['SubscriptionState'],
      new Date(Number(periodEndsAt)).toISOString(),
    );
    return server.subscription;
  }

  jest.spyOn(axios, 'request').mockImplementation(async ({ url, data }) => {
    const resource = url!.split('/')[1] as keyof typeof server.failures;
    const code = server.failures[resource];
    if (code) {
      const error = new AxiosError(`${url} failed with ${code}`);
      if (code !== 'network') {
        error.response = { data: { code } } as AxiosResponse;
      }
      throw error;
    }
    switch (url) {
      case '/install/session':
        return { data: { token: 'session-token' } };
      case '/install/status':
        return {
          data: { remainingMessageCount: 5, subscription: server.subscription },
        };
      case '/tracks':
        return { data: server.catalog };
      case '/subscription/receipt':
        return { data: acceptReceipt((data as { receipt: string }).receipt) };
      default:
        return { data: '' };
    }
  });
  return server;
}
