import { z } from 'zod';

import type { ApiSchemas } from '../../api/types';

export type Subscription = ApiSchemas['Subscription'];
export type SubscriptionState = Subscription['state'];

export const subscriptionSchema: z.ZodType<Subscription> = z.object({
  state: z.enum(['free', 'trial', 'active', 'cancelled', 'expired']),
  trialEndsAt: z.string().nullable(),
  periodEndsAt: z.string().nullable(),
  providerRef: z.string(),
});

export const FREE_SUBSCRIPTION: Subscription = {
  state: 'free',
  trialEndsAt: null,
  periodEndsAt: null,
  providerRef: '',
};

export function isPremiumState(state: SubscriptionState): boolean {
  return state !== 'free' && state !== 'expired';
}

/** Returns the server's last known state, or `expired` once its period has ended at `instantMs`. */
export function getSubscriptionState(
  { state, periodEndsAt }: Subscription,
  instantMs: number,
): SubscriptionState {
  const hasPeriodEnded =
    periodEndsAt !== null && Date.parse(periodEndsAt) <= instantMs;
  return isPremiumState(state) && hasPeriodEnded ? 'expired' : state;
}

export function hasPremium(
  subscription: Subscription,
  instantMs: number,
): boolean {
  return isPremiumState(getSubscriptionState(subscription, instantMs));
}
