import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { completeVehicleInspection } from './support/vehicleInspection';

/** Deletes the database, flags and files of the app and relaunches it. The backup directory remains. */
async function reinstallApp(page: Page) {
  const { origin } = new URL(page.url());
  await page.evaluate(() => caches.delete('documents'));
  // Metro's status page has the app's origin, and leaving the app closes its database.
  await page.goto('/status');
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'file_systems,local_storage',
  });
  await page.goto('/');
}

function readStoredFiles(page: Page) {
  return page.evaluate(async () => {
    const responses = await (await caches.open('documents')).matchAll();
    return Promise.all(
      responses.map(async (response) => new Uint8Array(await response.arrayBuffer()))
    );
  });
}

test('a backup restores a form and its signature after the app is reinstalled', async ({ app }) => {
  await completeVehicleInspection(app);
  const [signature] = await readStoredFiles(app.page);
  await app.pressButton('Back');
  await app.openTab('Settings');
  await app.pressButton(/^Back up and restore/);
  await app.pressButton('Back up now');
  await expect(app.getText('Backup saved')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getText(/^Last backup \d+ \w+ \d{4}$/)).toBeVisible();
  await reinstallApp(app.page);
  await expect(app.getText('No forms yet')).toBeVisible({ timeout: 60_000 });

  await app.openTab('Settings');
  await app.pressButton(/^Back up and restore/);
  await app.pressButton(/^Restore from a backup/);
  await app.pressButton('Restore');
  await app.pressButton('Done');

  await app.pressButton('Back');
  await app.openTab('Forms');
  await expect(app.getControl(/^Van 12 .* Complete/)).toBeVisible();
  expect(await readStoredFiles(app.page)).toEqual([signature]);
});
