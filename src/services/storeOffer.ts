import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type ProductSubscription,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type SubscriptionOffer as StoreSubscriptionOffer,
} from 'expo-iap';

import type { SubscriptionOffer } from '../../libs/core/services';

/** The subscription's ID in both stores. */
export const PRODUCT_ID = 'udaya_premium';

export interface StoreOffer {
  offer: SubscriptionOffer;
  /** Selects the offer in a Google Play purchase; null on the App Store. */
  offerToken: string | null;
}

const DAY_COUNT_BY_UNIT = { day: 1, week: 7, month: 30, year: 365, unknown: 0 };

function findTrial(
  product: ProductSubscription,
): StoreSubscriptionOffer | undefined {
  return product.subscriptionOffers?.find(
    offer =>
      offer.paymentMode === 'free-trial' &&
      (product.platform === 'android' || offer.type === 'introductory'),
  );
}

function countTrialDays(trial?: StoreSubscriptionOffer): number | null {
  if (!trial?.period) {
    return null;
  }
  const { unit, value } = trial.period;
  return DAY_COUNT_BY_UNIT[unit] * value * (trial.periodCount || 1) || null;
}

/** Rejects other periods, because the Paywall would state the wrong terms. */
function parsePeriod(isoDuration: string): SubscriptionOffer['period'] {
  if (isoDuration !== 'P1M' && isoDuration !== 'P1Y') {
    throw new RangeError(
      `billing period of ${PRODUCT_ID} must be P1M or P1Y, received ${isoDuration}`,
    );
  }
  return isoDuration === 'P1M' ? 'month' : 'year';
}

/** The App Store lists the trial for every account and reports eligibility separately. */
async function convertAppStoreProduct(
  product: ProductSubscriptionIOS,
): Promise<StoreOffer> {
  const groupId = product.subscriptionGroupIdIOS;
  const isEligible = groupId
    ? await isEligibleForIntroOfferIOS(groupId)
    : false;
  const unitLetter = product.subscriptionPeriodUnitIOS?.[0].toUpperCase();
  return {
    offer: {
      displayPrice: product.displayPrice,
      period: parsePeriod(
        `P${product.subscriptionPeriodNumberIOS}${unitLetter}`,
      ),
      trialDayCount: isEligible ? countTrialDays(findTrial(product)) : null,
    },
    offerToken: null,
  };
}

/** Google Play lists only eligible offers. An offer's last phase has the recurring price. */
function convertGooglePlayProduct(
  product: ProductSubscriptionAndroid,
): StoreOffer {
  const trial = findTrial(product);
  const storeOffer =
    trial ??
    product.subscriptionOffers.find(
      offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
    );
  const phase = storeOffer?.pricingPhasesAndroid?.pricingPhaseList.at(-1);
  if (!phase || !storeOffer?.offerTokenAndroid) {
    throw new Error(`Google Play lists no base plan for ${PRODUCT_ID}`);
  }
  return {
    offer: {
      displayPrice: phase.formattedPrice,
      period: parsePeriod(phase.billingPeriod),
      trialDayCount: countTrialDays(trial),
    },
    offerToken: storeOffer.offerTokenAndroid,
  };
}

export async function fetchStoreOffer(): Promise<StoreOffer> {
  const products = await fetchProducts({ skus: [PRODUCT_ID], type: 'subs' });
  const product = products?.[0];
  if (product?.type !== 'subs') {
    throw new Error(`store does not list subscription ${PRODUCT_ID}`);
  }
  return product.platform === 'ios'
    ? convertAppStoreProduct(product)
    : convertGooglePlayProduct(product);
}
