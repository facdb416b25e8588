import type { StorePurchase } from '../core/services';
import type { ApiSchemas } from './types';
import { udayaApi } from './udayaApi';

export const subscriptionApi = udayaApi.injectEndpoints({
  endpoints: build => ({
    submitReceipt: build.mutation<ApiSchemas['Subscription'], StorePurchase>({
      query: ({ store, receipt }) => ({
        url: '/subscription/receipt',
        method: 'POST',
        data: { store, receipt },
      }),
    }),
  }),
});
