import { renameForm } from '@/lib/domain/form/formLifecycle';
import { deleteForms, loadForm, updateStoredForm } from '@/lib/services/forms';
import {
  ensureCurrentPdf,
  generatePdf,
  generateTemporaryPdf,
  loadFormWithPdf,
} from '@/lib/services/pdfs';
import { saveSettings } from '@/lib/services/settings';

import { buildForm, buildTemplate } from '../../support/builders';
import { createBlankPagePrinter } from '../../support/pdf';
import { createTestContext, listStoredFiles, storeForm } from '../../support/services';

let context, form;

beforeEach(async () => {
  context = await createTestContext({ pdfPrinter: createBlankPagePrinter() });
  form = await storeForm(context, buildForm(buildTemplate()));
});

afterEach(() => jest.useRealTimers());

function editForm() {
  return updateStoredForm(context, form.id, (stored) => renameForm(context, stored, 'Renamed'));
}

function runDuringNextPrint(operation) {
  context.pdfPrinter.printHtml.mockImplementationOnce(async (request) => {
    await operation();
    return createBlankPagePrinter().printHtml(request);
  });
}

async function expectStoredPdf(pdfDocument) {
  expect((await loadFormWithPdf(context, form.id)).pdfDocument).toEqual(pdfDocument);
  expect(await listStoredFiles(context)).toEqual([pdfDocument.filePath]);
}

describe('generatePdf', () => {
  it('keeps only the newest PDF', async () => {
    const [, newest] = await Promise.all([
      generatePdf(context, form.id),
      generatePdf(context, form.id),
    ]);
    await expectStoredPdf(newest);
  });

  it("leaves the form's updatedAt unchanged", async () => {
    await generatePdf(context, form.id);
    expect((await loadForm(context, form.id)).updatedAt).toBe(form.updatedAt);
  });

  it.each([
    ['rejects', () => Promise.reject(new Error('renderer crashed'))],
    ['returns an empty file', async () => new Uint8Array()],
  ])('keeps the previous PDF when the printer %s', async (_description, printHtml) => {
    const previous = await generatePdf(context, form.id);
    context.pdfPrinter.printHtml.mockImplementationOnce(printHtml);

    await expect(generatePdf(context, form.id)).rejects.toMatchObject({ code: 'printFailed' });

    await expectStoredPdf(previous);
  });

  it('keeps the previous PDF when the disk is full', async () => {
    const previous = await generatePdf(context, form.id);
    jest.spyOn(context.documentFiles, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(generatePdf(context, form.id)).rejects.toThrow('ENOSPC');

    await expectStoredPdf(previous);
  });

  describe('when a print never ends', () => {
    let previous, error;
    beforeEach(async () => {
      previous = await generatePdf(context, form.id);
      jest.useFakeTimers();
      runDuringNextPrint(() => new Promise(() => {}));
      const failure = generatePdf(context, form.id).catch((reason) => reason);
      await jest.runAllTimersAsync();
      error = await failure;
    });

    it('reports a timeout', () => expect(error.code).toBe('printTimeout'));

    it('keeps the previous PDF', () => expectStoredPdf(previous));

    it('succeeds on a retry', async () => expectStoredPdf(await generatePdf(context, form.id)));
  });

  it('gives a stale PDF when the form is edited during generation', async () => {
    runDuringNextPrint(editForm);
    await generatePdf(context, form.id);
    expect((await loadFormWithPdf(context, form.id)).isStale).toBe(true);
  });

  it('leaves no file when the form is deleted during generation', async () => {
    runDuringNextPrint(() => deleteForms(context, [form.id]));
    await expect(generatePdf(context, form.id)).rejects.toThrow();
    expect(await listStoredFiles(context)).toEqual([]);
  });
});

describe('loadFormWithPdf', () => {
  it.each([
    [{ pageSize: 'Letter' }, true],
    [{ authorName: 'Depot' }, true],
    [{ diagnosticsEnabled: false }, false],
  ])('after the settings change %j, returns isStale=%s', async (changes, isStale) => {
    await saveSettings(context, { pageSize: 'A4' });
    await generatePdf(context, form.id);
    await saveSettings(context, changes);
    expect((await loadFormWithPdf(context, form.id)).isStale).toBe(isStale);
  });

  it('returns no PDF when its file is missing', async () => {
    await context.documentFiles.deleteFile((await generatePdf(context, form.id)).filePath);
    expect((await loadFormWithPdf(context, form.id)).pdfDocument).toBeNull();
  });
});

describe('ensureCurrentPdf', () => {
  it('returns the result of a generation that is under way', async () => {
    const [generated, ensured] = await Promise.all([
      generatePdf(context, form.id),
      ensureCurrentPdf(context, form.id),
    ]);
    expect(ensured).toEqual(generated);
  });

  it('replaces a stale PDF', async () => {
    await generatePdf(context, form.id);
    const { updatedAt } = await editForm();
    expect((await ensureCurrentPdf(context, form.id)).sourceUpdatedAt).toBe(updatedAt);
  });
});

describe('generateTemporaryPdf', () => {
  it('keeps one cache file and stores no document', async () => {
    await generateTemporaryPdf(context, buildForm(buildTemplate()));
    const { uri } = await generateTemporaryPdf(context, buildForm(buildTemplate()));

    const cachedPaths = await context.cacheFiles.listFiles('pdf-preview');
    expect(cachedPaths.map(context.cacheFiles.getUri)).toEqual([uri]);
    expect(await listStoredFiles(context)).toEqual([]);
  });
});
