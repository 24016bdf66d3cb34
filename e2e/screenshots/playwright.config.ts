import { defineConfig } from '@playwright/test';
import config from '../playwright.config';
import { chromiumOptions } from '../support/chromium';

export default defineConfig({
  globalSetup: '../support/globalSetup.ts',
  outputDir: '../../test-results',
  testMatch: 'readme.ts',
  timeout: 300_000,
  expect: config.expect,
  use: {
    ...config.use,
    build: 'dev',
    // With no camera, the dev build draws one.
    launchOptions: chromiumOptions(['--use-fake-device-for-media-stream=device-count=0']),
    deviceScaleFactor: 2,
  },
});
