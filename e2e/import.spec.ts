import { expect, test } from './support/fixtures';
import { pickImportFile } from './support/importFile';
import { captureSharedFile, startTrial } from './support/sharing';
import { completeVehicleInspection } from './support/vehicleInspection';

test('a shared form with a changed extension is imported as a copy', async ({ app }) => {
  await startTrial(app);
  await completeVehicleInspection(app);
  const { bytes } = await captureSharedFile(app, () => app.chooseMenuItem('Share form'));

  await app.pressButton('Back');
  await pickImportFile(app, { name: 'DOC-0001.bin', bytes });
  await expect(app.getText('You already have this form')).toBeVisible();
  await app.pressButton('Import');

  await expect(app.getText(/^Vehicle inspection .*Imported$/)).toBeVisible();
  await expect(app.getText(/^Van 12 .* \(copy\)$/)).toBeVisible();
  await expect(app.getText('Complete')).toBeVisible();
});

test('a file of an unknown version is refused, and nothing is imported', async ({ app }) => {
  const bytes = Buffer.from(JSON.stringify({ schemaVersion: 2, kind: 'template' }));

  await pickImportFile(app, { name: 'Future.fqtemplate', bytes });

  await expect(app.getText("This file can't be opened by this version")).toBeVisible();
  await app.pressButton('Close');
  await expect(app.getText('Copy a ready-made template or start blank.')).toBeVisible();
});
