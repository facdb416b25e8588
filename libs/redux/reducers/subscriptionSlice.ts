import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { installApi } from '../../api/installApi';
import {
  FREE_SUBSCRIPTION,
  type Subscription,
  subscriptionSchema,
} from '../../core/subscription/subscription';
import type { SlicePersistence } from '../persistence/persistSlice';

const storedStateSchema = z.object({ subscription: subscriptionSchema });

type StoredState = z.infer<typeof storedStateSchema>;

interface SubscriptionSliceState extends StoredState {
  /** The store holds a purchase that could not be sent to the server yet. */
  hasUnverifiedPurchase: boolean;
  /** A status request that began before a receipt was accepted can describe the earlier state. */
  statusRequestId: string | null;
}

const initialState: SubscriptionSliceState = {
  subscription: FREE_SUBSCRIPTION,
  hasUnverifiedPurchase: false,
  statusRequestId: null,
};

export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState,
  reducers: {
    receiptAccepted(state, { payload }: PayloadAction<Subscription>) {
      state.subscription = payload;
      state.statusRequestId = null;
    },
    verificationEnded(
      state,
      { payload }: PayloadAction<{ isRetryDue: boolean }>,
    ) {
      state.hasUnverifiedPurchase = payload.isRetryDue;
    },
  },
  extraReducers: builder => {
    const { matchPending, matchFulfilled } =
      installApi.endpoints.getInstallStatus;
    builder
      .addMatcher(matchPending, (state, { meta }) => {
        state.statusRequestId = meta.requestId;
      })
      .addMatcher(matchFulfilled, (state, { meta, payload }) => {
        if (meta.requestId === state.statusRequestId) {
          state.subscription = payload.subscription;
        }
      });
  },
  selectors: { selectSubscription: state => state.subscription },
});

export const subscriptionPersistence: SlicePersistence = {
  version: 1,
  schema: storedStateSchema,
};
export const { receiptAccepted, verificationEnded } = subscriptionSlice.actions;
export const { selectSubscription } = subscriptionSlice.selectors;
