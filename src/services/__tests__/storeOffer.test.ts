import { fetchProducts, isEligibleForIntroOfferIOS } from 'expo-iap';

import { fetchStoreOffer } from '../storeOffer';

jest.mock('expo-iap', () => ({
  fetchProducts: jest.fn(),
  isEligibleForIntroOfferIOS: jest.fn(),
}));

const WEEK_TRIAL = {
  type: 'introductory',
  paymentMode: 'free-trial',
  period: { unit: 'week', value: 1 },
  periodCount: 1,
};
const APP_STORE_PRODUCT = {
  type: 'subs',
  platform: 'ios',
  displayPrice: '£3.99',
  subscriptionGroupIdIOS: '1',
  subscriptionPeriodNumberIOS: '1',
  subscriptionPeriodUnitIOS: 'month',
  subscriptionOffers: [WEEK_TRIAL],
};
const PAID_PHASE = { formattedPrice: '₹999', billingPeriod: 'P1Y' };
const PLAY_BASE_PLAN = {
  offerTokenAndroid: 'base',
  pricingPhasesAndroid: { pricingPhaseList: [PAID_PHASE] },
};
const PLAY_TRIAL = {
  ...WEEK_TRIAL,
  offerTokenAndroid: 'trial',
  pricingPhasesAndroid: {
    pricingPhaseList: [
      { formattedPrice: 'Free', billingPeriod: 'P1W' },
      PAID_PHASE,
    ],
  },
};

function mockPlayOffers(subscriptionOffers) {
  fetchProducts.mockResolvedValue([
    {
      type: 'subs',
      platform: 'android',
      displayPrice: 'Free',
      subscriptionOffers,
    },
  ]);
}

test.each([
  [true, 7],
  [false, null],
])(
  'App Store eligibility %s gives trialDayCount %s',
  async (isEligible, trialDayCount) => {
    fetchProducts.mockResolvedValue([APP_STORE_PRODUCT]);
    isEligibleForIntroOfferIOS.mockResolvedValue(isEligible);

    expect((await fetchStoreOffer()).offer).toEqual({
      displayPrice: '£3.99',
      period: 'month',
      trialDayCount,
    });
  },
);

test('a Google Play trial shows the price that follows it', async () => {
  mockPlayOffers([PLAY_BASE_PLAN, PLAY_TRIAL]);

  expect(await fetchStoreOffer()).toEqual({
    offer: { displayPrice: '₹999', period: 'year', trialDayCount: 7 },
    offerToken: 'trial',
  });
});

test('Google Play without a trial selects the base plan', async () => {
  mockPlayOffers([PLAY_BASE_PLAN]);

  expect(await fetchStoreOffer()).toMatchObject({
    offer: { trialDayCount: null },
    offerToken: 'base',
  });
});

test('a period that the Paywall cannot state is rejected', async () => {
  fetchProducts.mockResolvedValue([
    { ...APP_STORE_PRODUCT, subscriptionPeriodNumberIOS: '3' },
  ]);

  await expect(fetchStoreOffer()).rejects.toThrow('P3M');
});

test('an unlisted product is rejected', async () => {
  fetchProducts.mockResolvedValue([]);

  await expect(fetchStoreOffer()).rejects.toThrow('udaya_premium');
});
