import { chromium, type FullConfig } from '@playwright/test';

const BUNDLE_TIMEOUT_MS = 600_000;

/** Loads the app once, so that no test's timeout includes Metro's first build. */
export default async function buildBundles(config: FullConfig) {
  const { baseURL, launchOptions } = config.projects[0].use;
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage();
    await page.goto(baseURL, { timeout: BUNDLE_TIMEOUT_MS });
    await page.getByText('No forms yet').waitFor({ timeout: 90_000 });
  } finally {
    await browser.close();
  }
}
