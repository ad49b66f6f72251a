import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/support/template-database.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumOptions(),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Chicago',
    screenshot: 'only-on-failure',
  },
});
