import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createReminder } from '../../dev/testing/reminders';
import { createProfile, press } from '../support/app';
import { captureVariants } from '../support/screenshots';

const MORNING = '2026-10-22T12:40:00Z';
const SAMPLE_REMINDERS = [
  createReminder('festival', {
    id: 'karva-chauth',
    festivalId: 'karva-chauth',
    eventKind: 'moonrise',
    date: '2026-10-28',
    leadMinutes: 60,
  }),
  createReminder('festival', { leadMinutes: 1440 }),
  createReminder('rahukaal', { leadMinutes: 15, isEnabled: false }),
  createReminder('routine'),
  createReminder('yearlyTithi'),
  createReminder('custom', { date: '2026-10-20' }),
];

async function searchFestivals(page: Page, t: TFunction, query: string) {
  await press(page, t('common.tabs.festivals'), 'tab');
  await press(page, t('festivals.search'));
  await page.getByRole('searchbox').fill(query);
}

async function openFestival(page: Page, t: TFunction, name: RegExp) {
  await searchFestivals(page, t, name.source.split('|')[0]);
  await page.getByRole('button', { name }).first().click();
}

captureVariants('festival list', async ({ page, t, open, capture, scroll }) => {
  await open({ time: MORNING });
  await scroll(200);
  await capture('today-next-festival');
  await press(page, t('common.tabs.festivals'), 'tab');
  await capture('festivals');
  await press(page, /^(Shiva|शिव)$/, 'checkbox');
  await capture('festivals-deity');
  await searchFestivals(page, t, 'Christmas');
  await capture('festivals-no-results');
  await press(page, t('festivals.export.title'));
  await capture('festival-export');
  await press(page, t('common.back'));
  await press(page, t('panchang.calendar'));
  await press(page, /Karva Chauth|करवा चौथ/, 'radio');
  await capture('festival-calendar');
  await press(page, t('panchang.openDay'));
  await press(page, t('reminders.add'));
  await capture('reminder-day-menu');
});

captureVariants(
  'festival detail',
  async ({ page, t, open, capture, scroll }) => {
    await open({ time: MORNING });
    await openFestival(page, t, /Karva Chauth|करवा चौथ/);
    await capture('festival-detail');
    await scroll(800);
    await capture('festival-detail-scrolled');
    await press(page, t('festivals.detail.remind'));
    await capture('festival-reminder');
    await press(page, t('reminders.save'));
    await press(page, /^(Shiva|शिव)$/);
    await capture('festival-deity');
  },
);

for (const [title, name, cityQuery] of [
  ['ekadashi', /Rama Ekadashi|रमा एकादशी/, 'Edison NJ'],
  ['diwali', /Lakshmi puja|लक्ष्मी पूजन/, 'London'],
  ['polar', /Karva Chauth|करवा चौथ/, 'Tromso'],
] as const) {
  captureVariants(`${title} detail`, async ({ page, t, open, capture }) => {
    await open({ time: MORNING, profile: createProfile(cityQuery) });
    await openFestival(page, t, name);
    await capture(`festival-${title}`);
  });
}

captureVariants('reminder list', async ({ page, t, open, capture }) => {
  await open({
    time: MORNING,
    slices: { reminders: { reminders: SAMPLE_REMINDERS } },
  });
  await press(page, t('reminders.title'));
  await capture('reminders');
  await press(page, t('common.back'));
  await page.evaluate(() => {
    window.udaya.notifications.permission = 'denied';
  });
  await press(page, t('reminders.title'));
  await capture('reminders-denied');
});

captureVariants('reminder forms', async ({ page, t, open, capture }) => {
  await open({ time: MORNING });
  await press(page, t('reminders.title'));
  await capture('reminders-empty');
  await press(page, t('reminders.add'));
  await press(page, new RegExp(t('reminders.options.custom')));
  await press(page, t('reminders.save'));
  await capture('reminder-form');
  await press(page, t('common.back'));
  await press(page, t('reminders.add'));
  await press(page, new RegExp(t('reminders.options.yearlyTithi')));
  await press(page, t('reminders.form.byDate'), 'radio');
  await press(page, new RegExp(t('reminders.form.originalDate')));
  await page.getByTestId('date-picker').fill('1956-03-14');
  await press(page, t('common.done'));
  await capture('reminder-yearly-tithi');
});
