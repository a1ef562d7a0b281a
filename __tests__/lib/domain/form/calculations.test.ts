import {
  answerField,
  appendRow,
  buildField,
  buildForm,
  buildSection,
  buildTemplate,
  getEvaluatedField,
} from '../../../support/builders';

function buildCalculation(operation, operands, properties = {}) {
  return buildField({
    type: 'calculation',
    calculation: { operation, operandFieldIds: operands.map(({ id }) => id) },
    ...properties,
  });
}

function evaluateCalculation(operation, values, { type = 'number', ...properties } = {}) {
  const operands = values.map(() => buildField({ type }));
  const result = buildCalculation(operation, operands, properties);
  const form = operands.reduce(
    (current, operand, index) => answerField(current, operand, values[index]),
    buildForm(buildTemplate({ fields: [...operands, result] }))
  );
  return getEvaluatedField(form, result);
}

it.each([
  ['product', [1.5, 85.55], 128.33],
  ['product', [1.005, 1], 1.01],
  ['product', [-0.001, 1], 0],
  ['sum', [0.1, 0.2], 0.3],
  ['sum', [5, null], 5],
  ['sum', [null, null], null],
  ['average', [1, null, 2], 1.5],
  ['difference', [3, 10], -7],
  ['percentage', [336.23, 8], 26.9],
])('calculates the %s of %j as %j', (operation, values, expected) => {
  expect(evaluateCalculation(operation, values)).toMatchObject({ value: expected, flag: null });
});

it.each([
  ['time', ['08:00', '16:30'], 8.5],
  ['time', ['22:00', '06:15'], 8.25],
  ['time', ['09:00', '09:00'], 0],
  ['datetime', ['2027-01-08T22:00', '2027-01-10T01:00'], 27],
])('calculates the hours between the %s values %j as %d', (type, values, expected) => {
  expect(evaluateCalculation('hoursBetween', values, { type }).value).toBe(expected);
});

it("rounds to the field's decimalPlaces", () => {
  expect(evaluateCalculation('average', [2, 3], { decimalPlaces: 0 }).value).toBe(3);
});

it('flags a product that has only some of its operands', () => {
  expect(evaluateCalculation('product', [null, 12.5])).toMatchObject({
    value: null,
    flag: 'incompleteCalculation',
  });
});

it('sums the rounded amounts of all rows from outside their section', () => {
  const quantity = buildField({ type: 'number', defaultRule: 'fixed', defaultValue: '1.5' });
  const price = buildField({ type: 'number', defaultRule: 'fixed', defaultValue: '85.55' });
  const amount = buildCalculation('product', [quantity, price]);
  const total = buildCalculation('sum', [amount]);
  const items = buildSection([quantity, price, amount], { isRepeatable: true });

  const form = appendRow(
    buildForm(buildTemplate({ sections: [items, buildSection([total])] })),
    items
  );

  expect(getEvaluatedField(form, total).value).toBe(256.66);
});

it('does not calculate with a hidden answer', () => {
  const visible = buildField({ type: 'number' });
  const hidden = buildField({
    type: 'number',
    visibilityCondition: { fieldId: visible.id, operator: 'isEmpty' },
  });
  const total = buildCalculation('sum', [visible, hidden]);

  const form = answerField(
    answerField(buildForm(buildTemplate({ fields: [visible, hidden, total] })), hidden, 100),
    visible,
    1
  );

  expect(getEvaluatedField(form, total).value).toBe(1);
});
