import { failPrinter, pausePrinter } from './support/faults';
import { test } from './support/fixtures';
import { createFormFile, createSampleFile } from './support/sampleFiles';
import { buildForm, buildTemplate } from '../../__tests__/support/builders';
import { importFile } from '../support/importFile';

test('Form detail and PDF preview', async ({ app, page, captureScreen }) => {
  await importFile(app, await createSampleFile('Vehicle inspection'));
  const resumePrinter = await pausePrinter(page);
  await app.pressButton('Make PDF');
  await captureScreen('detail-busy', 'No PDF yet');
  resumePrinter();
  await app.readPreviewedPdf();
  await captureScreen('pdf-full', /^Page 1 of/);
  await app.pressButton('Back');
  await captureScreen('detail-complete', /^PDF · /);
  await app.pressButton('More actions');
  await captureScreen('detail-menu', 'Duplicate');
  await app.pressButton('Delete');
  await captureScreen('detail-delete-dialog', 'Cancel');
  await app.pressButton('Cancel');

  await app.pressButton('Edit');
  await app.getInput('Odometer').fill('');
  await app.chooseMenuItem('Details');
  await captureScreen('detail-draft', 'The PDF is out of date');
  await app.pressButton('Open PDF');
  await captureScreen('pdf-stale', /^Page 1 of/);

  await failPrinter(page);
  await app.getControl('Regenerate').first().click();
  await captureScreen('pdf-error', 'Try again');
  await pausePrinter(page);
  await app.pressButton('Try again');
  await captureScreen('pdf-busy', 'Making a new PDF…');
});

test('a PDF that the viewer cannot draw', async ({ app, page, captureScreen }) => {
  await importFile(app, await createSampleFile('Timesheet'));
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.getContext = () => {
      throw new Error('simulated canvas failure');
    };
  });
  await app.pressButton('Make PDF');
  await captureScreen('pdf-viewer-error', 'Reload preview');
});

test('a form without fields', async ({ app, captureScreen }) => {
  await importFile(app, await createFormFile(buildForm(buildTemplate({ fields: [] }))));
  await captureScreen('detail-empty', 'No PDF yet');
  await app.pressButton('Edit');
  await captureScreen('fill-empty', 'Nothing to fill in');
});
