import { type Page, test } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Language } from '../../libs/core/services';
import { getI18n } from '../../libs/localization';
import { openApp, type OpenAppOptions } from './app';

const ANIMATION_TIMEOUT_MS = 1100;

const HIDE_FAST_REFRESH_INDICATOR =
  '.__expo_fast_refresh { display: none !important; }';

const VARIANTS = {
  light: {
    viewport: { width: 390, height: 844 },
    settings: { language: 'en', themePreference: 'light' },
  },
  dark: {
    viewport: { width: 390, height: 844 },
    settings: { language: 'en', themePreference: 'dark' },
  },
  hindi: {
    viewport: { width: 390, height: 844 },
    settings: { language: 'hi', themePreference: 'light' },
  },
  narrow: {
    viewport: { width: 320, height: 640 },
    settings: { language: 'hi', themePreference: 'light' },
  },
  'large-text': {
    viewport: { width: 430, height: 932 },
    settings: { language: 'en', themePreference: 'light', textScale: 2 },
  },
} as const;

interface Scenario {
  page: Page;
  language: Language;
  /** Translates as the app does in this variant, for finding controls by name. */
  t: TFunction;
  /** Opens the app in this variant. */
  open(options?: OpenAppOptions): Promise<void>;
  /** Saves screenshots/<name>.<variant>.png. */
  capture(name: string): Promise<void>;
  /** Scrolls the screen's content down by `distance` dp. */
  scroll(distance: number): Promise<void>;
}

/** Runs `scenario` once in each variant. Select one with `--grep`, such as `--grep "today @dark"`. */
export function captureVariants(
  title: string,
  scenario: (context: Scenario) => Promise<void>,
) {
  for (const [variant, { viewport, settings }] of Object.entries(VARIANTS)) {
    test(`${title} @${variant}`, async ({ page }) => {
      await page.setViewportSize(viewport);
      await scenario({
        page,
        language: settings.language,
        t: getI18n(settings.language).t,
        open: (options = {}) =>
          openApp(page, {
            ...options,
            settings: { ...settings, ...options.settings },
          }),
        async capture(name) {
          await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
          await page.screenshot({
            path: `screenshots/${name}.${variant}.png`,
            style: HIDE_FAST_REFRESH_INDICATOR,
          });
        },
        async scroll(distance) {
          await page.mouse.move(viewport.width / 2, viewport.height / 2);
          await page.mouse.wheel(0, distance);
        },
      });
    });
  }
}
