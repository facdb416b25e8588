import { expect, test } from '@playwright/test';

import {
  finishOnboarding,
  getVisibleText,
  openApp,
  press,
} from './support/app';

test('acceptance check 12: Delete all my data returns to onboarding with no conversations', async ({
  page,
}) => {
  await openApp(page);
  await press(page, 'Ask', 'tab');
  await page
    .getByRole('textbox', { name: 'Your question' })
    .fill('Why do we light a diya?');
  await press(page, 'Send');
  await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Today', 'tab');
  await press(page, 'Settings');

  await press(page, 'Delete all my data');
  const purgeResponse = page.waitForResponse(
    response =>
      response.request().method() === 'DELETE' &&
      response.url().endsWith('/install/data'),
  );
  await press(page, 'Delete everything');

  expect((await purgeResponse).status()).toBe(204);
  await finishOnboarding(page, 'London');
  await press(page, 'Ask', 'tab');
  await expect(getVisibleText(page, 'What is on your mind?')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    'diya',
  );
});

test('choosing Hindi translates the app at once', async ({ page }) => {
  await openApp(page);
  await press(page, 'Settings');

  await press(page, /^Language/);
  await press(page, 'हिन्दी', 'radio');

  await expect(page.getByRole('tab', { name: 'त्योहार' })).toBeVisible();
});

test('the amanta tradition names the fortnight of Diwali Ashvina', async ({
  page,
}) => {
  await openApp(page, { time: '2026-11-03T12:00:00-05:00' });
  await expect(getVisibleText(page, /^Kartika · /)).toBeVisible();
  await press(page, 'Settings');

  await press(page, /^Tradition/);
  await press(page, /^Amanta/, 'radio');
  await press(page, 'Back');

  await expect(getVisibleText(page, /^Ashvina · /)).toBeVisible();
});

test('an uncaught error is reported without the install ID', async ({
  page,
}) => {
  await openApp(page);
  const reportResponse = page.waitForResponse(
    response =>
      response.request().method() === 'POST' &&
      response.url().endsWith('/diagnostics'),
  );

  await page.evaluate("void ErrorUtils.reportError(new TypeError('test'))");

  const response = await reportResponse;
  expect(response.ok()).toBe(true);
  expect(response.request().headers()).not.toHaveProperty('x-install-id');
});
