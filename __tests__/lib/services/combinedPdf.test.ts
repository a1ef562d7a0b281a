import { readPdfPages } from '@/dev/node/pdfText';
import { renameForm } from '@/lib/domain/form/formLifecycle';
import { LIMITS } from '@/lib/domain/limits';
import { renderCombinedPdf } from '@/lib/services/combinedPdf';
import { updateStoredForm } from '@/lib/services/forms';
import { generatePdf } from '@/lib/services/pdfs';

import { buildForm, buildTemplate } from '../../support/builders';
import { createBlankPagePrinter } from '../../support/pdf';
import { createTestContext, listStoredFiles, storeForm } from '../../support/services';

async function storeForms(context, names) {
  const forms = names.map((name) => storeForm(context, buildForm(buildTemplate({ name }))));
  return (await Promise.all(forms)).map(({ id }) => id);
}

it('joins the current pages of the forms in the given order', async () => {
  const context = await createTestContext();
  const [firstId, secondId] = await storeForms(context, ['First', 'Second']);
  await generatePdf(context, firstId);
  await updateStoredForm(context, firstId, (form) => renameForm(context, form, 'Renamed'));

  const pages = await readPdfPages(await renderCombinedPdf(context, [secondId, firstId]));

  expect(pages.map(({ text }) => text)).toEqual([
    expect.stringMatching(/^Second .* 1\/1$/),
    expect.stringMatching(/^First Form Renamed .* 1\/1$/),
  ]);
});

describe('with three forms', () => {
  let context, formIds;
  beforeEach(async () => {
    context = await createTestContext({ pdfPrinter: createBlankPagePrinter() });
    formIds = await storeForms(context, ['A', 'B', 'C']);
  });

  it('reports progress after each form', async () => {
    const onProgress = jest.fn();
    await renderCombinedPdf(context, formIds, { onProgress });
    expect(onProgress.mock.calls).toEqual([[1], [2], [3]]);
  });

  it('returns null when aborted', async () => {
    const controller = new AbortController();
    const options = { onProgress: () => controller.abort(), signal: controller.signal };
    expect(await renderCombinedPdf(context, formIds, options)).toBeNull();
  });

  it('stores no file', async () => {
    await renderCombinedPdf(context, formIds);
    expect(await listStoredFiles(context)).toEqual([]);
  });

  it('does not print a form whose PDF is current', async () => {
    await generatePdf(context, formIds[0]);
    context.pdfPrinter.printHtml.mockClear();
    await renderCombinedPdf(context, [formIds[0]]);
    expect(context.pdfPrinter.printHtml).not.toHaveBeenCalled();
  });

  it('rejects PDFs whose total size exceeds the limit', async () => {
    await generatePdf(context, formIds[1]);
    jest
      .spyOn(context.documentFiles, 'readFile')
      .mockResolvedValue(new Uint8Array(LIMITS.combinedPdfBytes));
    await expect(renderCombinedPdf(context, formIds)).rejects.toMatchObject({
      code: 'combinedPdfLimit',
    });
  });
});
