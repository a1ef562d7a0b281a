import { EditorPage } from '../support/EditorPage';
import { expect, test } from '../support/fixtures';
import { importFile } from '../support/importFile';
import { captureSharedFile, startTrial } from '../support/sharing';

const parseTemplate = ({ bytes }) => JSON.parse(new TextDecoder().decode(bytes)).template;

test('a deleted template returns from its shared file with its sections, fields and footer', async ({
  app,
}) => {
  const editor = new EditorPage(app);
  const shareTemplate = () =>
    captureSharedFile(app, () => app.chooseMenuItem('Share template', 'Van check actions'));
  await startTrial(app);
  await editor.copyToEdit('Vehicle inspection');
  await editor.rename('Van check');
  await editor.chooseLogo('assets/icons/icon.png');
  await editor.save();
  const sharedFile = await shareTemplate();
  await app.chooseMenuItem('Delete', 'Van check actions');
  await app.pressButton('Delete');
  await expect(app.getText('Copy a ready-made template or start blank.')).toBeVisible();

  await importFile(app, { name: sharedFile.fileName, bytes: sharedFile.bytes });

  const importedTemplate = parseTemplate(await shareTemplate());
  expect(importedTemplate).toEqual(parseTemplate(sharedFile));
  expect(importedTemplate.footerItems).not.toEqual([]);
  await app.getText('Van check').click();
  await expect(app.getText('Vehicle ID *')).toBeVisible();
});
