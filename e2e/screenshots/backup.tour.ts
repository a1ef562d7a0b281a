import { pauseDatabase } from './support/faults';
import { expect, test } from './support/fixtures';
import { importSampleForms } from './support/sampleFiles';

/** Deletes one form from each backup in the simulated backup directory. */
async function deleteBackedUpForm() {
  const cache = await caches.open('external');
  for (const request of await cache.keys()) {
    if (request.url.includes('kitchen')) await cache.delete(request);
  }
}

test('Back up and restore', async ({ app, page, captureScreen }) => {
  async function openBackupScreen() {
    await app.openTab('Settings');
    await app.pressButton(/^Back up and restore/);
  }
  await openBackupScreen();
  await captureScreen('backup-empty', 'Nothing to back up yet');
  await app.pressButton('Back');
  await importSampleForms(app, ['Timesheet', 'Temperature log']);
  await openBackupScreen();
  await captureScreen('backup-full', '2 forms');

  const resumeDatabase = await pauseDatabase(page);
  await app.pressButton('Back up now');
  await captureScreen('backup-progress-dialog', 'Backing up');
  await resumeDatabase();
  await captureScreen('backup-saved', 'Backup saved', { isToastIncluded: true });
  await app.pressButton(/^Restore from a backup/);
  await captureScreen('restore-preview', "What's missing is added");
  const resumeRestore = await pauseDatabase(page);
  await app.pressButton('Restore');
  await app.pressButton('Cancel');
  await resumeRestore();
  await captureScreen('restore-stopped', 'Restore stopped');
  await app.pressButton('Done');

  await app.pressButton(/^Restore from a backup/);
  await app.pressButton('Restore');
  await captureScreen('restore-complete', 'Restore complete');
  await app.pressButton('Done');

  await app.getDeviceControl('Clock offset in days').fill('1');
  await app.pressButton('Back up now');
  await expect(app.getText('Backup saved')).toBeVisible();
  await page.evaluate(deleteBackedUpForm);
  await app.pressButton(/^Restore from a backup/);
  await captureScreen('restore-list', 'Choose a backup');
  await app
    .getControl(/\d{4}, \d\d:\d\d$/)
    .first()
    .click();
  await captureScreen('restore-incomplete', 'This backup is incomplete');
  await app.pressButton('Restore');
  await captureScreen('restore-error', 'Not restored');
});
