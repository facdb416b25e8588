import { expect, test } from '@playwright/test';

import { getVisibleLabel, getVisibleText, openApp, press } from './support/app';

test('acceptance check 9: birth details without a time give the Moon sign and nakshatra, and no ascendant', async ({
  page,
}) => {
  await openApp(page);
  await press(page, 'Horoscope');
  await press(page, /My Kundli/);

  await page.getByRole('textbox', { name: 'Name' }).fill('Asha');
  await press(page, /^Birth date,/);
  await page.getByTestId('date-picker').fill('1991-03-15');
  await press(page, 'Done');
  await press(page, 'I don’t know the time', 'switch');
  await press(page, /^Birth place,/);
  await page.getByRole('searchbox').fill('Jaipur');
  await page
    .getByRole('button', { name: /Jaipur.*Rajasthan/ })
    .first()
    .click();
  await press(page, 'Save and see Kundli');

  await expect(
    getVisibleLabel(page, 'Ascendant, Needs birth time'),
  ).toBeVisible();
  await expect(getVisibleLabel(page, 'Moon sign, Kumbha')).toBeVisible();
  await expect(
    getVisibleLabel(page, 'Nakshatra, Shatabhisha or Purva Bhadrapada'),
  ).toBeVisible();
  await expect(getVisibleText(page, /^With the Moon in Kumbha/)).toBeVisible();
});

test('a reading from the server opens the verse that it names', async ({
  page,
}) => {
  await openApp(page);
  await press(page, 'Horoscope');
  const verseButton = page.getByRole('button', { name: /^Read Gita / });
  const label = await verseButton.getAttribute('aria-label');

  await verseButton.click();

  await expect(
    page.getByRole('heading', { name: label!.replace('Read ', '') }),
  ).toBeVisible();
});

test('a reading that failed loads by itself once the WebSocket connects', async ({
  page,
}) => {
  await page.route(
    url => url.pathname === '/horoscope',
    route => route.abort(),
  );
  await openApp(page);
  const socketOpened = page.waitForEvent('websocket', socket =>
    socket.url().includes('/horoscope/updates'),
  );
  await press(page, 'Horoscope');
  await socketOpened;

  await page.unrouteAll();

  await expect(getVisibleText(page, 'Spiritual guidance')).toBeVisible({
    timeout: 20_000,
  });
});
