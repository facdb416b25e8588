import { createTestServices } from '../../testing/createTestServices';
import { createFakeBilling } from '../fakeBilling';

const TRIAL_END = Date.parse('2027-01-18T00:00:00Z');

async function startTrial() {
  const services = createTestServices({ time: '2027-01-11T00:00:00Z' });
  const { purchase } = await services.billing.startTrial();
  return { services, billing: services.billing, purchase };
}

test('the first purchase is a seven-day trial', async () => {
  const { purchase } = await startTrial();

  expect(purchase.receipt).toBe(`dev:trial:${purchase.id}:${TRIAL_END}`);
});

test('cancelling keeps the end of the period', async () => {
  const { billing, purchase } = await startTrial();
  const listener = jest.fn();
  billing.subscribe(listener);

  await billing.setState('cancelled');

  expect(listener.mock.lastCall[0].receipt).toBe(
    `dev:cancelled:${purchase.id}:${TRIAL_END}`,
  );
});

test('an expired subscriber buys again without a trial', async () => {
  const { billing } = await startTrial();
  await billing.setState('expired');

  await billing.startTrial();

  expect(await billing.getState()).toBe('active');
});

test('a purchase survives a restart', async () => {
  const { services, purchase } = await startTrial();

  expect(await createFakeBilling(services).restorePurchases()).toEqual([
    purchase,
  ]);
});
