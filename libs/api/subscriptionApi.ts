import type { StorePurchase, SubscriptionOffer } from '../core/services';
import type { ThunkDependencies } from '../redux/thunkDependencies';
import type { ApiSchemas } from './types';
import { udayaApi } from './udayaApi';

export const subscriptionApi = udayaApi.injectEndpoints({
  endpoints: build => ({
    /** Comes from the store. It is not cached, because a purchase ends the eligibility for a trial. */
    getOffer: build.query<SubscriptionOffer, void>({
      queryFn: (_argument, { extra }) =>
        (extra as ThunkDependencies).services.billing.getOffer().then(
          data => ({ data }),
          () => ({ error: { code: 'unavailable' as const } }),
        ),
      keepUnusedDataFor: 0,
    }),
    submitReceipt: build.mutation<ApiSchemas['Subscription'], StorePurchase>({
      query: ({ store, receipt }) => ({
        url: '/subscription/receipt',
        method: 'POST',
        data: { store, receipt },
      }),
    }),
  }),
});
