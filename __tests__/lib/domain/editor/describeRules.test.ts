import {
  describeCalculation,
  describeCondition,
  describeRepairs,
} from '@/lib/domain/editor/describeRules';
import { indexSources } from '@/lib/domain/template/references';

import { buildField, buildSection, environment } from '../../../support/builders';

const brakes = buildField({ label: 'Brakes', type: 'passFail' });
const weight = buildField({ label: 'Weight', type: 'number', unit: 'kg' });
const tare = buildField({ label: 'Tare', type: 'number' });
const injury = buildField({ label: 'Injury', type: 'checkbox' });
const sources = indexSources([buildSection([brakes, weight, tare, injury])]);

it.each([
  [
    '“Brakes” is Fail or N/A',
    { fieldId: brakes.id, operator: 'isAnyOf', values: ['fail', 'notApplicable'] },
  ],
  ['“Weight” is more than 2.5 kg', { fieldId: weight.id, operator: 'isGreaterThan', value: 2.5 }],
  ['“Weight” is empty', { fieldId: weight.id, operator: 'isEmpty' }],
  ['“Injury” is checked', { fieldId: injury.id, operator: 'isAnswered' }],
])('describes a condition as %s', (expected, condition) => {
  expect(describeCondition(condition, sources, environment.locale)).toBe(expected);
});

it.each([
  ['Weight − Tare', 'difference', [weight.id, tare.id]],
  ['Sum of Weight', 'sum', [weight.id]],
  ['Weight × …', 'product', [weight.id]],
])('describes a calculation as %s', (expected, operation, operandFieldIds) => {
  expect(describeCalculation({ operation, operandFieldIds }, sources)).toBe(expected);
});

it('lists six repairs and counts the rest', () => {
  const lines = describeRepairs(
    Array(10).fill({ effect: 'operandRemoved', ownerName: 'Total' })
  ).split('\n');
  expect(lines.slice(5)).toEqual([
    '“Total” will lose a field from its calculation.',
    'And 4 more.',
  ]);
});
