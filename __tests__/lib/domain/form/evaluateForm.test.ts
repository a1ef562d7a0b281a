import { describeFieldLocation, describePassRate } from '@/lib/domain/form/describeEvaluation';
import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import { listBlockingFields } from '@/lib/domain/form/evaluation';

import {
  answerField,
  appendRow,
  attachImage,
  buildField,
  buildForm,
  buildSection,
  buildTemplate,
  environment,
  getEvaluatedField,
} from '../../../support/builders';

const buildFormWith = (...fields) => buildForm(buildTemplate({ fields }));

describe('missing fields', () => {
  it.each([
    [{ type: 'text' }, null, true],
    [{ type: 'text' }, '', true],
    [{ type: 'text' }, ' \n', true],
    [{ type: 'text' }, 'a', false],
    [{ type: 'number' }, 0, false],
    [{ type: 'checkbox' }, false, true],
    [{ type: 'checkbox' }, true, false],
    [{ type: 'multiChoice', options: ['A', 'B'] }, [], true],
    [{ type: 'passFail' }, 'notApplicable', false],
  ])('a required %j with %j has isMissing=%j', (properties, value, expected) => {
    const field = buildField({ ...properties, required: true });
    expect(
      getEvaluatedField(answerField(buildFormWith(field), field, value), field).isMissing
    ).toBe(expected);
  });

  it('never counts a heading as required', () => {
    expect(
      getEvaluation(buildFormWith(buildField({ type: 'heading', required: true }))).requiredCount
    ).toBe(0);
  });

  it.each(['photo', 'signature'])('counts a %s field with an attachment as answered', (type) => {
    const field = buildField({ type, required: true });
    expect(getEvaluation(attachImage(buildFormWith(field), field)).missingFields).toEqual([]);
  });

  it('blocks Finish for invalid text in an optional number, without counting it as missing', () => {
    const field = buildField({ type: 'number' });
    const evaluation = getEvaluation(
      answerField(buildFormWith(field), field, null, { inputText: '4x' })
    );
    expect(listBlockingFields(evaluation)).toMatchObject([{ field, isMissing: false }]);
  });
});

describe('flags', () => {
  const check = buildField({ type: 'passFail', required: true });

  it('flags a Fail without blocking Finish', () => {
    const evaluation = getEvaluation(answerField(buildFormWith(check), check, 'fail'));
    expect(evaluation.flaggedFields).toHaveLength(1);
    expect(listBlockingFields(evaluation)).toEqual([]);
  });

  it.each([
    [5, null],
    [5.1, 'outsideExpectedRange'],
    [-1, 'outsideExpectedRange'],
  ])('gives %d in the expected range 0 to 5 the flag %j', (value, expected) => {
    const field = buildField({ type: 'number', expectedMin: 0, expectedMax: 5 });
    expect(getEvaluatedField(answerField(buildFormWith(field), field, value), field).flag).toBe(
      expected
    );
  });

  it("hides a Fail's note and photos once it is a Pass", () => {
    const failedForm = attachImage(
      answerField(buildFormWith(check), check, 'fail', { note: 'Worn' }),
      check
    );
    expect(getEvaluatedField(answerField(failedForm, check, 'pass'), check)).toMatchObject({
      note: '',
      attachments: [],
    });
  });

  it('shows the note again when the item fails again', () => {
    const passedForm = answerField(
      answerField(buildFormWith(check), check, 'fail', { note: 'Worn' }),
      check,
      'pass'
    );
    expect(getEvaluatedField(answerField(passedForm, check, 'fail'), check).note).toBe('Worn');
  });

  it('excludes N/A from the pass rate', () => {
    const fields = ['pass', 'pass', 'pass', 'pass', 'fail', 'notApplicable'].map((defaultValue) =>
      buildField({ type: 'passFail', defaultRule: 'fixed', defaultValue })
    );
    expect(describePassRate(getEvaluation(buildFormWith(...fields)))).toBe('4 of 5 passed (80%)');
  });
});

