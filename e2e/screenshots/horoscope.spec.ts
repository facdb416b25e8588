import { expect } from '@playwright/test';

import {
  createBirthDetails,
  createKundliSlices,
} from '../../dev/testing/births';
import { DAY_MS } from '../../libs/panchang/time/units';
import { createProfile, press } from '../support/app';
import { captureVariants } from '../support/screenshots';

const isReadingRequest = (url: URL) => url.pathname === '/horoscope';

captureVariants('horoscope', async ({ page, t, open, capture, scroll }) => {
  await open({ time: new Date().toISOString() });
  await press(page, t('today.horoscope'));
  await expect(page.getByText(t('horoscope.guidance'))).toBeVisible();
  await capture('horoscope');
  await scroll(3000);
  await capture('horoscope-scrolled');

  await page.route(isReadingRequest, () => {});
  await page.getByRole('radio').nth(1).click();
  await capture('horoscope-loading');
  await page.route(isReadingRequest, route => route.abort());
  await page.getByRole('radio').nth(2).click();
  await capture('horoscope-error');
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await page.getByRole('radio').first().click();
  await capture('horoscope-saved');
});

captureVariants('birth details', async ({ page, t, open, capture, scroll }) => {
  await open({ profile: createProfile('Edison NJ', { zodiacSign: null }) });
  await press(page, t('today.kundli'));
  await capture('kundli-empty');
  await press(page, t('kundli.list.addFirst'));
  await press(page, t('kundli.form.save'));
  await capture('birth-details-errors');

  await page.getByRole('textbox').fill('Asha');
  for (const [field, value] of [
    ['date', '2021-11-07'],
    ['time', '01:30'],
  ] as const) {
    await press(page, new RegExp(`^${t(`kundli.form.${field}`)},`));
    await page.getByTestId('date-picker').fill(value);
    await press(page, t('common.done'));
  }
  await press(page, new RegExp(`^${t('kundli.form.city')},`));
  await page.getByRole('searchbox').fill('Edison NJ');
  await page
    .getByRole('button', { name: /Edison|एडिसन/ })
    .last()
    .click();
  await scroll(3000);
  await capture('birth-details-repeated-time');
  await page.route('**/kundli', route => route.abort());
  await press(page, t('kundli.form.save'));
  await expect(page.getByText(t('kundli.insights.failed'))).toBeVisible();
  await scroll(420);
  await capture('kundli-insights-error');
});

captureVariants('kundli', async ({ page, t, open, capture, scroll }) => {
  const people = [
    {},
    { label: 'Meera', birthDate: '1991-03-16', birthTime: null },
    // Eight grahas were in Makara, and these times put it in each shape of cell.
    { label: 'Dadaji', birthDate: '1962-02-05', birthTime: '06:30' },
    { label: 'Nanaji', birthDate: '1962-02-05', birthTime: '05:00' },
    {
      label: 'Venkatasubramanian Lakshminarayanan',
      birthDate: '1962-02-05',
      birthTime: '03:00',
    },
  ].map((details, index) =>
    createBirthDetails({
      ...details,
      id: `5f0c1b0e-7d0a-4c56-9a43-0d6f5b1c2a0${index}`,
    }),
  );
  async function openKundli(label: string, name: string) {
    await press(page, new RegExp(label));
    await capture(name);
  }

  await open({ slices: createKundliSlices(...people) });
  await press(page, t('today.kundli'));
  await capture('kundli-list');
  await openKundli('Asha', 'kundli');
  await scroll(600);
  await capture('kundli-insights');
  await scroll(5000);
  await capture('kundli-grahas');
  await press(page, t('common.back'));
  await openKundli('Meera', 'kundli-without-time');
  await scroll(800);
  await capture('kundli-without-time-scrolled');
  await press(page, t('common.back'));
  await openKundli('Nanaji', 'kundli-crowded-top');
  await press(page, t('common.back'));
  await openKundli('Venkata', 'kundli-crowded-side');
  await press(page, t('common.back'));
  await openKundli('Dadaji', 'kundli-crowded');
  await press(page, t('kundli.chart.south'), 'radio');
  await capture('kundli-crowded-south');
});
