import { expect, type Page, test } from '@playwright/test';
import ICAL from 'ical.js';

import {
  changeCity,
  createProfile,
  getVisibleLabel,
  getVisibleText,
  openApp,
  press,
} from './support/app';

const OCTOBER_2027 = '2027-10-20T09:00:00Z';

async function openFestivals(page: Page) {
  await openApp(page, { time: OCTOBER_2027, profile: createProfile('London') });
  await press(page, 'Festivals', 'tab');
}

test('acceptance check 2: Diwali has a local date and window, which a change of city recomputes', async ({
  page,
}) => {
  await openFestivals(page);
  await press(page, 'Lakshmi', 'checkbox');
  await expect(
    getVisibleLabel(
      page,
      /^Diwali, Thursday, 28 October 2027, Lakshmi puja 5:\d\d – 8:\d\d PM/,
    ),
  ).toBeVisible();

  await changeCity(page, 'Singapore');
  await press(page, 'Festivals', 'tab');

  await expect(getVisibleText(page, 'Dates for Singapore')).toBeVisible();
  await expect(
    getVisibleLabel(
      page,
      /^Diwali, Friday, 29 October 2027, Lakshmi puja 6:\d\d – 9:\d\d PM/,
    ),
  ).toBeVisible();
});

test('search reaches the end of the 12 months', async ({ page }) => {
  await openFestivals(page);

  await press(page, 'Search festivals and vrats');
  await page.getByRole('searchbox').fill('dasara');

  await expect(getVisibleLabel(page, /^Dussehra, .* 2028/)).toBeVisible();
});

test('a festival explains its date and drafts a question for the guide', async ({
  page,
}) => {
  await openFestivals(page);
  await press(page, 'Lakshmi', 'checkbox');
  await press(page, /^Diwali, /);
  await expect(
    getVisibleText(page, 'In New Delhi it falls on Friday, 29 October.'),
  ).toBeVisible();

  await press(page, 'Ask AI about this');

  await expect(page.getByRole('textbox').filter({ visible: true })).toHaveValue(
    /^Tell me about Diwali\./,
  );
});

test('the chosen festivals are exported as a calendar file', async ({
  page,
}) => {
  await openFestivals(page);
  await press(page, 'Add to calendar');
  await press(page, 'Select none');
  await press(page, /^Diwali/, 'checkbox');

  await press(page, 'Export calendar file');

  const [file] = await page.evaluate(() => window.udaya.share.sharedFiles);
  const events = new ICAL.Component(ICAL.parse(file.content))
    .getAllSubcomponents('vevent')
    .map(component => new ICAL.Event(component));
  expect(
    events.map(({ summary, startDate }) => `${summary} ${startDate}`),
  ).toEqual(['Diwali 2027-10-28', 'Diwali 2028-10-17']);
});

test('the month calendar marks a festival and opens it', async ({ page }) => {
  await openFestivals(page);
  await press(page, 'Calendar');

  await press(page, /^Thursday, 28 October, .*Diwali/, 'radio');
  await press(page, /^Diwali, Lakshmi puja/);

  await expect(getVisibleText(page, 'Why this date?')).toBeVisible();
});
