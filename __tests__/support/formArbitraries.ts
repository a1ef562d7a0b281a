import fc from 'fast-check';

import { countFreeAttachments, setCaption } from '@/lib/domain/form/attachments';
import { getEvaluation, listRowIds } from '@/lib/domain/form/evaluateForm';
import { listBlockingFields } from '@/lib/domain/form/evaluation';
import type { Form } from '@/lib/domain/form/form';
import { completeForm } from '@/lib/domain/form/formLifecycle';
import type { Template } from '@/lib/domain/template/template';

import {
  answerField,
  appendRow,
  attachImage,
  buildForm,
  environment,
  getAddress,
} from './builders';
import {
  createInputArbitrary,
  createTextArbitrary,
  makeOptional,
  templateArbitrary,
} from './templateArbitraries';
import { buildImageBytes } from './transferFiles';

const ATTACHMENT_FIELD_TYPES = ['photo', 'passFail', 'signature'];

/** A null `content` is an image whose file is missing. */
const imageArbitrary = fc.record({
  content: fc.option(fc.string()),
  caption: createTextArbitrary(),
});

function buildFormWithRows(template: Template): Form {
  return template.sections
    .filter((section) => section.isRepeatable)
    .reduce(appendRow, buildForm(template));
}

/** One optional input and some images for each field in each row. */
function createEditsArbitrary({ template, content }: Form) {
  const edits = template.sections.flatMap((section) =>
    listRowIds(content, section).flatMap((_rowId, rowIndex) =>
      section.fields.map((field) =>
        fc.record({
          field: fc.constant(field),
          rowIndex: fc.constant(rowIndex),
          input: fc.option(createInputArbitrary(field) ?? fc.constant(null)),
          images: fc.array(imageArbitrary, {
            maxLength: ATTACHMENT_FIELD_TYPES.includes(field.type) ? 3 : 0,
          }),
        })
      )
    )
  );
  return fc.tuple(...edits);
}

function applyEdits(initialForm: Form, edits) {
  const files = {};
  let form = initialForm;
  for (const { field, rowIndex, input, images } of edits) {
    if (input) form = answerField(form, field, input.value, { rowIndex, ...input });
    for (const { content, caption } of images) {
      if (countFreeAttachments(form, getAddress(form, field, rowIndex)) <= 0) break;
      form = attachImage(form, field, { rowIndex });
      const attachment = form.content.attachments.at(-1);
      if (content !== null) {
        files[attachment.filePath] = buildImageBytes(
          content,
          field.type === 'signature' ? 'png' : 'jpeg'
        );
        attachment.bytes = files[attachment.filePath].length;
      }
      form = { ...form, content: setCaption(form.content, attachment.id, caption) };
    }
  }
  return { form, files };
}

function completeIfPossible(form: Form): Form {
  return listBlockingFields(getEvaluation(form)).length === 0
    ? completeForm(environment, form)
    : form;
}

/** A filled form, and by path the files of its logo and attachments. Store it with `storeFormWithFiles`. */
export const formWithFilesArbitrary = fc
  .tuple(templateArbitrary, makeOptional(fc.string()), fc.boolean())
  .chain(([template, logoContent, isImported]) => {
    const logoPath = logoContent === undefined ? null : `images/${template.id}.png`;
    const logoFiles = logoPath ? { [logoPath]: buildImageBytes(logoContent, 'png') } : {};
    const emptyForm = buildFormWithRows({ ...template, header: { ...template.header, logoPath } });
    return createEditsArbitrary(emptyForm).map((edits) => {
      // In reverse order, an answer changes after the signature below it was given.
      const { form, files } = applyEdits({ ...emptyForm, isImported }, edits.toReversed());
      return { form: completeIfPossible(form), files: { ...files, ...logoFiles } };
    });
  });
