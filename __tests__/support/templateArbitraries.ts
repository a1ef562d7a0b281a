import fc from 'fast-check';

import { isNumericField, type Field } from '@/lib/domain/template/field';
import { PASS_FAIL_VALUES } from '@/lib/domain/template/fieldValue';
import {
  canBeConditionSource,
  canBeTitleSource,
  listConditionValues,
  type FieldSource,
} from '@/lib/domain/template/references';
import { TEMPLATE_ICONS } from '@/lib/domain/template/template';
import { isBlank, truncateText } from '@/lib/domain/text';

import { buildField, buildSection, buildTemplate } from './builders';

/** Text that is not blank, in any script and with emoji. */
export function createTextArbitrary(maxLength = 60) {
  return fc
    .oneof(fc.string(), fc.string({ unit: 'grapheme' }))
    .map((text) => truncateText(text, maxLength))
    .filter((text) => !isBlank(text));
}

export function makeOptional(arbitrary) {
  return fc.option(arbitrary, { nil: undefined, freq: 2 });
}

const text = createTextArbitrary();

const fieldProperties = fc.record({
  type: fc.constantFrom(
    'text',
    'multiline',
    'number',
    'date',
    'time',
    'datetime',
    'checkbox',
    'singleChoice',
    'multiChoice',
    'passFail',
    'photo',
    'signature',
    'calculation',
    'heading'
  ),
  label: text,
  required: fc.boolean(),
  placeholder: makeOptional(text),
  helpText: makeOptional(text),
  defaultRule: fc.constantFrom('none', 'lastValue', 'fixed'),
  defaultValue: makeOptional(text),
  inputMode: makeOptional(fc.constantFrom('email', 'tel')),
  options: fc.uniqueArray(text, { minLength: 2, maxLength: 4 }),
  min: makeOptional(fc.integer({ max: 0 })),
  max: makeOptional(fc.integer({ min: 1 })),
  expectedMax: makeOptional(fc.integer()),
  unit: makeOptional(createTextArbitrary(20)),
  unitPosition: makeOptional(fc.constantFrom('before', 'after')),
  decimalPlaces: makeOptional(fc.nat(6)),
  conditionSeed: makeOptional(fc.nat()),
});

const sectionProperties = fc.record({
  title: text,
  isRepeatable: fc.boolean(),
  conditionSeed: makeOptional(fc.nat()),
  fields: fc.array(fieldProperties, { minLength: 1, maxLength: 6 }),
});

/** A valid condition on the earlier field that `seed` selects. */
function buildCondition(sources: FieldSource[], sectionId: string, seed: number | undefined) {
  const candidates = sources.filter((source) => canBeConditionSource(source, sectionId));
  if (seed === undefined || candidates.length === 0) return undefined;
  const { field } = candidates[seed % candidates.length];
  const values = listConditionValues(field).slice(0, 1);
  if (values.length > 0) return { fieldId: field.id, operator: 'isNoneOf', values };
  if (isNumericField(field)) return { fieldId: field.id, operator: 'isGreaterThan', value: 0 };
  return { fieldId: field.id, operator: seed % 2 === 0 ? 'isAnswered' : 'isEmpty' };
}

/** A calculation sums the earlier numbers. Without any, it becomes a number field. */
function buildLinkedField({ type, conditionSeed, ...properties }, sources, sectionId: string) {
  const operandFieldIds = sources
    .filter(({ field }) => isNumericField(field))
    .map(({ field }) => field.id);
  return buildField({
    ...properties,
    type: type === 'calculation' && operandFieldIds.length === 0 ? 'number' : type,
    calculation: { operation: 'sum', operandFieldIds },
    visibilityCondition: buildCondition(sources, sectionId, conditionSeed),
  });
}

function buildLinkedTemplate({ sections: sectionDrafts, ...properties }) {
  const sources: FieldSource[] = [];
  const sections = sectionDrafts.map(({ fields, conditionSeed, ...sectionDraft }) => {
    const section = buildSection([], sectionDraft);
    section.visibilityCondition = buildCondition(sources, section.id, conditionSeed);
    for (const fieldDraft of fields) {
      const field = buildLinkedField(fieldDraft, sources, section.id);
      section.fields.push(field);
      sources.push({ field, section });
    }
    return section;
  });
  return buildTemplate({
    ...properties,
    sections,
    titleFieldId: sources.find(canBeTitleSource)?.field.id,
  });
}

/** Valid templates with every field type, conditions, calculations and repeating sections. */
export const templateArbitrary = fc
  .record({
    name: text,
    description: text,
    icon: fc.constantFrom(...TEMPLATE_ICONS),
    version: fc.integer({ min: 1, max: 99 }),
    header: fc.record({ title: text, subtitle: text }),
    footerItems: fc.array(fc.record({ text, align: fc.constantFrom('left', 'center', 'right') }), {
      maxLength: 3,
    }),
    accentColor: fc.constantFrom('#235EE0', '#146e4b'),
    numberPrefix: fc.constantFrom(undefined, '', 'WO-'),
    sections: fc.array(sectionProperties, { minLength: 1, maxLength: 3 }),
  })
  .map(buildLinkedTemplate);

/** The inputs that `field` can store, or null for a field that stores no value. */
export function createInputArbitrary(field: Field) {
  const wrapValue = (value) => fc.record({ value });
  switch (field.type) {
    case 'text':
    case 'multiline':
      return wrapValue(text);
    case 'number':
      return fc.constantFrom(
        { value: 0, inputText: '0' },
        { value: 0.25, inputText: '0,25' },
        { value: null, inputText: '1..2' }
      );
    case 'date':
      return wrapValue(fc.constant('2026-03-01'));
    case 'time':
      return wrapValue(fc.constant('23:59'));
    case 'datetime':
      return wrapValue(fc.constant('2026-03-29T01:30'));
    case 'checkbox':
      return wrapValue(fc.boolean());
    case 'singleChoice':
      return wrapValue(fc.constantFrom(...field.options));
    case 'multiChoice':
      return wrapValue(fc.subarray(field.options));
    case 'passFail':
      return fc.record({ value: fc.constantFrom(...PASS_FAIL_VALUES), note: makeOptional(text) });
    default:
      return null;
  }
}