describe('conditions', () => {
  const CHOICE = { type: 'singleChoice', options: ['A', 'B'] };

  it.each([
    [CHOICE, 'A', { operator: 'isAnyOf', values: ['A'] }, true],
    [CHOICE, 'B', { operator: 'isAnyOf', values: ['A'] }, false],
    [CHOICE, 'B', { operator: 'isNoneOf', values: ['A'] }, true],
    [CHOICE, null, { operator: 'isNoneOf', values: ['A'] }, false],
    [CHOICE, null, { operator: 'isEmpty' }, true],
    [{ ...CHOICE, type: 'multiChoice' }, ['A', 'B'], { operator: 'isAnyOf', values: ['B'] }, true],
    [{ type: 'passFail' }, 'fail', { operator: 'isAnyOf', values: ['fail'] }, true],
    [{ type: 'checkbox' }, false, { operator: 'isEmpty' }, true],
    [{ type: 'number' }, 0, { operator: 'isAnswered' }, true],
    [{ type: 'number' }, 5, { operator: 'isGreaterThan', value: 5 }, false],
    [{ type: 'number' }, 4, { operator: 'isLessThan', value: 5 }, true],
    [{ type: 'number' }, null, { operator: 'isLessThan', value: 5 }, false],
  ])('source %j with %j under %j gives visibility %j', (properties, value, condition, expected) => {
    const source = buildField(properties);
    const target = buildField({ visibilityCondition: { fieldId: source.id, ...condition } });
    expect(
      getEvaluatedField(answerField(buildFormWith(source, target), source, value), target) !==
        undefined
    ).toBe(expected);
  });

  const toggle = buildField({ type: 'checkbox' });
  const visibilityCondition = { fieldId: toggle.id, operator: 'isAnswered' };
  const detail = buildField({ required: true, visibilityCondition });

  it('does not require a hidden field', () => {
    expect(getEvaluation(buildFormWith(toggle, detail)).requiredCount).toBe(0);
  });

  it('treats a hidden answer as empty in later rules', () => {
    const followUp = buildField({
      visibilityCondition: { fieldId: detail.id, operator: 'isAnswered' },
    });
    expect(
      getEvaluatedField(
        answerField(buildFormWith(toggle, detail, followUp), detail, 'Kept'),
        followUp
      )
    ).toBeUndefined();
  });

  it('shows a hidden answer again when its condition holds', () => {
    const form = answerField(buildFormWith(toggle, detail), detail, 'Kept');
    expect(getEvaluatedField(answerField(form, toggle, true), detail).value).toBe('Kept');
  });

  it('omits a hidden section', () => {
    const sections = [
      buildSection([toggle]),
      buildSection([buildField()], { visibilityCondition }),
      buildSection([buildField()]),
    ];
    expect(
      getEvaluation(buildForm(buildTemplate({ sections }))).sections.map(
        ({ sectionIndex }) => sectionIndex
      )
    ).toEqual([0, 2]);
  });

  describe('in a repeating section', () => {
    const room = buildField();
    const section = buildSection([room, toggle, detail], { title: 'Rooms', isRepeatable: true });
    const twoRowForm = appendRow(buildForm(buildTemplate({ sections: [section] })), section);
    const evaluation = getEvaluation(
      answerField(answerField(twoRowForm, room, 'Kitchen', { rowIndex: 1 }), toggle, true, {
        rowIndex: 1,
      })
    );

    it('applies a source to its own row only', () => {
      expect(evaluation.missingFields).toMatchObject([{ field: detail, rowIndex: 1 }]);
    });

    it('names the row of a missing field', () => {
      expect(
        describeFieldLocation(evaluation, evaluation.missingFields[0], environment.locale)
      ).toBe('Rooms · Row 2 · Kitchen');
    });
  });
});
