import { pausePrinter } from './support/faults';
import { test } from './support/fixtures';
import { importSampleForms } from './support/sampleFiles';
import { startTrial } from '../support/sharing';

test('Forms tab', async ({ app, page, captureScreen }) => {
  await captureScreen('forms-empty', 'No forms yet');
  await app.pressButton('Choose a template');
  await captureScreen('forms-template-picker', 'Ready-made');
  await app.pressButton('Back');

  await importSampleForms(app, [
    'Delivery note',
    'Temperature log',
    'Property condition',
    'Work order',
  ]);
  await app.startForm('Vehicle inspection');
  await app.getInput('Vehicle ID').fill('Van 12');
  await app.pressButton('Back');
  await captureScreen('forms-full', /^Van 12/);

  await app.getInput('Search forms').fill('crane');
  await captureScreen('forms-no-match', 'No matching forms');
  await app.pressButton('Show all forms');

  await app.pressButton('Select forms');
  await captureScreen('forms-selection-empty', '0 selected');
  await app.getControl(/^Van 12/, 'checkbox').click();
  await app.getControl(/Work order/, 'checkbox').click();
  await captureScreen('forms-selection', '2 selected');
  await app.pressButton('Delete selected');
  await captureScreen('forms-delete-dialog', 'Delete 2 forms?');
  await app.pressButton('Cancel');

  await startTrial(app);
  const resumePrinter = await pausePrinter(page);
  await app.pressButton('Share as one PDF');
  await captureScreen('forms-progress-dialog', '0 of 2');
  await app.pressButton('Cancel');
  resumePrinter();
  await app.pressButton('Delete selected');
  await app.pressButton('Delete');
  await captureScreen('forms-deleted-toast', '2 forms deleted', { isToastIncluded: true });
});
