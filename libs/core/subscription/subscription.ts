import { z } from 'zod';

import type { ApiSchemas } from '../../api/types';
import { DAY_MS } from '../../panchang/time/units';

export type Subscription = ApiSchemas['Subscription'];
export type SubscriptionState = Subscription['state'];

/** Equals the stores' grace period, during which even a failed renewal keeps premium. */
const GRACE_PERIOD_MS = 3 * DAY_MS;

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

export function isRenewingState(state: SubscriptionState): boolean {
  return state === 'trial' || state === 'active';
}

function hasPeriodEnded(
  { periodEndsAt }: Subscription,
  instantMs: number,
): boolean {
  return periodEndsAt !== null && Date.parse(periodEndsAt) <= instantMs;
}

/** Whether a payment has fallen due at `instantMs`, and the server has not reported its result. */
export function isRenewalUnconfirmed(
  subscription: Subscription,
  instantMs: number,
): boolean {
  return (
    isRenewingState(subscription.state) &&
    hasPeriodEnded(subscription, instantMs)
  );
}

/**
 * Returns the server's last known state, or `expired` once its period has ended at `instantMs`.
 * An unconfirmed renewal has probably been paid, so it expires only after the grace period.
 */
export function getSubscriptionState(
  subscription: Subscription,
  instantMs: number,
): SubscriptionState {
  const { state } = subscription;
  const graceMs = isRenewingState(state) ? GRACE_PERIOD_MS : 0;
  return isPremiumState(state) &&
    hasPeriodEnded(subscription, instantMs - graceMs)
    ? 'expired'
    : state;
}

export function hasPremium(
  subscription: Subscription,
  instantMs: number,
): boolean {
  return isPremiumState(getSubscriptionState(subscription, instantMs));
}
