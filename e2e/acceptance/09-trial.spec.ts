import { readPdfPages } from '../../dev/node/pdfText';
import { expect, test } from '../support/fixtures';
import { captureSharedFile } from '../support/sharing';
import { completeVehicleInspection } from '../support/vehicleInspection';

test('starting the trial resumes Share PDF, and Settings shows "7 days left"', async ({ app }) => {
  await completeVehicleInspection(app);
  await app.pressButton('Share PDF');

  const { fileName, bytes } = await captureSharedFile(app, () => app.pressButton('Subscribe'));

  expect(fileName).toMatch(/Van 12.*\.pdf$/);
  expect((await readPdfPages(bytes))[0].text).toContain('Van 12');
  await app.pressButton('Back');
  await app.openTab('Settings');
  await expect(app.getText(/^7 days left/)).toBeVisible();
});
