import { createSubscription } from '../../../../dev/testing/mockListenServer';
import { checkAdultAnswer } from '../adultQuestion';
import { getSubscriptionState, hasPremium } from '../subscription';

const PERIOD_ENDS_AT = '2027-02-01T00:00:00Z';
const PERIOD_END_MS = Date.parse(PERIOD_ENDS_AT);

test.each([
  ['free', false],
  ['trial', true],
  ['active', true],
  ['cancelled', true],
  ['expired', false],
] as const)('before the period ends, %s has premium: %s', (state, expected) => {
  const subscription = createSubscription(state, PERIOD_ENDS_AT);

  expect(hasPremium(subscription, PERIOD_END_MS - 1)).toBe(expected);
});

test('a cancelled subscription expires when the period ends', () => {
  const subscription = createSubscription('cancelled', PERIOD_ENDS_AT);

  expect(getSubscriptionState(subscription, PERIOD_END_MS)).toBe('expired');
});

test.each(['trial', 'active'] as const)(
  'an unconfirmed renewal keeps the state %s for three days',
  state => {
    const subscription = createSubscription(state, PERIOD_ENDS_AT);
    const graceEndMs = Date.parse('2027-02-04T00:00:00Z');

    expect(getSubscriptionState(subscription, graceEndMs - 1)).toBe(state);
    expect(getSubscriptionState(subscription, graceEndMs)).toBe('expired');
  },
);

test.each([
  ['98', 'correct'],
  [' ९८ ', 'correct'],
  ['97', 'incorrect'],
  ['', 'notNumeric'],
  ['9.8e1', 'notNumeric'],
])('the answer "%s" to 14 × 7 is %s', (answer, expected) => {
  expect(checkAdultAnswer([14, 7], answer)).toBe(expected);
});
