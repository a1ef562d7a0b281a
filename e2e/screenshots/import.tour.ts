import { pauseDatabase } from './support/faults';
import { test } from './support/fixtures';
import { createSampleFile } from './support/sampleFiles';
import { pickImportFile } from '../support/importFile';
import { captureSharedFile, startTrial } from '../support/sharing';

test('Import', async ({ app, page, captureScreen }) => {
  await pickImportFile(app, { name: 'Notes.txt', bytes: Buffer.from('not a form') });
  await captureScreen('import-error', 'Close');
  await app.pressButton('Close');

  await startTrial(app);
  const { fileName, bytes } = await captureSharedFile(app, () =>
    app.chooseMenuItem('Share template', 'Work order actions')
  );
  await pickImportFile(app, { name: fileName, bytes });
  await captureScreen('import-template', 'Template');
  await app.pressButton('Cancel');

  const resumeDatabase = await pauseDatabase(page);
  await pickImportFile(app, await createSampleFile('Temperature log'));
  await captureScreen('import-loading', 'Reading the file…');
  await resumeDatabase();
  await captureScreen('import-form', 'Form');
  await pauseDatabase(page);
  await app.pressButton('Import');
  await captureScreen('import-busy', 'Form');
});
