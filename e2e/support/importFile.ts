import { expect } from '@playwright/test';

import type { AppPage } from './AppPage';

type PickedFile = { name: string; bytes: Uint8Array };

/** From any tab to the Import screen of the file. */
export async function pickImportFile(app: AppPage, { name, bytes }: PickedFile) {
  await app.openTab('Templates');
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton('Import from file'),
  ]);
  await fileChooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}

/** From any tab. Ends on the Templates tab for a template, and on Form detail for a form. */
export async function importFile(app: AppPage, file: PickedFile) {
  await pickImportFile(app, file);
  await app.pressButton('Import');
  await expect(app.getText(/^(Form|Template) imported$/)).toBeVisible();
}
