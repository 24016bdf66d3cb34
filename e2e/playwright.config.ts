import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './support/chromium';
import { PORTRAIT_FEED, feedArguments } from './support/feeds';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'app', testIgnore: 'samples/**' },
    { name: 'samples', testDir: 'samples' },
  ],
  use: {
    launchOptions: chromiumOptions(feedArguments(PORTRAIT_FEED)),
    permissions: ['camera', 'microphone'],
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Denver',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
