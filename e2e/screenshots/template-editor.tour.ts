import { failPrinter, pausePrinter } from './support/faults';
import { test } from './support/fixtures';
import { EditorPage } from '../support/EditorPage';

test('editor with a blank template', async ({ app, captureScreen }) => {
  const editor = new EditorPage(app);
  await app.openTab('Templates');
  await app.pressButton('New blank');
  await captureScreen('editor-details-empty', 'Description');
  await app.pressButton('Save');
  await captureScreen('editor-error', "This template isn't ready yet", { isToastIncluded: true });
  await editor.rename('Boiler service');
  await captureScreen('editor-fields-empty', 'Already have the questions?');

  await app.pressButton('Paste a list');
  await captureScreen('editor-paste', 'Next');
  await app.getInput('Questions').fill('# Checks\nCustomer name *\nVisit date\nIs the flue clear?');
  await app.pressButton('Next');
  await captureScreen('editor-paste-review', 'Check the list');
  await app.pressButton(/^Set one type for all/);
  await captureScreen('editor-paste-type-sheet', 'One type for all');
  await app.pressButton('Close');
  await app.pressButton(/^Add \d+ field/);

  await app.pressButton('Add field to Checks');
  await captureScreen('editor-field-type-sheet', 'Calculation');
  await app.pressButton('Close');
  for (const typeName of ['Number', 'Single choice', 'Calculation']) {
    await editor.startField('Checks', typeName, 'System pressure');
    await captureScreen(`editor-field-${typeName.toLowerCase().replace(' ', '-')}`, typeName);
    await app.pressButton('Close');
    await app.pressButton('Discard');
  }

  await editor.startSection('Parts');
  await app.pressButton(/^More options/);
  await captureScreen('editor-section-sheet', 'Repeating section');
  await app.pressButton('Close');
  await captureScreen('editor-discard-dialog', 'Discard what you entered?');
  await app.pressButton('Discard');
  await app.pressButton('Back');
  await captureScreen('editor-unsaved-dialog', 'Save your changes?');
});

test('editor with a copied template', async ({ app, page, captureScreen }) => {
  await new EditorPage(app).copyToEdit('Vehicle inspection');
  await captureScreen('editor-fields', 'Add section');
  await app.getText('Odometer *').click();
  await app.pressButton(/^More options/);
  await captureScreen('editor-field-more-options', 'Decimal places');
  await app.pressButton('Close');
  await app.pressButton('Odometer actions');
  await captureScreen('editor-field-menu', 'Move up');
  await app.pressButton('Close');
  await app.scrollTo(app.getControl('Safe to drive actions'));
  await app.chooseMenuItem('Delete', 'Safe to drive actions');
  await captureScreen('editor-rules-dialog', 'Delete anyway');
  await app.pressButton('Cancel');

  await app.openTab('Details');
  await captureScreen('editor-details', 'Description');
  await app.openTab('Header and footer');
  await captureScreen('editor-header-and-footer', 'Header');
  await captureScreen('editor-footer-items', 'Footer item 1');

  await app.pressButton('Preview');
  await captureScreen('editor-preview', 'Preview only');
  await failPrinter(page);
  await app.pressButton('Preview PDF');
  await captureScreen('editor-pdf-error', 'Try again');
  await pausePrinter(page);
  await app.pressButton('Try again');
  await captureScreen('editor-pdf-loading', 'Making the PDF…');
});
