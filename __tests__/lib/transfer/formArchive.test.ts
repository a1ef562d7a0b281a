import { removeAttachments } from '@/lib/domain/form/attachments';
import { LIMITS } from '@/lib/domain/limits';
import { decodeFile } from '@/lib/transfer/decodeFile';
import { SHARED_FORMAT } from '@/lib/transfer/fileFormat';
import { encodeFormArchive } from '@/lib/transfer/formArchive';

import {
  answerField,
  attachImage,
  buildField,
  buildForm,
  buildTemplate,
  getEvaluatedField,
} from '../../support/builders';
import { createTestContext } from '../../support/services';
import { buildImageBytes } from '../../support/transferFiles';

let context;
beforeAll(async () => {
  context = await createTestContext();
});

const buildFormOf = (...fields) => buildForm(buildTemplate({ fields }));

async function attachPhoto(form, field, content: string) {
  const updatedForm = attachImage(form, field);
  const { filePath } = updatedForm.content.attachments.at(-1);
  await context.documentFiles.writeFile(filePath, buildImageBytes(content));
  return updatedForm;
}

/** Entries are not compressed, so the archive's text holds everything that it discloses. */
async function encodeAsText(form) {
  return Buffer.from(await encodeFormArchive(context, form)).toString();
}

async function encodeAndDecode(form) {
  return decodeFile(context, await encodeFormArchive(context, form), SHARED_FORMAT);
}

it.each([
  ['includes', true],
  ['omits', false],
])('%s a conditional answer when its condition is %s', async (_verb, isVisible) => {
  const checkbox = buildField({ type: 'checkbox' });
  const field = buildField({
    visibilityCondition: { fieldId: checkbox.id, operator: 'isAnswered' },
  });
  const form = answerField(buildFormOf(checkbox, field), field, 'private answer');

  const text = await encodeAsText(answerField(form, checkbox, isVisible));

  expect(text.includes('private answer')).toBe(isVisible);
});

it.each([
  ['includes', 'fail', ['private note', 'private photo']],
  ['omits', 'pass', null],
])('%s the note and photo of a check with the value %s', async (_verb, value, expectedMatches) => {
  const field = buildField({ type: 'passFail' });
  const form = await attachPhoto(buildFormOf(field), field, 'private photo');

  const text = await encodeAsText(answerField(form, field, value, { note: 'private note' }));

  expect(text.match(/private (note|photo)/g)).toEqual(expectedMatches);
});

it('keeps photos 1 and 3 in order after photo 2 is deleted', async () => {
  const field = buildField({ type: 'photo' });
  let form = buildFormOf(field);
  for (const content of ['1', '2', '3']) form = await attachPhoto(form, field, content);
  const content = removeAttachments(form.content, [form.content.attachments[1].id]);

  const bundle = await encodeAndDecode({ ...form, content });

  const images = bundle.form.content.attachments.map(({ id }) => bundle.images.get(id));
  expect(images).toEqual([buildImageBytes('1'), buildImageBytes('3')]);
});

it('keeps an attachment whose image file is missing', async () => {
  const field = buildField({ type: 'photo' });
  const { form, images } = await encodeAndDecode(attachImage(buildFormOf(field), field));
  expect([form.content.attachments.length, images.size]).toEqual([1, 0]);
});

it('keeps the typed text of an invalid number', async () => {
  const field = buildField({ type: 'number', max: 41 });
  const { form } = await encodeAndDecode(
    answerField(buildFormOf(field), field, null, { inputText: '48' })
  );
  expect(getEvaluatedField(form, field)).toMatchObject({
    isInvalid: true,
    answer: { inputText: '48' },
  });
});

it('keeps emoji at every offset of a long answer', async () => {
  const field = buildField({ type: 'multiline' });
  const text = '🔧x'.repeat(16_000);
  const { form } = await encodeAndDecode(answerField(buildFormOf(field), field, text));
  expect(getEvaluatedField(form, field).value).toBe(text);
});

it('refuses to write more JSON than an import accepts', async () => {
  const fieldCount = Math.ceil(LIMITS.importedJsonBytes / LIMITS.answerLength);
  const properties = { defaultRule: 'fixed', defaultValue: 'x'.repeat(LIMITS.answerLength) };
  const form = buildFormOf(...Array.from({ length: fieldCount }, () => buildField(properties)));
  await expect(encodeFormArchive(context, form)).rejects.toMatchObject({ code: 'jsonSizeLimit' });
});

it("omits a valid number's typed text, which another locale would misread", async () => {
  const weight = buildField({ type: 'number' });
  const form = answerField(buildFormOf(weight), weight, 1.25, { inputText: '1,250' });

  const bundle = await decodeFile(context, await encodeFormArchive(context, form), SHARED_FORMAT);

  expect(getEvaluatedField(bundle.form, weight).answer.inputText).toBeUndefined();
});
