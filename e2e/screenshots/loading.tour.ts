import { failDatabase, pauseDatabase, relaunchWithFailingDatabase } from './support/faults';
import { test } from './support/fixtures';

// Every tab and every pushed screen shares these states, through QueryFallback.
test('loading and failed reads', async ({ app, page, captureScreen }) => {
  const resumeDatabase = await pauseDatabase(page);
  await app.pressButton('Choose a template');
  await captureScreen('loading-screen', 'Loading…');
  await app.pressButton('Back');
  await app.openTab('Templates');
  await captureScreen('loading-tab', 'Loading…');
  await app.openTab('Settings');
  await captureScreen('loading-settings', 'Checking…');
  await resumeDatabase();

  await failDatabase(page);
  await app.openTab('Forms');
  await captureScreen('error-tab', 'Try again');
  await app.openTab('Settings');
  await captureScreen('error-settings', 'Status unavailable');
  await app.pressButton(/^Back up and restore/);
  await captureScreen('error-screen', 'Try again');

  await relaunchWithFailingDatabase(page);
  await captureScreen('error-startup', 'Try again');
});
