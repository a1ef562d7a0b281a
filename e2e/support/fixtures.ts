import { expect, test as baseTest } from '@playwright/test';

import { AppPage } from './AppPage';

/** `app` is a fresh install. A test fails on an uncaught error or a request to another host. */
export const test = baseTest.extend<{ app: AppPage }>({
  app: async ({ page }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`uncaught error: ${error.stack}`));
    page.on(
      'console',
      (message) => message.type() === 'error' && problems.push(`console.error: ${message.text()}`)
    );
    page.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== 'localhost') {
        problems.push(`request to ${hostname}`);
      }
    });
    const app = new AppPage(page);
    await page.goto('/');
    await expect(app.getText('No forms yet')).toBeVisible({ timeout: 60_000 });

    await provide(app);

    expect(problems).toEqual([]);
  },
});

export { expect };
