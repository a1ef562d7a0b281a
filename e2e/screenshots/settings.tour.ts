import { test } from './support/fixtures';
import { pickImportFile } from '../support/importFile';
import { startTrial } from '../support/sharing';

test('Settings, Help and the error log', async ({ app, captureScreen }) => {
  await app.openTab('Settings');
  await captureScreen('settings-free', 'Free plan');
  await startTrial(app);
  await captureScreen('settings-trial', 'Free trial');

  await app.pressButton('Help');
  await app.pressButton('How do I save a form?');
  await captureScreen('help-full', 'How do I save a form?');
  await app.getInput('Search help').fill('crane');
  await captureScreen('help-no-match', 'No matching questions');
  await app.pressButton('Back');
  await app.pressButton('Privacy policy');
  await captureScreen('legal-privacy', 'In short');
  await app.pressButton('Back');
  await app.pressButton('Terms of use');
  await captureScreen('legal-terms', 'In short');
  await app.pressButton('Back');

  await captureScreen('settings-end', 'Version');
  await app.pressButton('Error log');
  await captureScreen('error-log-empty', 'No errors recorded');
  await app.pressButton('Back');
  await pickImportFile(app, { name: 'Notes.txt', bytes: Buffer.from('not a form') });
  await app.pressButton('Close');
  await app.openTab('Settings');
  await app.pressButton('Error log');
  await captureScreen('error-log-full', 'Send log');
});
