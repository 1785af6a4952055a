import { defineConfig } from '@playwright/test';

import { PHONE_CONTEXT } from './e2e/support/app-driver';
import { getChromiumLaunchOptions } from './scripts/browser/chromium';

const PORT = 8091;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // Snackbars and "Keep talking" expire after seconds, which a stalled machine can miss. A retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  // The first page load waits for Metro, and recognition of an image takes seconds.
  timeout: 240_000,
  expect: { timeout: 60_000 },
  use: {
    ...PHONE_CONTEXT,
    baseURL: `http://localhost:${PORT}`,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: { command: `npm run dev -- --port ${PORT}`, port: PORT, env: { CI: 'true' }, timeout: 120_000 },
});
