import { randomUUID } from 'node:crypto';

import { LIMITS } from '@/lib/domain/limits';
import { decodeFile } from '@/lib/transfer/decodeFile';
import { SHARED_FORMAT } from '@/lib/transfer/fileFormat';
import { encodeFormArchive } from '@/lib/transfer/formArchive';

import { buildField, buildSection, buildTemplate, environment } from '../../support/builders';
import { createTestContext } from '../../support/services';
import {
  buildImageBytes,
  editArchive,
  encodeJson,
  storeFormWithFiles,
} from '../../support/transferFiles';

const decodeSharedFile = (bytes) => decodeFile(environment, bytes, SHARED_FORMAT);
const encodeText = (text) => new TextEncoder().encode(text);

function buildTemplateDocument(templateProperties = {}) {
  return {
    schemaVersion: 1,
    kind: 'template',
    template: { ...buildTemplate(), ...templateProperties },
  };
}

describe('a file of another type', () => {
  it.each([
    ['a PDF', encodeText('%PDF-1.7'), 'fileIsPdf'],
    ['a JPEG', buildImageBytes('photo'), 'fileIsImage'],
    ['a PNG', buildImageBytes('photo', 'png'), 'fileIsImage'],
    ['a HEIC photo', encodeText('\0\0\0\x18ftypheic'), 'fileIsImage'],
    ['an empty file', new Uint8Array(), 'fileUnsupported'],
    ['malformed JSON', encodeText('{"schemaVersion": 1,'), 'fileUnsupported'],
    [
      'JSON that is nested 100,000 deep',
      encodeText('['.repeat(1e5) + ']'.repeat(1e5)),
      'fileUnsupported',
    ],
  ])('refuses %s', async (_name, bytes, code) => {
    await expect(decodeSharedFile(bytes)).rejects.toMatchObject({ code });
  });
});

describe('a template file', () => {
  it('ignores a byte order mark and CRLF line endings', async () => {
    const document = buildTemplateDocument();
    const text = `\ufeff${JSON.stringify(document, null, 2).replaceAll('\n', '\r\n')}`;
    expect((await decodeSharedFile(encodeText(text))).template).toEqual(document.template);
  });

  it('treats a null property as absent', async () => {
    const document = buildTemplateDocument({ description: null, numberPrefix: null });
    const { template } = await decodeSharedFile(encodeJson(document));
    expect([template.description, template.numberPrefix]).toEqual(['', undefined]);
  });

  it('ignores an unknown property', async () => {
    const { template } = await decodeSharedFile(
      encodeJson(buildTemplateDocument({ locale: 'fr' }))
    );
    expect(template).not.toHaveProperty('locale');
  });

  it('takes no logo path from the file', async () => {
    const header = { title: '', subtitle: '', logoPath: 'SQLite/fieldquill.db' };
    const { template } = await decodeSharedFile(encodeJson(buildTemplateDocument({ header })));
    expect(template.header.logoPath).toBeNull();
  });

  it('refuses an unknown schemaVersion', async () => {
    const bytes = encodeJson({ ...buildTemplateDocument(), schemaVersion: 2 });
    await expect(decodeSharedFile(bytes)).rejects.toMatchObject({ code: 'fileUnsupported' });
  });

  const danglingCondition = { fieldId: randomUUID(), operator: 'isAnswered' };
  it.each([
    [
      'a condition on an unknown field',
      { sections: [buildSection([buildField({ visibilityCondition: danglingCondition })])] },
      'fileUnsupported',
    ],
    [
      'a logo that is not an image',
      { header: { title: '', subtitle: '', logoDataUrl: 'data:image/png;base64,AAAA' } },
      'fileUnsupported',
    ],
    [
      'too many sections',
      { sections: Array.from({ length: LIMITS.sectionCount + 1 }, () => buildSection([])) },
      'sectionLimit',
    ],
    [
      'too many fields',
      {
        sections: [buildSection(Array.from({ length: LIMITS.fieldCount + 1 }, () => buildField()))],
      },
      'fieldLimit',
    ],
    ['too much JSON', { padding: 'x'.repeat(LIMITS.importedJsonBytes) }, 'jsonSizeLimit'],
  ])('refuses %s', async (_name, properties, code) => {
    await expect(
      decodeSharedFile(encodeJson(buildTemplateDocument(properties)))
    ).rejects.toMatchObject({ code });
  });
});

describe('a form archive', () => {
  let archive;
  beforeAll(async () => {
    const context = await createTestContext();
    archive = await encodeFormArchive(context, await storeFormWithFiles(context));
  });

  function addExcessRows({ template, form }) {
    const section = buildSection([], { isRepeatable: true });
    template.sections.push(section);
    form.rows = Array.from({ length: LIMITS.rowCount + 1 }, () => ({
      id: randomUUID(),
      sectionId: section.id,
    }));
  }

  function addExcessAttachments({ form }) {
    form.attachments = Array.from({ length: LIMITS.attachmentCount + 1 }, () => ({
      ...form.attachments[0],
      id: randomUUID(),
    }));
  }

  it.each([
    ['a value of the wrong type', ({ form }) => (form.values[0].value = 12)],
    ['a value of an unknown field', ({ form }) => (form.values[0].fieldId = randomUUID())],
    ['a value in an unknown row', ({ form }) => (form.values[0].rowId = randomUUID())],
    ['two values of one field', ({ form }) => form.values.push(form.values[0])],
    [
      'a row of an unknown section',
      ({ form }) => form.rows.push({ id: randomUUID(), sectionId: randomUUID() }),
    ],
    [
      'a photo in a text field',
      ({ form }) => (form.attachments[0].fieldId = form.values[0].fieldId),
    ],
    [
      'an attachment without its entry',
      ({ form }, zip) => zip.remove(form.attachments[0].entryName),
    ],
    [
      'an entry that is not an image',
      ({ form }, zip) => zip.file(form.attachments[0].entryName, '<svg/>'),
    ],
    [
      'two attachments with one entry',
      ({ form }) => form.attachments.push({ ...form.attachments[0], id: randomUUID() }),
    ],
    ['an id that is a path', ({ form }) => (form.id = '../forms')],
  ])('refuses %s', async (_name, edit) => {
    await expect(decodeSharedFile(await editArchive(archive, edit))).rejects.toMatchObject({
      code: 'fileUnsupported',
    });
  });

  it.each([
    ['answerLimit', ({ form }) => (form.values[0].value = 'x'.repeat(LIMITS.answerLength + 1))],
    ['rowLimit', addExcessRows],
    ['attachmentLimit', addExcessAttachments],
  ])('names the exceeded %s', async (code, edit) => {
    await expect(decodeSharedFile(await editArchive(archive, edit))).rejects.toMatchObject({
      code,
    });
  });

  it('limits the actual inflated size, whatever size the archive declares', async () => {
    const bytes = Buffer.from(
      await editArchive(archive, (_document, zip) => zip.file('padding', new Uint8Array(2e6)))
    );
    const declaredSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(100, declaredSizeOffset);
    const format = { ...SHARED_FORMAT, maxFileBytes: 1e6 };
    await expect(decodeFile(environment, bytes, format)).rejects.toMatchObject({
      code: 'fileSizeLimit',
    });
  });

  it('returns a Draft when the file says Complete and a required answer is missing', async () => {
    const bytes = await editArchive(archive, ({ form }) =>
      Object.assign(form, { status: 'complete', completedAt: form.updatedAt, values: [] })
    );
    expect((await decodeSharedFile(bytes)).form).toMatchObject({
      status: 'draft',
      completedAt: null,
    });
  });
});
