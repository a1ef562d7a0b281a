import { EditorPage } from './support/EditorPage';
import { expect, test } from './support/fixtures';
import { waitForStableLayout } from './support/screenChecks';

let editor: EditorPage;

test.beforeEach(async ({ app }) => {
  editor = new EditorPage(app);
  await editor.startBlank('Site check');
});

test('a drag moves a field between sections, and a section with its fields', async () => {
  await editor.addList(['# Yard', 'Gate', 'Fence', '# Office', 'Alarm']);

  await editor.dragRow('Gate', 'Alarm');
  await expect
    .poll(() => editor.listRowNames())
    .toEqual(['Yard', 'Fence', 'Office', 'Alarm', 'Gate']);

  await editor.dragRow('Office', 'Yard');
  await expect
    .poll(() => editor.listRowNames())
    .toEqual(['Office', 'Alarm', 'Gate', 'Yard', 'Fence']);
});

test('the first drag in a scrolled list ends on the row under the pointer', async ({ app }) => {
  await editor.addList(Array.from({ length: 30 }, (_, index) => `Check ${index + 1}`));
  await app.getText('Check 14').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await waitForStableLayout(app.page);

  await editor.dragRow('Check 13', 'Check 14');

  await expect
    .poll(async () => (await editor.listRowNames()).join())
    .toContain('Check 12,Check 14,Check 13,Check 15');
});

test('leaving with unsaved changes asks, and keeps them only on Save', async ({ app }) => {
  await editor.addList(['Gate']);
  await app.pressButton('Back');
  await expect(app.getText('Save your changes?')).toBeVisible();
  await editor.save();

  await app.getText('Site check').click();
  await editor.rename('Discarded name');
  await app.pressButton('Back');
  await app.pressButton('Discard');

  await expect(app.getControl('Site check actions')).toBeVisible();
});

test('a pasted list of 60 lines becomes a form with 60 required checks', async ({ app }) => {
  await editor.pasteList(
    Array.from({ length: 60 }, (_, index) => `${index + 1}. Check ${index + 1} *`)
  );
  await app.pressButton(/^Set one type for all/);
  await app.pressButton('Pass / Fail');
  await app.pressButton('Add 60 fields');
  await editor.save();

  await app.chooseMenuItem('Use template', 'Site check actions');
  await app.getOption('Check 1', 'Pass').click();

  await expect(app.getText('1 of 60 required done')).toBeVisible();
});

test('a template built with a condition, a repeating section and a total works in a form', async ({
  app,
}) => {
  await editor.startField('Section 1', 'Pass / Fail', 'Boiler');
  await app.pressButton('Add');
  await editor.startSection('Parts');
  await app.pressButton(/^More options/);
  await app.getControl('Repeating section', 'switch').click();
  await app.getOption('Show if', 'Boiler').click();
  await expect(app.getText('Shown if “Boiler” is Fail')).toBeVisible();
  await app.pressButton('Add');
  await editor.startField('Parts', 'Number', 'Price');
  await app.pressButton('Add');
  await editor.startSection('Summary');
  await app.pressButton('Add');
  await editor.startField('Summary', 'Calculation', 'Total');
  await app.getControl('Price', 'checkbox').click();
  await app.pressButton('Add');
  await editor.save();

  await app.chooseMenuItem('Use template', 'Site check actions');
  await expect(app.getText('Section 1 of 2')).toBeVisible();
  await app.getOption('Boiler', 'Fail').click();
  await app.pressButton('Next');
  await app.getInput('Price').fill('12.5');
  await app.pressButton('Add row');
  await expect(app.getInput('Price')).toHaveValue('');
  await app.getInput('Price').fill('30');
  await app.pressButton('Next');

  await expect(app.getText('42.50')).toBeVisible();
});
