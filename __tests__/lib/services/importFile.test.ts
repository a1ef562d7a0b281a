import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { findLastForm } from '@/lib/database/formRepository';
import { getErrorMessage } from '@/lib/domain/errorMessages';
import { getErrorCode } from '@/lib/domain/errors';
import { LIMITS } from '@/lib/domain/limits';
import { readIncomingFile } from '@/lib/services/externalFiles';
import { createForm } from '@/lib/services/forms';
import { commitImport, previewImport } from '@/lib/services/importFile';
import { encodeFormArchive } from '@/lib/transfer/formArchive';
import { encodeTemplateFile } from '@/lib/transfer/templateFile';

import { writeBackup } from '../../support/backups';
import { createTestContext, listStoredFiles } from '../../support/services';
import {
  buildFormWithFiles,
  buildImageBytes,
  editArchive,
  importBytes,
  readLibrary,
  storeFormWithFiles,
} from '../../support/transferFiles';
import { expectAtomicWrites } from '../../support/writeFaults';

let sender, recipient, form, formArchive, templateFile;
beforeEach(async () => {
  [sender, recipient] = [await createTestContext(), await createTestContext()];
  form = await storeFormWithFiles(
    sender,
    buildFormWithFiles({ name: 'Van check', numberPrefix: 'VC-' })
  );
  formArchive = await encodeFormArchive(sender, form);
  templateFile = await encodeTemplateFile(sender, form.template);
});

describe('previewImport', () => {
  it('stores nothing', async () => {
    await previewImport(recipient, formArchive);
    expect(await readLibrary(recipient)).toEqual({ templates: [], forms: [] });
    expect(await listStoredFiles(recipient)).toEqual([]);
  });

  it("reports that a new form's template is missing", async () => {
    expect(await previewImport(recipient, formArchive)).toMatchObject({
      isCopy: false,
      isTemplateMissing: true,
    });
  });

  it('reports a copy when the id is in use', async () => {
    expect(await previewImport(sender, formArchive)).toMatchObject({
      isCopy: true,
      isTemplateMissing: false,
    });
  });

  it('refuses the template, the form and the manifest of a backup', async () => {
    const backupPath = await writeBackup(sender);
    const codes = await Promise.all(
      readdirSync(backupPath).map((name) =>
        previewImport(recipient, readFileSync(join(backupPath, name))).catch(getErrorCode)
      )
    );
    expect(codes).toEqual(['fileIsBackup', 'fileIsBackup', 'fileIsBackup']);
  });
});

