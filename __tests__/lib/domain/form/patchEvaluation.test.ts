import fc from 'fast-check';

import { evaluateForm, getEvaluation } from '@/lib/domain/form/evaluateForm';

import {
  answerField,
  appendRow,
  buildField,
  buildForm,
  buildSection,
  buildTemplate,
  getEvaluatedField,
} from '../../../support/builders';

const site = buildField({ required: true });
const notes = buildField({
  type: 'multiline',
  visibilityCondition: { fieldId: site.id, operator: 'isAnswered' },
});
const room = buildField({ required: true });
const rooms = buildSection([room], { isRepeatable: true });
const emptyForm = appendRow(
  buildForm(buildTemplate({ sections: [buildSection([site, notes]), rooms] })),
  rooms
);

it('agrees with a full evaluation after any sequence of text edits', () => {
  const edits = fc.array(
    fc.record({
      field: fc.constantFrom(site, notes, room),
      text: fc.constantFrom('', ' ', 'a', 'ab'),
      rowIndex: fc.nat(1),
    }),
    { size: 'medium' }
  );
  fc.assert(
    fc.property(edits, (sequence) => {
      const form = sequence.reduce(
        (current, { field, text, rowIndex }) => answerField(current, field, text, { rowIndex }),
        emptyForm
      );
      expect(getEvaluation(form)).toEqual(evaluateForm(form.template, form.content));
    }),
    { seed: 1 }
  );
});

it('does not evaluate the other fields for a keystroke in an answered text field', () => {
  const form = answerField(emptyForm, site, 'a');
  expect(getEvaluatedField(answerField(form, site, 'ab'), room)).toBe(
    getEvaluatedField(form, room)
  );
});
