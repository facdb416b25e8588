import { expect, type Page, test } from '@playwright/test';

import {
  finishOnboarding,
  getVisibleText,
  openApp,
  press,
} from './support/app';
import { expectAudioToAdvance, pressTrack } from './support/tracks';

const PREMIUM_TITLE = 'Mahamrityunjaya Mantra';
const PAYWALL_TITLE = 'Go deeper, every day';
/** The server keeps the real time, so the cancelled period really runs out. */
const CANCELLED_PERIOD_MS = 25_000;

async function pressPremiumTrack(page: Page) {
  await press(page, 'Listen', 'tab');
  await pressTrack(page, PREMIUM_TITLE);
}

async function startTrialFromSettings(page: Page) {
  await press(page, 'Settings');
  await press(page, 'Explore');
  await press(page, 'Start 7-day free trial');
  await expect(getVisibleText(page, /^Free trial until/)).toBeVisible();
}

test('acceptance check 6: a premium track opens the Paywall, and plays once the trial starts', async ({
  page,
}) => {
  await openApp(page);

  await pressPremiumTrack(page);
  await expect(getVisibleText(page, PAYWALL_TITLE)).toBeVisible();
  await press(page, 'Start 7-day free trial');

  await expect(getVisibleText(page, PAYWALL_TITLE)).toBeHidden();
  await press(page, new RegExp(`^Open the player: ${PREMIUM_TITLE}`));
  await expectAudioToAdvance(page);
});

test('acceptance check 7: a cancelled trial keeps premium until its period ends, and then expires', async ({
  page,
}) => {
  await openApp(page);
  await startTrialFromSettings(page);

  await press(page, /^Cancel subscription/);
  expect(await page.evaluate(() => window.udaya.device.openedUrls)).toEqual([
    'https://apps.apple.com/account/subscriptions',
  ]);
  await page.evaluate(
    periodMs =>
      window.udaya.billing.setState('cancelled', Date.now() + periodMs),
    CANCELLED_PERIOD_MS,
  );
  await expect(getVisibleText(page, /^Premium continues until/)).toBeVisible();

  await pressPremiumTrack(page);
  await expectAudioToAdvance(page);
  await press(page, 'Close');
  await press(page, 'Stop and close the player');

  await press(page, 'Today', 'tab');
  await expect(getVisibleText(page, /^Premium ended on/)).toBeVisible({
    timeout: 2 * CANCELLED_PERIOD_MS,
  });
  await pressPremiumTrack(page);
  await expect(getVisibleText(page, PAYWALL_TITLE)).toBeVisible();
});

test('a purchase that never reached the server is verified at the next launch', async ({
  page,
}) => {
  await openApp(page);
  await page.route('**/subscription/receipt', route => route.abort());
  await pressPremiumTrack(page);
  await press(page, 'Start 7-day free trial');
  await expect(getVisibleText(page, 'Confirming your purchase')).toBeVisible();

  await page.unrouteAll();
  await page.reload();

  await press(page, 'Settings');
  await expect(getVisibleText(page, /^Free trial until/)).toBeVisible();
});

test('Premium survives Delete all my data without a restore', async ({
  page,
}) => {
  await openApp(page);
  await startTrialFromSettings(page);
  await page.route('**/subscription/receipt', route => route.abort());

  await press(page, 'Delete all my data');
  await press(page, 'Delete everything');
  await finishOnboarding(page, 'London');

  await press(page, 'Settings');
  await expect(getVisibleText(page, /^Free trial until/)).toBeVisible();
  await pressPremiumTrack(page);
  await expectAudioToAdvance(page);
});

test('the server’s 403 opens the Paywall when the phone wrongly holds premium', async ({
  page,
}) => {
  await page.route('**/install/status*', route => route.abort());
  const subscription = {
    state: 'active',
    trialEndsAt: null,
    periodEndsAt: '2100-01-01T00:00:00Z',
    providerRef: 'app_store:1',
  } as const;
  await openApp(page, { slices: { subscription: { subscription } } });
  const refusal = page.waitForResponse(response => response.status() === 403);

  await pressPremiumTrack(page);
  await refusal;
  await press(page, 'Start 7-day free trial');

  await expectAudioToAdvance(page);
});
