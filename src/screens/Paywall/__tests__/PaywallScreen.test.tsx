import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../../dev/testing/createTestServices';
import { openListen, press } from '../../Listen/__tests__/openListen';
import { VERIFICATION_RETRY_INTERVAL_MS } from '../useSubscriptionSync';

const START_TRIAL = 'Start 7-day free trial';
const LOCKED_TITLE = 'Mahamrityunjaya Mantra';

async function openPaywall(options?: Parameters<typeof openListen>[0]) {
  const context = await openListen(options);
  await press(new RegExp(`^${LOCKED_TITLE},`));
  return context;
}

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

test('the offer states the price, the trial and the first payment date', async () => {
  await openPaywall();

  expect(await screen.findByText('$4.99 a month')).toBeOnTheScreen();
  expect(screen.getByText('after 7 days free')).toBeOnTheScreen();
  expect(screen.getByText('18 January')).toBeOnTheScreen();
});

test('an account that has had its trial is offered none', async () => {
  const services = createTestServices();
  await services.billing.setState('expired');

  await openPaywall({ services });

  expect(
    await screen.findByRole('button', { name: 'Subscribe' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/days free/)).toBeNull();
});

test('an unreachable store can be tried again', async () => {
  const services = createTestServices();
  jest
    .spyOn(services.billing, 'getOffer')
    .mockRejectedValueOnce(new Error('timeout'));
  await openPaywall({ services });

  await press('Try again');

  expect(await screen.findByText(START_TRIAL)).toBeOnTheScreen();
});

test('a failed purchase is explained, and a dismissed one is not', async () => {
  const { services } = await openPaywall();
  services.billing.purchaseOutcome = 'failed';
  await press(START_TRIAL);
  expect(screen.getByText('The purchase didn’t go through')).toBeOnTheScreen();

  services.billing.purchaseOutcome = 'dismissed';
  await press(START_TRIAL);

  expect(screen.queryByText('The purchase didn’t go through')).toBeNull();
  expect(screen.getByText(START_TRIAL)).toBeOnTheScreen();
});

test('Restore without a subscription says so in a toast', async () => {
  await openPaywall();

  await press('Restore');

  expect(screen.getByText(/no current Udaya subscription/)).toBeOnTheScreen();
  expect(screen.queryByText('Nothing to restore')).toBeNull();
});

test('a pending purchase plays the track once it is approved', async () => {
  const { services } = await openPaywall();
  services.billing.purchaseOutcome = 'pending';
  await press(START_TRIAL);
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();

  await act(() => services.billing.setState('trial'));

  await waitFor(() => expect(services.audio.source?.title).toBe(LOCKED_TITLE));
});

test('an unverified purchase is retried without the user, and the track plays', async () => {
  const { server, services } = await openPaywall();
  server.failures.subscription = 'network';
  await press(START_TRIAL);
  expect(screen.getByText('Confirming your purchase')).toBeOnTheScreen();
  expect(screen.queryByText(START_TRIAL)).toBeNull();

  server.failures = {};
  await act(() =>
    jest.advanceTimersByTimeAsync(VERIFICATION_RETRY_INTERVAL_MS),
  );

  await waitFor(() => expect(services.audio.source?.title).toBe(LOCKED_TITLE));
});

test('in child mode the offer appears only after the correct answer', async () => {
  await openPaywall({ childModeDefault: true });
  fireEvent.changeText(screen.getByLabelText(/^What is/), '1');
  await press('Continue');
  expect(screen.queryByText(START_TRIAL)).toBeNull();

  const field = screen.getByLabelText(/^What is/);
  const [left, right] = field.props['aria-label'].match(/\d+/g).map(Number);
  fireEvent.changeText(field, String(left * right));
  await press('Continue');

  expect(await screen.findByText(START_TRIAL)).toBeOnTheScreen();
});
