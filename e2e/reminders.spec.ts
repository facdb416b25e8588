import { expect, type Page, test } from '@playwright/test';

import { createReminder } from '../dev/testing/reminders';
import {
  changeCity,
  createProfile,
  getVisibleText,
  openApp,
  press,
} from './support/app';

const OCTOBER_2027 = '2027-10-20T09:00:00Z';

function pollSchedule(page: Page) {
  return expect.poll(() =>
    page.evaluate(() => window.udaya.notifications.scheduled),
  );
}

function pressFirstNotification(page: Page) {
  return page.evaluate(() => {
    const { notifications } = window.udaya;
    notifications.press(notifications.scheduled[0].id);
  });
}

test('a festival reminder follows a change of city and opens its festival', async ({
  page,
}) => {
  await openApp(page, { time: OCTOBER_2027, profile: createProfile('London') });
  await press(page, 'Festivals', 'tab');
  await press(page, 'Lakshmi', 'checkbox');
  await press(page, /^Diwali, /);
  await press(page, 'Remind me');
  await press(page, 'Save reminder');
  await pollSchedule(page).toMatchObject([{ data: { date: '2027-10-28' } }]);

  await press(page, 'Back');
  await changeCity(page, 'Singapore');
  await pollSchedule(page).toMatchObject([{ data: { date: '2027-10-29' } }]);
  await pressFirstNotification(page);

  await expect(
    getVisibleText(page, /^Friday, 29 October · In 9 days/),
  ).toBeVisible();
  await expect(
    page.getByRole('switch', { name: 'Reminder for Diwali' }),
  ).toBeChecked();
});

test('Panchang Day adds a daily rahukaal reminder', async ({ page }) => {
  await openApp(page, { time: OCTOBER_2027 });
  await press(page, /^Panchang/);

  await press(page, 'Add reminder');
  await press(page, /^Rahukaal On one day/);
  await press(page, 'Every day', 'radio');
  await press(page, 'Save reminder');

  await pollSchedule(page).toHaveLength(50);
});

test('a custom reminder is added, edited and kept after a restart', async ({
  page,
}) => {
  await openApp(page, { time: OCTOBER_2027 });
  await press(page, 'Reminders');
  await press(page, 'Add reminder');
  await press(page, /^A puja/);
  await page.getByRole('textbox', { name: 'Name' }).fill(' Satyanarayan puja ');
  await press(page, /^Time/);
  await page.getByTestId('date-picker').fill('18:30');
  await press(page, 'Done');
  await press(page, 'Save reminder');

  await press(page, /^Satyanarayan puja/);
  await press(page, '1 hour', 'radio');
  await press(page, 'Save reminder');
  await page.waitForFunction(() =>
    localStorage.getItem('storage/slice:reminders')?.includes(':60'),
  );
  await page.reload();

  await pollSchedule(page).toMatchObject([
    {
      title: 'Satyanarayan puja',
      fireAt: Date.parse('2027-10-20T17:30-04:00'),
    },
  ]);
});

test('a routine notification opens the routine from a covering screen', async ({
  page,
}) => {
  await openApp(page, {
    slices: { reminders: { reminders: [createReminder('routine')] } },
  });
  await press(page, /^Panchang/);
  await pollSchedule(page).toHaveLength(50);

  await pressFirstNotification(page);

  await expect(
    page.getByRole('heading', { name: /routine/i }).first(),
  ).toBeVisible();
});
