import { defineConfig } from '@playwright/test';

import { findChromium } from './test/e2e/support/chromium';

export default defineConfig({
  globalSetup: './test/e2e/support/globalSetup.ts',
  outputDir: 'build/playwright',
  // All tests share one server and change its weather.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    // Workers load this file again after the global set-up, which sets the variable.
    baseURL: process.env.E2E_PREVIEW_URL,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-CA',
    timezoneId: 'America/Toronto',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.ts',
      testIgnore: '**/support/**',
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