describe('commitImport', () => {
  it('adds a template whose id is in use as a copy', async () => {
    const [original] = (await readLibrary(sender)).templates;
    const { id } = await importBytes(sender, templateFile);
    expect((await readLibrary(sender)).templates).toEqual([
      original,
      { ...original, id, name: 'Van check (copy)' },
    ]);
  });

  it('adds a copy when the id came into use after the preview', async () => {
    const preview = await previewImport(recipient, formArchive);
    await commitImport(recipient, preview);
    await commitImport(recipient, preview);
    expect((await readLibrary(recipient)).forms).toMatchObject([
      { title: 'Van 12' },
      { title: 'Van 12 (copy)' },
    ]);
  });

  it('makes a ready-made template of another release editable', async () => {
    await importBytes(
      recipient,
      await encodeTemplateFile(sender, { ...form.template, isBuiltIn: true })
    );
    expect((await readLibrary(recipient)).templates).toMatchObject([{ isBuiltIn: false }]);
  });

  it('keeps only the snapshot of a missing template by default', async () => {
    await importBytes(recipient, formArchive);
    expect(await readLibrary(recipient)).toMatchObject({
      templates: [],
      forms: [{ templateId: null, template: { name: 'Van check' } }],
    });
  });

  it('adds and links a missing template on request', async () => {
    await importBytes(recipient, formArchive, { shouldAddTemplate: true });
    const { templates, forms } = await readLibrary(recipient);
    expect(templates).toEqual((await readLibrary(sender)).templates);
    expect(forms[0].templateId).toBe(form.template.id);
  });

  it('does not make an imported form the last form', async () => {
    await importBytes(recipient, formArchive, { shouldAddTemplate: true });
    expect(
      await recipient.database.read((connection) =>
        findLastForm(connection, form.template.id, null)
      )
    ).toBeNull();
  });

  it("keeps an imported form's number and moves no counter", async () => {
    const bytes = await encodeFormArchive(sender, { ...form, sequenceNumber: 42 });
    await importBytes(recipient, bytes, { shouldAddTemplate: true });
    await createForm(recipient, form.template.id);
    expect((await readLibrary(recipient)).forms).toMatchObject([
      { sequenceNumber: 42 },
      { sequenceNumber: 1 },
    ]);
  });

  it('does not use an entry name as a path', async () => {
    const entryName = '/pdfs/..\\report.jpg';
    const bytes = await editArchive(formArchive, (document, zip) => {
      document.form.attachments[0].entryName = entryName;
      zip.file(entryName, buildImageBytes('photo'));
    });
    await importBytes(recipient, bytes);
    const generatedPath = expect.stringMatching(/^images\/[0-9a-f-]+\.(jpg|png)$/);
    expect(await listStoredFiles(recipient)).toEqual([generatedPath, generatedPath]);
  });

  it('imports a form and its template all or nothing', () =>
    expectAtomicWrites({
      run: (context) => importBytes(context, formArchive, { shouldAddTemplate: true }),
    }));

  it('imports a template all or nothing', () =>
    expectAtomicWrites({ run: (context) => importBytes(context, templateFile) }));
});

describe('readIncomingFile', () => {
  it('refuses an oversized file without reading it', async () => {
    const file = { getSize: async () => LIMITS.importedFileBytes + 1, readBytes: jest.fn() };
    const context = { ...recipient, incomingFiles: { openFile: async () => file } };
    await expect(readIncomingFile(context, 'content://video')).rejects.toMatchObject({
      code: 'fileSizeLimit',
    });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('reports a file that is no longer accessible', async () => {
    const uri = recipient.cacheFiles.getUri('deleted.fqform');
    await expect(readIncomingFile(recipient, uri)).rejects.toMatchObject({
      code: 'fileUnreadable',
    });
  });
});

it('links an earlier form to its template when that template is imported', async () => {
  await importBytes(recipient, formArchive);

  await importBytes(recipient, templateFile);

  expect((await readLibrary(recipient)).forms).toMatchObject([{ templateId: form.template.id }]);
});

it('names the limit that a text in the file exceeds', async () => {
  const bytes = await editArchive(
    formArchive,
    (document) => (document.form.attachments[0].caption = 'x'.repeat(301))
  );

  const { advice } = await previewImport(recipient, bytes).catch(getErrorMessage);

  expect(advice).toBe('Its “caption” is over the limit of 300. Nothing was imported.');
});

it('reads an image whose entry name has path segments', async () => {
  const bytes = await editArchive(formArchive, (document, zip) => {
    document.form.attachments[0].entryName = '../a.jpg';
    zip.file('../a.jpg', buildImageBytes('moved'), { createFolders: false });
  });

  const { bundle } = await previewImport(recipient, bytes);

  expect(Array.from(bundle.images.values())).toEqual([buildImageBytes('moved')]);
});

it('refuses an archive in which two entries have one name', async () => {
  const bytes = await editArchive(formArchive, (_document, zip) =>
    zip.file('entry-a', 'a').file('entry-b', 'b')
  );
  const bytesWithDuplicate = Buffer.from(
    Buffer.from(bytes).toString('latin1').replaceAll('entry-b', 'entry-a'),
    'latin1'
  );

  await expect(previewImport(recipient, bytesWithDuplicate)).rejects.toThrow('recordCount=4');
});
