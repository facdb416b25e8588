import { expect, type Page, test } from '@playwright/test';

import {
  changeCity,
  getVisibleLabel,
  getVisibleText,
  openApp,
  press,
} from './support/app';

test.use({
  timezoneId: 'America/New_York',
  permissions: ['geolocation'],
  geolocation: { latitude: 40.5187, longitude: -74.4121 },
});

/** Returns the times in the accessibility label that matches `label`, in minutes after midnight. */
async function readMinutes(page: Page, label: RegExp) {
  const text =
    (await getVisibleLabel(page, label).getAttribute('aria-label')) ?? '';
  return [...text.matchAll(/(\d+):(\d+) ([AP])M/g)].map(
    ([, hour, minute, period]) =>
      ((Number(hour) % 12) + (period === 'P' ? 12 : 0)) * 60 + Number(minute),
  );
}

test('acceptance check 1: a fresh install in New Jersey shows sunrise, tithi and rahukaal in Eastern time', async ({
  page,
}) => {
  await openApp(page, { profile: null, time: '2026-10-22T08:40:00-04:00' });

  await press(page, 'Begin');
  await press(page, 'Use my location');
  await expect(
    getVisibleText(page, 'New Jersey, United States · Eastern time'),
  ).toBeVisible();
  await press(page, 'Continue');
  await expect(
    getVisibleText(page, 'Which calendar does your family follow?'),
  ).toBeVisible();
  await press(page, 'Continue');
  await press(page, 'See my day');

  await expect(
    getVisibleLabel(page, 'Sunrise 7:16 AM, sunset 6:07 PM'),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Shukla Dwadashi')).toBeVisible();
  await expect(getVisibleLabel(page, 'Rahukaal, 2:03 – 3:25 PM')).toBeVisible();
});

test('acceptance check 3: rahukaal on a Sunday is the eighth eighth of daylight', async ({
  page,
}) => {
  await openApp(page, { time: '2027-03-20T10:00:00-04:00' });
  await press(page, /^Panchang/);

  await press(page, 'Next day');

  await expect(getVisibleText(page, 'Sunday, 21 March').first()).toBeVisible();
  const [sunrise, sunset] = await readMinutes(page, /^Sunrise .*next sunrise/);
  const [start, end] = await readMinutes(page, /^Rahukaal, Avoid/);
  expect(end).toBe(sunset);
  // Each displayed time is rounded to a minute.
  expect(
    Math.abs(start - (sunset - (sunset - sunrise) / 8)),
  ).toBeLessThanOrEqual(1);
});

test('the date picker opens a day decades away', async ({ page }) => {
  await openApp(page);
  await press(page, /^Panchang/);

  await press(page, /Choose a date$/);
  await page.locator('input[type=date]').fill('1947-08-15');
  await press(page, 'Done');

  await expect(getVisibleText(page, 'Friday, 15 August 1947')).toBeVisible();
});

test('the month calendar opens the chosen day', async ({ page }) => {
  await openApp(page, { time: '2026-10-22T08:40:00-04:00' });
  await press(page, /^Panchang/);
  await press(page, 'Calendar');

  await press(page, /^Wednesday, 28 October/, 'radio');
  await press(page, 'Open this day');

  await expect(
    getVisibleLabel(page, /^Wednesday, 28 October.*Choose a date$/),
  ).toBeVisible();
});

test('a chosen city is kept after a restart', async ({ page }) => {
  await openApp(page);
  await changeCity(page, 'Jaipur');
  await page.waitForFunction(() =>
    localStorage.getItem('storage/slice:profile')?.includes('Jaipur'),
  );

  await page.reload();

  await expect(getVisibleLabel(page, 'Location: Jaipur')).toBeVisible();
});
