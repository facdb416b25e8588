import { defineConfig } from '@playwright/test';

import { readDevelopmentSettings } from './scripts/dev/developmentSettings';
import { CHROMIUM_ARGUMENTS, findChromium } from './scripts/dev/findChromium';

const { previewUrl } = readDevelopmentSettings(process.env);
const isCi = Boolean(process.env.CI);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: isCi,
  retries: isCi ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: CHROMIUM_ARGUMENTS,
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e', testMatch: '**/e2e/*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.spec.ts' },
  ],
  webServer: {
    command: 'npm run dev',
    // Waiting for the bundle keeps the cold build out of the first test's timeout.
    url: `${previewUrl}/dev/index.bundle?platform=web&dev=true`,
    timeout: 600_000,
    reuseExistingServer: !isCi,
    // The default, SIGKILL, would leave the launcher's child processes running.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    env: {
      DATABASE_URL:
        process.env.DATABASE_URL ?? 'postgres://localhost:5432/udaya_e2e',
      LOG_LEVEL: 'warn',
      RATE_LIMIT_PER_MINUTE: '100000',
      NEW_INSTALL_LIMIT_PER_HOUR: '100000',
    },
  },
});
