import { expect, test } from '../support/fixtures';

test('a fresh install works offline, with no forms and with locked ready-made templates', async ({
  app,
  page,
}) => {
  await app.getDeviceControl('Offline').check();
  await page.reload();
  await expect(app.getText('No forms yet')).toBeVisible();
  await expect(app.getText(/sign in|log in|account/i)).toHaveCount(0);

  await app.openTab('Templates');

  await expect(app.getControl('Ready-made', 'heading')).toBeVisible();
  await expect(app.getText('Vehicle inspection')).toBeVisible();
  await expect(app.getControl('Read-only', 'img').first()).toBeVisible();
});
