import { expect, test } from './support/fixtures';
import { completeVehicleInspection } from './support/vehicleInspection';

test('an answer that still has the focus survives a reload', async ({ app, page }) => {
  await app.startForm('Vehicle inspection');

  await app.getInput('Vehicle ID').pressSequentially('abc');
  await app.waitForWrites();
  await page.reload();

  await expect(app.getInput('Vehicle ID')).toHaveValue('abc');
});

test('a full disk shows "Not enough space" and keeps the last saved state', async ({ app }) => {
  await app.startForm('Vehicle inspection');
  await app.getInput('Vehicle ID').fill('Van 12');
  await app.waitForWrites();
  await app.getDeviceControl('Disk full').check();

  await app.getInput('Vehicle ID').fill('Van 99');

  await expect(app.getText('Not enough space')).toBeVisible();
  await expect(app.getText('Saved')).toHaveCount(0);
  await app.pressButton('Back');
  await app.pressButton('Leave anyway');
  await expect(app.getText(/^Van 12 · /)).toBeVisible();
});

test("a repeat of yesterday's form is dated today, signed and finished in 10 taps", async ({
  app,
  page,
}) => {
  await completeVehicleInspection(app);
  await app.getDeviceControl('Clock offset in days').fill('1');
  await page.goto('/');
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    document.addEventListener('pointerdown', () => (counter.count += 1), true);
    return counter;
  });

  await app.startForm('Vehicle inspection');
  await app.pressButton('Same as last form');
  await expect(app.getText('From last form')).toBeVisible();
  await app.pressButton('Set Date and time to now');
  await app.pressButton('Finish');
  await app.pressButton('Driver’s signature Sign-off');
  await app.signField('Driver’s signature');
  await app.pressButton('Finish');

  await expect(app.getText('Vehicle inspection · No. 0002')).toBeVisible();
  await expect(app.getText('Complete')).toBeVisible();
  expect((await taps.jsonValue()).count).toBe(10);
});

test('"Same as last form" asks before it replaces an answer, and Undo restores it', async ({
  app,
}) => {
  await app.startForm('Vehicle inspection');
  await app.getInput('Vehicle ID').fill('Van 12');
  await app.pressButton('Photos: Scan');
  await expect(app.getControl('Photos: photo 1')).toBeVisible();
  await app.pressButton('Back');
  await app.startForm('Vehicle inspection');
  await app.getInput('Vehicle ID').fill('Van 7');

  await app.pressButton('Same as last form');
  await app.pressButton('Replace');
  await expect(app.getInput('Vehicle ID')).toHaveValue('Van 12');
  await expect(app.getControl('Photos: photo 1')).toBeVisible();

  await app.pressButton('Undo');
  await expect(app.getInput('Vehicle ID')).toHaveValue('Van 7');
  await expect(app.getControl('Photos: photo 1')).toHaveCount(0);
});

test('Return moves the focus to the next field', async ({ app }) => {
  await app.startForm('Work order');

  await app.getInput('Customer').press('Enter');

  await expect(app.getInput('Site address')).toBeFocused();
});

test('the missing list scrolls to a field at the end of a long section', async ({ app }) => {
  await app.startForm('Site safety inspection');
  await app.pressButton('Finish');

  await app.pressButton(/^Cables and panels are protected/);

  await expect(app.getOption('Cables and panels are protected', 'Pass')).toBeInViewport({
    ratio: 1,
  });
});

test('the missing list focuses the input that is chosen', async ({ app }) => {
  await app.startForm('Work order');
  await app.pressButton('Finish');

  await app.pressButton(/^Tax rate/);

  await expect(app.getInput('Tax rate')).toBeFocused();
});

test('a new row focuses its first empty input', async ({ app }) => {
  await app.startForm('Work order');
  await app.pressButton('Next');

  await app.pressButton('Add row');

  await expect(app.getInput('Item')).toBeFocused();
});
