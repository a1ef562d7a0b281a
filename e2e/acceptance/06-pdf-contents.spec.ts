import { expect, test } from '../support/fixtures';
import { completeVehicleInspection } from '../support/vehicleInspection';

test('a 3-page PDF has the footers 1/3 to 3/3 and the header on page 1 only', async ({ app }) => {
  const remarks = Array.from({ length: 70 }, (_, index) => `Remark ${index + 1}`).join('\n');
  await completeVehicleInspection(app, { remarks });

  await app.pressButton('Make PDF');

  const pageTexts = await app.readPreviewedPdf();
  expect(pageTexts.map((text) => text.match(/\d\/\d/g))).toEqual([['1/3'], ['2/3'], ['3/3']]);
  expect(pageTexts.map((text) => text.includes('Driver’s walk-around report'))).toEqual([
    true,
    false,
    false,
  ]);
});
