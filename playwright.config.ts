import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE, TABLET } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  // A test that needs its second try is listed as flaky in the report: mend it.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', use: { viewport: PHONE } },
    { name: 'tablet', use: { viewport: TABLET }, grep: /acceptance \d+:/ },
  ],
});
