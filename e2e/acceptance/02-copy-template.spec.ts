import { EditorPage } from '../support/EditorPage';
import { expect, test } from '../support/fixtures';

test('an edited copy appears under My templates, and the original is unchanged', async ({
  app,
}) => {
  const editor = new EditorPage(app);
  await app.openTab('Templates');
  await app.getText('Vehicle inspection').click();
  await app.pressButton('Copy to edit');
  await editor.rename('Van check');
  await editor.startField('Vehicle', 'Text', 'Fuel card');
  await app.getControl('Required', 'switch').click();
  await app.pressButton('Add');
  await editor.save();

  await expect(app.getText('Copy a ready-made template or start blank.')).toBeHidden();
  await app.getText('Van check').click();
  await expect(app.getText('Fuel card *')).toBeVisible();

  await app.pressButton('Back');
  await app.getText('Vehicle inspection').click();
  await expect(app.getText('Brakes *')).toBeAttached();
  await expect(app.getText('Fuel card *')).toBeHidden();
});
