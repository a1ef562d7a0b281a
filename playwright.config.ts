import { defineConfig } from '@playwright/test';

import { getChromiumPath } from './dev/node/chromium';

// With DEV_SERVER_PORT, the tests use a dev server that is already running on that port.
const existingPort = process.env.DEV_SERVER_PORT;
const port = existingPort ?? '8099';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: 'output/playwright',
  globalSetup: './e2e/support/buildBundles.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 1000, height: 880 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: getChromiumPath() },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: `${baseURL}/status`,
    reuseExistingServer: existingPort !== undefined,
    timeout: 180_000,
  },
});
