import { expect, test } from '../support/fixtures';
import { completeVehicleInspection } from '../support/vehicleInspection';

test('Finish with every required field answered makes the form Complete', async ({ app }) => {
  await completeVehicleInspection(app);

  await app.pressButton('Back');

  await expect(app.getControl(/^Van 12 .* Complete/)).toBeVisible();
  await expect(app.getText(/missing/)).toHaveCount(0);
});
