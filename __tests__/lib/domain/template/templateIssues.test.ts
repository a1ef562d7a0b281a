import { BUILT_IN_TEMPLATES } from '@/assets/templates';
import { assertTemplateValid, findTemplateIssues } from '@/lib/domain/template/templateIssues';

import { buildField, buildSection, buildTemplate } from '../../../support/builders';

const listIssuePaths = (properties) =>
  findTemplateIssues(buildTemplate(properties)).map(({ path }) => path.join('.'));
const buildDependentField = (source, condition = { operator: 'isAnswered' }) =>
  buildField({ visibilityCondition: { fieldId: source.id, ...condition } });

it.each(BUILT_IN_TEMPLATES)('accepts the ready-made template $name', (definition) => {
  expect(() => assertTemplateValid(buildTemplate(definition))).not.toThrow();
});

it('reports a condition on a later field', () => {
  const source = buildField();
  expect(listIssuePaths({ fields: [buildDependentField(source), source] })).toEqual([
    'sections.0.fields.0.visibilityCondition',
  ]);
});

it('reports a condition on an option that its source lacks', () => {
  const source = buildField({ type: 'singleChoice', options: ['A', 'B'] });
  expect(
    listIssuePaths({
      fields: [source, buildDependentField(source, { operator: 'isAnyOf', values: ['C'] })],
    })
  ).toHaveLength(1);
});

it('reports a condition on a field of another repeating section', () => {
  const source = buildField();
  expect(
    listIssuePaths({
      sections: [
        buildSection([source], { isRepeatable: true }),
        buildSection([buildDependentField(source)]),
      ],
    })
  ).toHaveLength(1);
});

it('reports a calculation with a text operand', () => {
  const operand = buildField();
  const total = buildField({
    type: 'calculation',
    calculation: { operation: 'sum', operandFieldIds: [operand.id] },
  });
  expect(listIssuePaths({ fields: [operand, total] })).toEqual(['sections.0.fields.1.calculation']);
});

it('reports a maximum below the minimum', () => {
  expect(listIssuePaths({ fields: [buildField({ type: 'number', min: 5, max: 1 })] })).toEqual([
    'sections.0.fields.0.max',
  ]);
});

it('refuses a repeated field id', () => {
  const field = buildField();
  expect(() => assertTemplateValid(buildTemplate({ fields: [field, field] }))).toThrow('duplicate');
});

it('refuses more signatures than a form can hold', () => {
  const fields = Array.from({ length: 21 }, () => buildField({ type: 'signature' }));
  expect(() => assertTemplateValid(buildTemplate({ fields }))).toThrow('reservedCount=21');
});
