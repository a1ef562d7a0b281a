import { expect, test } from './support/fixtures';
import { captureSharedFile, startTrial } from './support/sharing';
import { readPdfPages } from '../dev/node/pdfText';

test.beforeEach(async ({ app }) => {
  for (const vehicleId of ['Van 7', 'Van 12']) {
    await app.startForm('Vehicle inspection');
    await app.getInput('Vehicle ID').fill(vehicleId);
    await app.pressButton('Back');
  }
});

test('a swipe to the left deletes a form after confirmation', async ({ app, page }) => {
  await expect(app.getControl('All 2', 'radio')).toBeVisible();
  await app.getControl(/^Van 12/).hover();
  const { x, y, width } = await app.getControl(/^Van 12/).boundingBox();
  await page.mouse.move(x + width - 20, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 30, { steps: 10 });
  await page.mouse.up();

  await app.pressButton('Delete');

  await expect(app.getText(/^Van \d+ · /)).toHaveText([/^Van 7/]);
});

test.describe('with both forms selected', () => {
  test.beforeEach(async ({ app }) => {
    await startTrial(app);
    await app.getControl(/^Van 12/).click({ delay: 700 });
    await app.getControl(/^Van 7/, 'checkbox').click();
  });

  test('the combined PDF has the oldest form first', async ({ app }) => {
    const { bytes } = await captureSharedFile(app, () => app.pressButton('Share as one PDF'));

    expect((await readPdfPages(bytes)).map(({ text }) => text).join(' ')).toMatch(/Van 7.*Van 12/);
  });

  test('the CSV has the oldest form first', async ({ app }) => {
    const { bytes } = await captureSharedFile(app, () => app.pressButton('Share as CSV'));

    expect(Buffer.from(bytes).toString()).toMatch(/\r\n"Van 7.*\r\n"Van 12/);
  });
});
