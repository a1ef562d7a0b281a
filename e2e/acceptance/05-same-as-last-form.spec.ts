import { expect, test } from '../support/fixtures';
import { completeVehicleInspection } from '../support/vehicleInspection';

test('"Same as last form" copies every answer except the signature', async ({ app }) => {
  await completeVehicleInspection(app);
  await app.pressButton('Back');
  await app.startForm('Vehicle inspection');

  await app.pressButton('Same as last form');

  await expect(app.getInput('Vehicle ID')).toHaveValue('Van 12');
  await expect(app.getInput('Odometer')).toHaveValue('84210');
  await expect(app.getOption('Trip', 'Before trip')).toBeChecked();
  await app.pressButton('Finish');
  await expect(app.getText('1 required item is missing')).toBeVisible();
  await expect(app.getControl('Driver’s signature Sign-off')).toBeVisible();
});
