import { randomUUID } from 'node:crypto';

import { setAnswer } from '@/lib/domain/form/answers';
import { addAttachment } from '@/lib/domain/form/attachments';
import { createInitialContent } from '@/lib/domain/form/defaults';
import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import { getFieldKey, type Form } from '@/lib/domain/form/form';
import { createDraft, replaceContent } from '@/lib/domain/form/formLifecycle';
import { addRow, listSectionRows } from '@/lib/domain/form/rows';
import { createLocale } from '@/lib/domain/locale';
import { fieldSchema, type Field } from '@/lib/domain/template/field';
import {
  sectionSchema,
  templateSchema,
  type Section,
  type Template,
} from '@/lib/domain/template/template';

/** 8 January 2027, 09:41 in the local time zone. */
export const TEST_TIME = new Date(2027, 0, 8, 9, 41);

export const environment = {
  locale: createLocale('en-GB'),
  getCurrentTime: () => TEST_TIME,
  createId: () => randomUUID(),
};

export function buildField(properties = {}): Field {
  return fieldSchema.parse({ id: randomUUID(), type: 'text', label: 'Field', ...properties });
}

export function buildSection(fields: Field[], properties = {}): Section {
  return sectionSchema.parse({ id: randomUUID(), title: 'Section', fields, ...properties });
}

/** Takes `sections`, or `fields` for a template with one section. */
export function buildTemplate({
  fields = [buildField()],
  ...properties
}: Partial<Template> & { fields?: Field[] } = {}): Template {
  return templateSchema.parse({
    id: randomUUID(),
    name: 'Test template',
    isBuiltIn: false,
    version: 1,
    header: { title: '', subtitle: '' },
    footerItems: [{ text: '{page}/{pages}', align: 'right' }],
    sections: [buildSection(fields)],
    createdAt: TEST_TIME.toISOString(),
    updatedAt: TEST_TIME.toISOString(),
    ...properties,
  });
}

/** A new draft that is not stored. */
export function buildForm(template: Template, lastForm: Form | null = null): Form {
  const content = createInitialContent(environment, template, lastForm);
  const sequenceNumber = template.numberPrefix === undefined ? null : 1;
  return createDraft(environment, { template, templateId: template.id, content, sequenceNumber });
}

export function getAddress(form: Form, field: Field, rowIndex = 0) {
  const section = form.template.sections.find(({ fields }) =>
    fields.some(({ id }) => id === field.id)
  );
  return {
    fieldId: field.id,
    rowId: listSectionRows(form.content, section.id)[rowIndex]?.id ?? null,
  };
}

export function getEvaluatedField(form: Form, field: Field, rowIndex = 0) {
  const { fieldId, rowId } = getAddress(form, field, rowIndex);
  return getEvaluation(form).fieldsByKey.get(getFieldKey(fieldId, rowId));
}

/** Returns `form` with the user's answer. `options` takes `rowIndex`, `note` and `inputText`. */
export function answerField(
  form: Form,
  field: Field,
  value,
  { rowIndex = 0, ...input } = {}
): Form {
  const content = setAnswer(environment, form, getAddress(form, field, rowIndex), {
    value,
    ...input,
  });
  return replaceContent(environment, form, content);
}

export function appendRow(form: Form, section: Section): Form {
  return replaceContent(environment, form, addRow(environment, form, section, null));
}

/** Returns `form` with an attachment. Without the properties of a stored image, it has no file. */
export function attachImage(form: Form, field: Field, { rowIndex = 0, ...properties } = {}): Form {
  const content = addAttachment(environment, form, {
    ...getAddress(form, field, rowIndex),
    kind: field.type === 'signature' ? 'signature' : 'photo',
    filePath: `images/${randomUUID()}.jpg`,
    width: 400,
    height: 300,
    bytes: 1,
    ...properties,
  });
  return replaceContent(environment, form, content);
}
