import { expect, type Page, test } from '@playwright/test';

import { getVisibleText, openApp, press } from './support/app';

function getVerseRow(page: Page, verseRef: string) {
  return page.getByRole('button', { name: `Gita ${verseRef},` });
}

async function openSearchResult(page: Page, query: string, verseRef: string) {
  await press(page, 'Gita', 'tab');
  await press(page, 'Search the Gita');
  await page.getByRole('searchbox').fill(query);
  await getVerseRow(page, verseRef).click();
}

/** Reloads once storage holds `text`, since the app writes its state asynchronously. */
async function reloadAfterSave(page: Page, text: string) {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('storage/slice:gita')))
    .toContain(text);
  await page.reload();
}

test('acceptance check 11: a deleted bookmark disappears from the list', async ({
  page,
}) => {
  await openApp(page);
  await openSearchResult(page, '2.47', '2.47');
  await press(page, 'Bookmark Gita 2.47');
  await reloadAfterSave(page, 'createdAt');
  await press(page, 'Gita', 'tab');
  await press(page, 'Bookmarks');
  await expect(getVerseRow(page, '2.47')).toBeVisible();

  await press(page, 'Remove bookmark from Gita 2.47');

  await expect(getVerseRow(page, '2.47')).toHaveCount(0);
  await expect(getVisibleText(page, 'No bookmarks yet')).toBeVisible();
});

test('after a restart, reading continues where it stopped', async ({
  page,
}) => {
  await openApp(page);
  await press(page, 'Gita', 'tab');
  await press(page, /^Chapter 2,/);
  await getVerseRow(page, '2.1').click();
  await press(page, 'Previous verse');

  await reloadAfterSave(page, '1.47');
  await press(page, 'Gita', 'tab');

  await expect(
    getVisibleText(page, 'Chapter 1 · verse 47 of 47'),
  ).toBeVisible();
});

test('the next verse starts at the top', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await openApp(page);
  await openSearchResult(page, '2.46', '2.46');
  await getVisibleText(page, /not yet reviewed/).scrollIntoViewIfNeeded();

  await press(page, 'Next verse');

  await expect(getVisibleText(page, /^कर्मण्येवाधिकारस्ते$/)).toBeInViewport();
});

test('search and verses work offline', async ({ page, context }) => {
  await openApp(page);
  await context.setOffline(true);

  await openSearchResult(page, 'yada yada hi dharmasya', '4.7');

  await expect(page.getByRole('heading', { name: 'Gita 4.7' })).toBeVisible();
});

test('typing a search that shortens the list throws no error', async ({
  page,
}) => {
  const errors: Error[] = [];
  page.on('pageerror', error => errors.push(error));
  await openApp(page);
  await press(page, 'Gita', 'tab');
  await press(page, 'Search the Gita');

  await page.getByRole('searchbox').pressSequentially('2.47');

  await expect(page.getByRole('button', { name: /^Gita \d/ })).toHaveCount(1);
  expect(errors).toEqual([]);
});
