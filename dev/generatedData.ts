import type { Environment } from '@/lib/domain/environment';
import { indexAnswers, type Answer, type Form } from '@/lib/domain/form/form';
import { createDraft } from '@/lib/domain/form/formLifecycle';
import { fieldSchema, type Field, type FieldType } from '@/lib/domain/template/field';
import type { FieldValue } from '@/lib/domain/template/fieldValue';
import { listFields, templateSchema, type Template } from '@/lib/domain/template/template';

const FIELD_TYPES: FieldType[] = [
  'text',
  'multiline',
  'number',
  'date',
  'checkbox',
  'singleChoice',
  'passFail',
];
const WORDS = 'pump valve boiler depot harbor café seal filter gauge ladder roof drain cable'.split(
  ' '
);
const OPTIONS = ['Good', 'Worn', 'Broken'];
const CONDITION_PROBABILITY = 0.3;

/** The label of the first field of every generated template. It is a text field and names the form. */
export const FIRST_FIELD_LABEL = 'Reference';

function pickRandomItem<Item>(items: Item[]): Item | undefined {
  return items[Math.floor(Math.random() * items.length)];
}

export function generateText(wordCount: number): string {
  return Array.from({ length: wordCount }, () => pickRandomItem(WORDS)).join(' ');
}

function generateFields({ createId }: Environment, fieldCount: number): Field[] {
  const fields = [fieldSchema.parse({ id: createId(), type: 'text', label: FIRST_FIELD_LABEL })];
  const choiceIds: string[] = [];
  while (fields.length < fieldCount) {
    const sourceId = Math.random() < CONDITION_PROBABILITY ? pickRandomItem(choiceIds) : undefined;
    const field = fieldSchema.parse({
      id: createId(),
      type: pickRandomItem(FIELD_TYPES),
      label: `${fields.length}. ${generateText(3)}`,
      required: Math.random() < 0.5,
      options: OPTIONS,
      visibilityCondition: sourceId && {
        fieldId: sourceId,
        operator: 'isAnyOf',
        values: OPTIONS.slice(1),
      },
    });
    if (field.type === 'singleChoice' && !sourceId) choiceIds.push(field.id);
    fields.push(field);
  }
  return fields;
}

/** A random mix of field types, required flags and conditions. It differs on each call. */
export function generateTemplate(
  environment: Environment,
  fieldCount: number,
  sectionSize = 20
): Template {
  const fields = generateFields(environment, fieldCount);
  const now = environment.getCurrentTime().toISOString();
  return templateSchema.parse({
    id: environment.createId(),
    name: `Generated ${fieldCount}`,
    isBuiltIn: false,
    version: 1,
    header: { title: '', subtitle: '' },
    footerItems: [{ text: '{page}/{pages}', align: 'right' }],
    titleFieldId: fields[0]?.id,
    sections: Array.from({ length: Math.ceil(fieldCount / sectionSize) }, (_, index) => ({
      id: environment.createId(),
      title: `Part ${index + 1}`,
      fields: fields.slice(index * sectionSize, (index + 1) * sectionSize),
    })),
    createdAt: now,
    updatedAt: now,
  });
}

export function generateValue({ type }: Field): FieldValue {
  if (type === 'number') return Math.round(Math.random() * 1e5) / 100;
  if (type === 'date') return new Date(Math.random() * Date.now()).toISOString().slice(0, 10);
  if (type === 'checkbox') return Math.random() < 0.8;
  if (type === 'singleChoice') return pickRandomItem(OPTIONS) ?? null;
  if (type === 'passFail') return Math.random() < 0.9 ? 'pass' : 'fail';
  return generateText(type === 'multiline' ? 30 : 2);
}

/** A draft of a generated template, with every field answered. */
export function generateForm(environment: Environment, template: Template): Form {
  const answers = listFields(template).map((field): Answer => ({
    fieldId: field.id,
    rowId: null,
    value: generateValue(field),
    source: 'user',
    updatedAt: template.updatedAt,
  }));
  const content = { answers: indexAnswers(answers), rows: [], attachments: [] };
  return createDraft(environment, {
    template,
    templateId: template.id,
    content,
    sequenceNumber: null,
  });
}
