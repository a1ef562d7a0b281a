import {
  answerField,
  appendRow,
  attachImage,
  buildField,
  buildForm,
  buildSection,
  buildTemplate,
  getEvaluatedField,
} from '../../../support/builders';

const above = buildField({ type: 'number' });
const photo = buildField({ type: 'photo' });
const otherSignature = buildField({ type: 'signature' });
const signature = buildField({ type: 'signature' });
const below = buildField();
const template = buildTemplate({ fields: [above, photo, otherSignature, signature, below] });
const signedForm = attachImage(answerField(buildForm(template), above, 2.5), signature);

const isMarked = (form, field = signature) =>
  getEvaluatedField(form, field).attachments[0].isChangedAfterSigning;

it.each([
  ['a changed answer above', answerField(signedForm, above, 3), true],
  ['a cleared answer above', answerField(signedForm, above, null), true],
  ['a new photo above', attachImage(signedForm, photo), true],
  [
    'the same value typed another way',
    answerField(signedForm, above, 2.5, { inputText: '2,50' }),
    false,
  ],
  ['a changed answer below', answerField(signedForm, below, 'Later'), false],
  ['another signature above', attachImage(signedForm, otherSignature), false],
  [
    'a change and a new signature',
    attachImage(answerField(signedForm, above, 3), signature),
    false,
  ],
])('sets isChangedAfterSigning for %s', (_name, form, expected) => {
  expect(isMarked(form)).toBe(expected);
});

it("does not mark a row's signature when another row changes", () => {
  const section = buildSection([above, signature], { isRepeatable: true });
  const form = attachImage(
    appendRow(buildForm(buildTemplate({ sections: [section] })), section),
    signature,
    { rowIndex: 1 }
  );

  expect(answerField(form, above, 1).content.attachments[0].isChangedAfterSigning).toBe(false);
});

it('marks a signature whose answers changed while it was hidden', () => {
  const conditionalSignature = buildField({
    type: 'signature',
    visibilityCondition: { fieldId: above.id, operator: 'isAnswered' },
  });
  const form = attachImage(
    answerField(buildForm(buildTemplate({ fields: [above, conditionalSignature] })), above, 1),
    conditionalSignature
  );

  expect(
    isMarked(answerField(answerField(form, above, null), above, 2), conditionalSignature)
  ).toBe(true);
});
