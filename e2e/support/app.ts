import { expect, type Page } from '@playwright/test';

import {
  createStorageEntries,
  type SavedStateOptions,
} from '../../dev/testing/storedSlices';

export { createProfile } from '../../dev/testing/profiles';

export interface OpenAppOptions extends SavedStateOptions {
  /** An ISO instant at which the browser's clock starts. The server keeps the real time. */
  time?: string;
  /** Storage entries outside the slices. */
  storage?: Record<string, string>;
}

/** Opens the preview, by default after onboarding. The saved state is written once, so it survives a reload. */
export async function openApp(
  page: Page,
  { time, storage = {}, ...savedState }: OpenAppOptions = {},
) {
  if (time) {
    await page.clock.install({ time: new Date(time) });
  }
  await page.addInitScript(
    entries => {
      if (!sessionStorage.getItem('isSeeded')) {
        sessionStorage.setItem('isSeeded', 'true');
        entries.forEach(([key, value]) =>
          localStorage.setItem(`storage/${key}`, value),
        );
      }
    },
    [...createStorageEntries(savedState), ...Object.entries(storage)],
  );
  await page.goto('/');
  await expect(page.getByRole('heading').first()).toBeVisible({
    timeout: 60_000,
  });
}

/** Clicks the visible control with this role and name. A string must match the whole name. */
export async function press(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  await page.getByRole(role, { name, exact: true }).last().click();
}

/** Finds text on the visible screen. Screens lower in a stack stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** Finds the element with this accessibility label on the visible screen. */
export function getVisibleLabel(page: Page, label: string | RegExp) {
  return page.getByLabel(label).filter({ visible: true });
}

export async function changeCity(page: Page, query: string) {
  await press(page, 'Today', 'tab');
  await press(page, /^Location: /);
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('button', { name: query }).first().click();
}

export async function finishOnboarding(page: Page, cityQuery: string) {
  await press(page, 'Begin');
  await page.getByRole('searchbox').fill(cityQuery);
  await page.getByRole('button', { name: cityQuery }).first().click();
  await press(page, 'Continue');
  await expect(
    getVisibleText(page, 'Which calendar does your family follow?'),
  ).toBeVisible();
  await press(page, 'Continue');
  await press(page, 'Skip');
}
