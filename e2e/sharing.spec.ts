import { expect, test } from './support/fixtures';
import { captureSharedFile, startTrial } from './support/sharing';
import { completeVehicleInspection } from './support/vehicleInspection';

test('after an offline relaunch, Share form works until 7 days past expiry', async ({
  app,
  page,
}) => {
  await startTrial(app);
  await completeVehicleInspection(app);
  await app.getDeviceControl('Offline').check();
  await app.getDeviceControl('Clock offset in days').fill('13');
  await page.reload();

  const { fileName } = await captureSharedFile(app, () => app.chooseMenuItem('Share form'));
  expect(fileName).toMatch(/Van 12.*\.fqform$/);

  await app.getDeviceControl('Clock offset in days').fill('15');
  await app.chooseMenuItem('Share form');
  await expect(app.getText("You're offline")).toBeVisible();
});

test('Help finds an answer by a word in its text', async ({ app }) => {
  await app.openTab('Settings');
  await app.pressButton('Help');

  await app.getInput('Search help').fill('ANDROID backup');
  await app.pressButton("Isn't my phone's own backup enough?");

  await expect(app.getText(/25 MB/)).toBeVisible();
  await expect(app.getText('How do I save a form?')).toBeHidden();
});
