import { readPdfPages } from '../../dev/node/pdfText';
import { expect, test } from '../support/fixtures';
import { captureSharedFile, startTrial } from '../support/sharing';
import { completeVehicleInspection } from '../support/vehicleInspection';

test('an edit shows the Regenerate banner, and sharing produces a new PDF', async ({ app }) => {
  await startTrial(app);
  await completeVehicleInspection(app);
  await app.pressButton('Make PDF');
  expect((await app.readPreviewedPdf())[0]).toContain('84,210');
  await app.pressButton('Back');

  await app.pressButton('Edit');
  await app.getInput('Odometer').fill('90500');
  await app.pressButton('Finish');
  await expect(app.getControl('Regenerate')).toBeVisible();
  const { bytes } = await captureSharedFile(app, () => app.pressButton('Share PDF'));

  expect((await readPdfPages(bytes))[0].text).toContain('90,500');
  await expect(app.getControl('Regenerate')).toBeHidden();
});
