import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../../dev/testing/createTestServices';
import {
  createSubscription,
  mockListenServer,
} from '../../../../dev/testing/mockListenServer';
import { renderWithProviders } from '../../../../dev/testing/renderApp';
import {
  FREE_SUBSCRIPTION,
  type Subscription,
} from '../../../../libs/core/subscription/subscription';
import { PremiumCard } from '../PremiumCard';
import { SubscriptionSection } from '../SubscriptionSection';

function renderSettings(
  subscription: Subscription,
  services = createTestServices(),
) {
  mockListenServer(subscription);
  return renderWithProviders(
    <>
      <PremiumCard />
      <SubscriptionSection />
    </>,
    { services, slices: { subscription: { subscription } } },
  );
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [
    'Free plan',
    FREE_SUBSCRIPTION,
    'Five questions a day and the free tracks',
    false,
  ],
  [
    'Free trial',
    createSubscription('trial'),
    'Renews 18 January at $4.99 a month',
    true,
  ],
  [
    'Premium',
    createSubscription('active', '2028-01-05T15:00:00Z'),
    'Renews 5 Jan 2028 at $4.99 a month',
    true,
  ],
  [
    'Renewal due',
    createSubscription('active', '2027-01-04T15:00:00Z'),
    'Connect to confirm the payment due on 4 January',
    true,
  ],
  [
    'Cancelled',
    createSubscription('cancelled'),
    'Premium continues until 18 January',
    false,
  ],
  [
    'Expired',
    createSubscription('expired', '2027-01-04T15:00:00Z'),
    'Premium ended on 4 January',
    false,
  ],
])(
  'Settings describes the state "%s"',
  async (name, subscription, detail, canCancel) => {
    await renderSettings(subscription);

    expect(screen.getByText(name)).toBeVisible();
    expect(await screen.findByText(detail)).toBeVisible();
    expect(screen.queryAllByText('Cancel subscription')).toHaveLength(
      canCancel ? 1 : 0,
    );
  },
);

test('the renewal date is shown without a price while the store is unreachable', async () => {
  const services = createTestServices();
  jest
    .spyOn(services.billing, 'getOffer')
    .mockRejectedValue(new Error('store connection is unavailable'));

  await renderSettings(createSubscription('trial'), services);

  expect(await screen.findByText('First payment on 18 January')).toBeVisible();
});

test('Cancel opens the store’s page', async () => {
  const { services } = await renderSettings(createSubscription('trial'));

  await act(async () =>
    fireEvent.press(screen.getByText('Cancel subscription')),
  );

  expect(services.device.openedUrls).toEqual([
    services.billing.getCancelInfo().url,
  ]);
});

test('Restore brings a subscription to a new install', async () => {
  const { services } = await renderSettings(FREE_SUBSCRIPTION);
  await services.billing.setState('active');

  await act(async () => fireEvent.press(screen.getByText('Restore purchase')));

  expect(await screen.findByText('Premium is restored.')).toBeOnTheScreen();
  expect(screen.getByText('Renews 10 February')).toBeVisible();
});
