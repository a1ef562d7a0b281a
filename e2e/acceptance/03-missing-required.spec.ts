import { expect, test } from '../support/fixtures';
import { fillVehicleInspection } from '../support/vehicleInspection';

test('Finish lists 2 missing items, jumps to one, and keeps the form a Draft', async ({ app }) => {
  await app.startForm('Vehicle inspection');
  await fillVehicleInspection(app);

  await app.pressButton('Finish');
  await expect(app.getText('2 required items are missing')).toBeVisible();
  await expect(app.getControl('Driver’s signature Sign-off')).toBeVisible();

  await app.pressButton('Odometer Vehicle');
  await expect(app.getInput('Odometer')).toBeInViewport();
  await expect(app.getText('Required')).toBeVisible();

  await app.pressButton('Finish');
  await app.pressButton('Keep as draft');
  await expect(app.getControl(/^Van 12 .* Draft 2 missing/)).toBeVisible();
});
