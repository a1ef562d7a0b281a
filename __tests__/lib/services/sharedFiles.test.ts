import { existsSync, readFileSync } from 'node:fs';

import { buildForm, buildTemplate } from '@/__tests__/support/builders';
import { storeForm } from '@/__tests__/support/services';
import { createSharingFixture } from '@/__tests__/support/sharing';
import { readPdfPages } from '@/dev/node/pdfText';
import { commitImport, previewImport } from '@/lib/services/importFile';
import { generatePdf, loadFormWithPdf } from '@/lib/services/pdfs';
import { saveSettings } from '@/lib/services/settings';
import {
  deleteSharedCopies,
  prepareFormFile,
  preparePdfFile,
  prepareTemplateFile,
  shareFile,
} from '@/lib/services/sharedFiles';

const buildCsvFile = (text) => ({ name: 'Unit 4/B', extension: 'csv', bytes: Buffer.from(text) });

async function createFormFixture() {
  const { context } = await createSharingFixture();
  const template = buildTemplate({ footerItems: [{ text: '{author}', align: 'left' }] });
  return { context, form: await storeForm(context, buildForm(template)) };
}

async function importOnOtherDevice({ bytes }) {
  const { context } = await createSharingFixture();
  return commitImport(context, await previewImport(context, bytes));
}

describe('shareFile', () => {
  it('passes a copy with a valid file name to the share sheet', async () => {
    const { context, sharedFiles } = await createSharingFixture();
    await shareFile(context, buildCsvFile('a'));
    expect(sharedFiles).toMatchObject([
      { path: expect.stringMatching(/Unit 4-B\.csv$/), mimeType: 'text/csv' },
    ]);
  });

  it('keeps an earlier copy that has the same name', async () => {
    const { context, sharedFiles } = await createSharingFixture();
    await shareFile(context, buildCsvFile('first'));
    await shareFile(context, buildCsvFile('second'));
    expect(sharedFiles.map(({ path }) => readFileSync(path, 'utf8'))).toEqual(['first', 'second']);
  });

  it('reports a full disk as notEnoughSpace', async () => {
    const { context } = await createSharingFixture();
    jest.spyOn(context.cacheFiles, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
    await expect(shareFile(context, buildCsvFile('a'))).rejects.toMatchObject({
      code: 'notEnoughSpace',
    });
  });

  it('leaves a copy that deleteSharedCopies removes', async () => {
    const { context, sharedFiles } = await createSharingFixture();
    await shareFile(context, buildCsvFile('a'));
    await deleteSharedCopies(context);
    expect(existsSync(sharedFiles[0].path)).toBe(false);
  });
});

describe('preparePdfFile', () => {
  it('keeps a current PDF', async () => {
    const { context, form } = await createFormFixture();
    const pdfDocument = await generatePdf(context, form.id);
    await preparePdfFile(context, form.id);
    expect(await loadFormWithPdf(context, form.id)).toMatchObject({ pdfDocument, isStale: false });
  });

  it('regenerates a stale PDF', async () => {
    const { context, form } = await createFormFixture();
    await generatePdf(context, form.id);
    await saveSettings(context, { authorName: 'Inspector' });

    const { bytes } = await preparePdfFile(context, form.id);

    expect((await readPdfPages(bytes))[0].text).toContain('Inspector');
  });
});

it('prepares a form file that another device imports', async () => {
  const { context, form } = await createFormFixture();
  const file = await prepareFormFile(context, form.id);
  expect(await importOnOtherDevice(file)).toEqual({ kind: 'form', id: form.id });
});

it('prepares a template file that another device imports', async () => {
  const { context, form } = await createFormFixture();
  const file = await prepareTemplateFile(context, form.template.id);
  expect(await importOnOtherDevice(file)).toEqual({ kind: 'template', id: form.template.id });
});
