import { EditorPage } from '../support/EditorPage';
import { expect, test } from '../support/fixtures';

test('a form still opens and prints, logo included, after its template is deleted', async ({
  app,
}) => {
  const editor = new EditorPage(app);
  await editor.copyToEdit('Vehicle inspection');
  await editor.rename('Van check');
  await editor.chooseLogo('assets/icons/icon.png');
  await editor.save();
  await app.chooseMenuItem('Use template', 'Van check actions');
  await app.getInput('Vehicle ID').fill('Van 12');
  await app.pressButton('Back');

  await app.chooseMenuItem('Delete', 'Van check actions');
  await expect(app.getText(/^1 form uses this template/)).toBeVisible();
  await app.pressButton('Delete');
  await expect(app.getText('Copy a ready-made template or start blank.')).toBeVisible();

  await app.openTab('Forms');
  await app.getText(/^Van 12/).click();
  await expect(app.getInput('Vehicle ID')).toHaveValue('Van 12');
  await app.chooseMenuItem('Details');
  await app.pressButton('Make PDF');
  const [firstPageText] = await app.readPreviewedPdf();
  expect(firstPageText).toContain('Van 12');
  // The logo is the only image that this form has.
  const pdfSource = await app
    .getControl('PDF pages', 'document')
    .evaluate(async (viewer) => (await fetch(viewer.dataset.uri)).text());
  expect(pdfSource.includes('/Subtype /Image')).toBe(true);
});
