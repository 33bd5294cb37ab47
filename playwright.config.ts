import {defineConfig} from '@playwright/test';
import {findChromium} from './scripts/support/chromium.mjs';

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: {timeout: 15_000},
  forbidOnly: !!process.env.CI,
  // A test that needs its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    viewport: {width: 360, height: 740},
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    // Installing it copies 10 MB for each diver; the tests that need it allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
});
