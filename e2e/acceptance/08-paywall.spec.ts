import { expect, test } from '../support/fixtures';
import { completeVehicleInspection } from '../support/vehicleInspection';

test('Share PDF opens the Paywall on a fresh install, and cancelling shares nothing', async ({
  app,
  page,
}) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await app.getDeviceControl('Purchase outcome').selectOption('cancelled');
  await completeVehicleInspection(app);

  await app.pressButton('Share PDF');
  await expect(app.getText('7-day free trial')).toBeVisible();
  await app.pressButton('Subscribe');
  await app.pressButton('Close');

  // The button stays disabled until the share action has ended.
  await expect(app.getControl('Share PDF')).toBeEnabled();
  await expect(app.getText('No PDF yet')).toBeVisible();
  expect(downloads).toEqual([]);
});
