import { renameSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { createNodeFileStore } from '@/dev/node/fileStore';
import { completeForm } from '@/lib/domain/form/formLifecycle';
import {
  createForm,
  deleteForms,
  duplicateForm,
  listRecentAnswers,
  loadForm,
} from '@/lib/services/forms';
import { generatePdf, loadFormWithPdf } from '@/lib/services/pdfs';
import { startServices } from '@/lib/services/startup';
import { deleteOrphanedFiles } from '@/lib/services/storedFiles';
import { deleteTemplate, saveTemplate } from '@/lib/services/templates';

import {
  answerField,
  attachImage,
  buildField,
  buildForm,
  buildTemplate,
  environment,
  getEvaluatedField,
} from '../../support/builders';
import {
  createTestContext,
  listStoredFiles,
  storeForm,
  storeTestImage,
} from '../../support/services';
import { createTemporaryDirectory } from '../../support/temporaryDirectories';

const site = buildField({ defaultRule: 'lastValue' });
const photo = buildField({ type: 'photo' });
const signature = buildField({ type: 'signature' });
const template = buildTemplate({ fields: [site, photo, signature], numberPrefix: 'WO-' });

let context;
beforeEach(async () => {
  context = await createTestContext();
  await saveTemplate(context, template);
});

const storeAnsweredForm = (value, properties = {}) =>
  storeForm(context, { ...answerField(buildForm(template), site, value), ...properties });

async function storeSignedForm() {
  const form = attachImage(
    answerField(buildForm(template), site, 'Depot'),
    photo,
    await storeTestImage(context)
  );
  return storeForm(
    context,
    completeForm(
      environment,
      attachImage(form, signature, await storeTestImage(context, { kind: 'signature' }))
    )
  );
}

it('loads a stored form unchanged', async () => {
  const form = await storeSignedForm();
  expect(await loadForm(context, form.id)).toEqual(form);
});

describe('the lastValue default', () => {
  const getInitialSite = async () =>
    getEvaluatedField(await createForm(context, template.id), site).value;

  it('comes from the newest form', async () => {
    await storeAnsweredForm('Old');
    await storeAnsweredForm('New');
    expect(await getInitialSite()).toBe('New');
  });

  it('skips a form in which nothing was entered', async () => {
    await storeAnsweredForm('Mine');
    await storeForm(context, buildForm(template));
    expect(await getInitialSite()).toBe('Mine');
  });

  it('skips an imported form', async () => {
    await storeAnsweredForm('Mine');
    await storeAnsweredForm('Theirs', { isImported: true });
    expect(await getInitialSite()).toBe('Mine');
  });
});

it("lists the distinct recent answers of the user's other forms, newest first", async () => {
  for (const value of ['Depot', 'Harbor', 'Depot ']) await storeAnsweredForm(value);
  await storeAnsweredForm('Theirs', { isImported: true });
  const openForm = await storeAnsweredForm('Own');

  expect(await listRecentAnswers(context, openForm, site.id)).toEqual(['Depot', 'Harbor']);
});

describe('form numbers', () => {
  it('are not reused after the form and its template are deleted', async () => {
    await deleteForms(context, [(await createForm(context, template.id)).id]);
    await deleteTemplate(context, template.id);
    const otherTemplate = await saveTemplate(context, buildTemplate({ numberPrefix: 'WO-' }));

    expect((await createForm(context, otherTemplate.id)).sequenceNumber).toBe(2);
  });

  it('are counted for each prefix', async () => {
    await createForm(context, template.id);
    const otherTemplate = await saveTemplate(context, buildTemplate({ numberPrefix: '' }));

    expect((await createForm(context, otherTemplate.id)).sequenceNumber).toBe(1);
  });

  it('are new for a duplicate', async () => {
    const { form } = await duplicateForm(context, (await createForm(context, template.id)).id);
    expect(form.sequenceNumber).toBe(2);
  });
});

describe('duplicateForm', () => {
  it('creates a Draft with the answers and photos and without the signature', async () => {
    const { form } = await duplicateForm(context, (await storeSignedForm()).id);

    expect(form).toMatchObject({
      status: 'draft',
      content: { answers: { [site.id]: { value: 'Depot' } }, attachments: [{ kind: 'photo' }] },
    });
  });

  it('gives the duplicate files that outlive the original', async () => {
    const original = await storeSignedForm();
    const { form } = await duplicateForm(context, original.id);

    await deleteForms(context, [original.id]);

    expect(await listStoredFiles(context)).toEqual([form.content.attachments[0].filePath]);
  });
});

it('leaves no file after a form with images and a PDF is deleted', async () => {
  const form = await storeSignedForm();
  await generatePdf(context, form.id);

  await deleteForms(context, [form.id]);

  expect(await listStoredFiles(context)).toEqual([]);
});

it('deletes only the unreferenced files of earlier launches', async () => {
  await storeSignedForm();
  const referencedPaths = await listStoredFiles(context);
  await storeTestImage(context);
  const relaunchedContext = await startServices(context);
  const pendingImage = await storeTestImage(relaunchedContext);

  await deleteOrphanedFiles(relaunchedContext);

  expect(await listStoredFiles(context)).toEqual(
    [...referencedPaths, pendingImage.filePath].sort()
  );
});

it("opens every image and PDF after the document directory's path changes", async () => {
  const { id } = await storeSignedForm();
  await generatePdf(context, id);
  const newDirectory = createTemporaryDirectory();
  renameSync(fileURLToPath(context.documentFiles.getUri('')), newDirectory);
  const documentFiles = createNodeFileStore(newDirectory);

  const { form, pdfDocument } = await loadFormWithPdf(
    await startServices({ ...context, documentFiles }),
    id
  );

  const files = [...form.content.attachments, pdfDocument];
  expect(await Promise.all(files.map(({ filePath }) => documentFiles.hasFile(filePath)))).toEqual([
    true,
    true,
    true,
  ]);
});
