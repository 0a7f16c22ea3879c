import { defineConfig } from '@playwright/test';

import { PHONE } from './test/support/app';
import { chromiumOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE,
    baseURL: process.env.APP_URL,
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
