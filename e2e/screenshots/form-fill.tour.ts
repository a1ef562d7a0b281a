import { test } from './support/fixtures';
import { completeVehicleInspection } from '../support/vehicleInspection';

test('Form fill', async ({ app, captureScreen }) => {
  await app.startForm('Vehicle inspection');
  await captureScreen('fill-new', 'Vehicle');
  await app.getInput('Vehicle ID').fill('Van 12');
  await app.getOption('Trip', 'Before trip').click();
  await app.pressButton(/^Date and time: /);
  await captureScreen('fill-date-sheet', 'Done');
  await app.pressButton('Done');
  await app.pressButton(/^Section 1 of/);
  await captureScreen('fill-sections-sheet', 'Sections');

  await app.pressButton(/^Walk-around/);
  await app.getOption('Windshield and wipers', 'Fail').click();
  await app.getInput('Windshield and wipers: note').fill('Left wiper blade is split.');
  await app.takePhotos('Windshield and wipers');
  await captureScreen('fill-failed-check', 'Windshield and wipers *');
  await app.pressButton('Pass the rest');
  await captureScreen('fill-undo-toast', 'Undo', { isToastIncluded: true });

  await app.pressButton('Finish');
  await captureScreen('fill-missing-sheet', 'Keep as draft');
  await app.pressButton(/^Odometer/);
  await captureScreen('fill-missing-field', 'Required');
  await app.pressButton('More actions');
  await captureScreen('fill-menu', 'Rename');
  await app.pressButton('Rename');
  await captureScreen('fill-rename-sheet', 'Rename form');
  await app.pressButton('Close');

  await app.getDeviceControl('Disk full').check();
  await app.getInput('Odometer').fill('84.2.1');
  await captureScreen('fill-save-error', 'Not enough space');
  await app.pressButton('Back');
  await captureScreen('fill-unsaved-dialog', 'Leave anyway');
});

test('Form fill after an earlier form', async ({ app, captureScreen }) => {
  await completeVehicleInspection(app);
  await app.pressButton('Back');
  await app.pressButton(/^Van 12/);
  await captureScreen('fill-complete', 'Details');
  await app.pressButton('Back');

  await app.startForm('Vehicle inspection');
  await app.getInput('Vehicle ID').fill('Van');
  await captureScreen('fill-recent-answers', 'Van 12');
  await app.pressButton('Same as last form');
  await captureScreen('fill-replace-dialog', 'Keep mine');
});

test('Form fill with rows and totals', async ({ app, captureScreen }) => {
  await app.startForm('Work order');
  await app.pressButton('Next');
  await app.getInput('Item').fill('Circulation pump');
  await app.getInput('Unit price').fill('164');
  await app.pressButton('Add row');
  await captureScreen('fill-rows', 'Row 2');
  await app.pressButton('Row 2 actions');
  await captureScreen('fill-row-menu', 'Move up');
  await app.pressButton('Close');
  await app.pressButton('Row 2');
  await captureScreen('fill-rows-collapsed', /missing$/);
  await app.pressButton('Next');
  await captureScreen('fill-totals', 'Subtotal');
});
