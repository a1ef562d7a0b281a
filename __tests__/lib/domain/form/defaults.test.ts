import {
  answerField,
  appendRow,
  buildField,
  buildForm,
  buildSection,
  buildTemplate,
  getEvaluatedField,
} from '../../../support/builders';

it.each([
  [{ type: 'date', defaultRule: 'now' }, '2027-01-08'],
  [{ type: 'time', defaultRule: 'now' }, '09:41'],
  [{ type: 'datetime', defaultRule: 'now' }, '2027-01-08T09:41'],
  [{ type: 'text', defaultRule: 'fixed', defaultValue: '007' }, '007'],
  [{ type: 'number', defaultRule: 'fixed', defaultValue: '0' }, 0],
  [{ type: 'checkbox', defaultRule: 'fixed', defaultValue: 'true' }, true],
  [
    { type: 'multiChoice', options: ['A', 'B'], defaultRule: 'fixed', defaultValue: '["B"]' },
    ['B'],
  ],
  [{ type: 'number', max: 5, defaultRule: 'fixed', defaultValue: '6' }, null],
  [{ type: 'text', defaultRule: 'lastValue' }, null],
])('starts %j with %j', (properties, expected) => {
  const field = buildField(properties);
  expect(getEvaluatedField(buildForm(buildTemplate({ fields: [field] })), field).value).toEqual(
    expected
  );
});

it("starts a lastValue field with the last form's answer", () => {
  const field = buildField({ defaultRule: 'lastValue' });
  const template = buildTemplate({ fields: [field] });
  const lastForm = answerField(buildForm(template), field, 'Depot 3');

  expect(getEvaluatedField(buildForm(template, lastForm), field).value).toBe('Depot 3');
});

it('applies defaults to an added row', () => {
  const field = buildField({ type: 'time', defaultRule: 'now' });
  const section = buildSection([field], { isRepeatable: true });

  const form = appendRow(buildForm(buildTemplate({ sections: [section] })), section);

  expect(getEvaluatedField(form, field, 1).value).toBe('09:41');
});
