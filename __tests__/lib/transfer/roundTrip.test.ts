import fc from 'fast-check';

import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import { encodeFormArchive } from '@/lib/transfer/formArchive';
import { encodeTemplateFile } from '@/lib/transfer/templateFile';

import { restoreFromPath, writeBackup } from '../../support/backups';
import { formWithFilesArbitrary } from '../../support/formArbitraries';
import { createTestContext } from '../../support/services';
import { importBytes, readLibrary, storeFormWithFiles } from '../../support/transferFiles';

const SEED = 20270108;

/** What a reader of `form` can see. */
function selectVisibleParts({ content, templateId, isImported, ...properties }) {
  const { fields } = getEvaluation({ template: properties.template, content });
  return {
    ...properties,
    fields: fields.map(({ key, value, note, answer, attachments }) => ({
      key,
      value,
      note,
      invalidText: value === null && answer?.inputText,
      attachments,
    })),
  };
}

it('imports any shared template unchanged, with its logo', async () => {
  const property = fc.asyncProperty(formWithFilesArbitrary, async (formWithFiles) => {
    const [sender, recipient] = [await createTestContext(), await createTestContext()];
    const { template } = await storeFormWithFiles(sender, formWithFiles);

    await importBytes(recipient, await encodeTemplateFile(sender, template));

    expect((await readLibrary(recipient)).templates).toEqual((await readLibrary(sender)).templates);
  });
  await fc.assert(property, { seed: SEED, numRuns: 25 });
});

it('imports any shared form with its visible answers, photo order, captions and logo', async () => {
  const property = fc.asyncProperty(formWithFilesArbitrary, async (formWithFiles) => {
    const [sender, recipient] = [await createTestContext(), await createTestContext()];
    const form = await storeFormWithFiles(sender, formWithFiles);

    await importBytes(recipient, await encodeFormArchive(sender, form));

    expect((await readLibrary(recipient)).forms.map(selectVisibleParts)).toEqual(
      (await readLibrary(sender)).forms.map(selectVisibleParts)
    );
  });
  await fc.assert(property, { seed: SEED, numRuns: 50 });
});

it('restores any library on an empty device with identical records and image bytes', async () => {
  const libraryArbitrary = fc.array(formWithFilesArbitrary, { maxLength: 6 });
  const property = fc.asyncProperty(libraryArbitrary, async (library) => {
    const [source, target] = [await createTestContext(), await createTestContext()];
    for (const formWithFiles of library) await storeFormWithFiles(source, formWithFiles);
    const backupPath = await writeBackup(source);

    await restoreFromPath(target, backupPath);
    const secondResult = await restoreFromPath(target, backupPath);

    expect(await readLibrary(target)).toEqual(await readLibrary(source));
    expect(secondResult.counts.unchanged).toEqual({
      form: library.length,
      template: library.length,
    });
  });
  await fc.assert(property, { seed: SEED, numRuns: 20 });
});
