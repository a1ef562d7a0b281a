import { pauseDatabase } from './support/faults';
import { test } from './support/fixtures';

test('Paywall', async ({ app, page, captureScreen }) => {
  const openPaywall = () => app.chooseMenuItem('Share template', 'Work order actions');
  await app.openTab('Templates');
  await app.getDeviceControl('Offline').check();
  await openPaywall();
  await captureScreen('paywall-offline', "You're offline");
  await app.getDeviceControl('Offline').uncheck();
  await app.pressButton('Try again');
  await captureScreen('paywall-offer', '7-day free trial');

  await app.pressButton('Restore purchases');
  await captureScreen('paywall-nothing-to-restore', 'Nothing to restore');
  await app.getDeviceControl('Purchase outcome').selectOption('failed');
  await app.pressButton('Subscribe');
  await captureScreen('paywall-error', 'Try again');

  await app.getDeviceControl('Purchase outcome').selectOption('pending');
  const resumeDatabase = await pauseDatabase(page);
  await app.pressButton('Subscribe');
  await captureScreen('paywall-busy', 'Subscribe');
  await resumeDatabase();
  await captureScreen('paywall-pending', 'Awaiting approval');
});
