import { expect, test } from '../support/fixtures';

test('a denied camera shows an explanation with a Settings link, and other fields work', async ({
  app,
}) => {
  await app.getDeviceControl('Camera denied').check();
  await app.startForm('Vehicle inspection');

  await app.pressButton('Photos: Camera');

  await expect(app.getText('Camera access is off')).toBeVisible();
  await expect(app.getControl('Open Settings')).toBeVisible();
  await app.getInput('Vehicle ID').fill('Van 12');
  await expect(app.getControl(/^Van 12 · /, 'heading')).toBeVisible();
});
