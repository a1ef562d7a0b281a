import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testMatch: '*.tour.ts',
  outputDir: 'output/playwright-screenshots',
  timeout: 600_000,
});
