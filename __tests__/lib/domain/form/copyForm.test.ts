import { copyForm, countCopyConflicts } from '@/lib/domain/form/copyForm';
import { getEvaluation } from '@/lib/domain/form/evaluateForm';

import {
  answerField,
  appendRow,
  attachImage,
  buildField,
  buildForm,
  buildSection,
  buildTemplate,
  environment,
} from '../../../support/builders';

function listCopiedValues(target, source, resolution = 'replace') {
  const { content } = copyForm(environment, target, source, resolution);
  return getEvaluation({ ...target, content }).fields.map(({ value }) => value);
}

describe('within one template version', () => {
  const site = buildField({ defaultRule: 'fixed', defaultValue: 'Default site' });
  const unit = buildField();
  const template = buildTemplate({ fields: [site, unit] });
  const source = answerField(answerField(buildForm(template), site, 'Depot'), unit, 'Van 12');

  it('replaces a default value without a conflict', () => {
    expect(countCopyConflicts(buildForm(template), source)).toBe(0);
    expect(listCopiedValues(buildForm(template), source, 'keepMine')).toEqual(['Depot', 'Van 12']);
  });

  it.each([
    ['Harbor', 1],
    ['Depot', 0],
    ['', 0],
  ])('counts the typed answer %j as %d conflicts', (value, expected) => {
    expect(countCopyConflicts(answerField(buildForm(template), site, value), source)).toBe(
      expected
    );
  });

  it.each([
    ['keepMine', 'Harbor'],
    ['replace', 'Depot'],
  ])('resolves a conflict with %s', (resolution, expected) => {
    expect(
      listCopiedValues(answerField(buildForm(template), site, 'Harbor'), source, resolution)
    ).toEqual([expected, 'Van 12']);
  });

  it('keeps an answer that the source left empty', () => {
    expect(
      listCopiedValues(answerField(buildForm(template), unit, 'Van 7'), buildForm(template))[1]
    ).toBe('Van 7');
  });
});

describe('into a later template version', () => {
  it('follows the id of a renamed and moved field', () => {
    const field = buildField({ label: 'Site' });
    const source = answerField(buildForm(buildTemplate({ fields: [field] })), field, 'Depot');
    const sections = [
      buildSection([buildField({ label: 'Site' })]),
      buildSection([{ ...field, label: 'Location' }]),
    ];

    expect(listCopiedValues(buildForm(buildTemplate({ sections })), source)).toEqual([
      null,
      'Depot',
    ]);
  });

  it.each([
    [
      'a removed option',
      { type: 'singleChoice', options: ['A', 'B', 'C'] },
      'C',
      { options: ['A', 'B'] },
      null,
    ],
    [
      'the removed one of several options',
      { type: 'multiChoice', options: ['A', 'B', 'C'] },
      ['A', 'C'],
      { options: ['A', 'B'] },
      ['A'],
    ],
    ['a number outside the new range', { type: 'number' }, 48, { max: 41 }, null],
    ['a value of a changed type', { type: 'text' }, 'pass', { type: 'passFail' }, null],
  ])('skips %s', (_name, properties, value, changes, expected) => {
    const field = buildField(properties);
    const source = answerField(buildForm(buildTemplate({ fields: [field] })), field, value);

    expect(
      listCopiedValues(buildForm(buildTemplate({ fields: [{ ...field, ...changes }] })), source)
    ).toEqual([expected]);
  });
});

it('keeps a checkbox that the user unchecked under keepMine', () => {
  const checkbox = buildField({ type: 'checkbox' });
  const form = buildForm(buildTemplate({ fields: [checkbox] }));

  expect(
    listCopiedValues(
      answerField(form, checkbox, false),
      answerField(form, checkbox, true),
      'keepMine'
    )
  ).toEqual([false]);
});

it("does not count a former Fail's hidden note as a conflict", () => {
  const check = buildField({ type: 'passFail' });
  const form = buildForm(buildTemplate({ fields: [check] }));

  expect(
    countCopyConflicts(
      answerField(form, check, 'pass', { note: 'Worn' }),
      answerField(form, check, 'pass')
    )
  ).toBe(0);
});

it('does not copy a hidden answer', () => {
  const toggle = buildField({ type: 'checkbox' });
  const hidden = buildField({
    visibilityCondition: { fieldId: toggle.id, operator: 'isAnswered' },
  });
  const template = buildTemplate({ fields: [toggle, hidden] });

  const { content } = copyForm(
    environment,
    buildForm(template),
    answerField(buildForm(template), hidden, 'Secret'),
    'replace'
  );

  expect(content.answers).toEqual({});
});

describe('attachments', () => {
  const photo = buildField({ type: 'photo' });
  const signature = buildField({ type: 'signature' });
  const template = buildTemplate({ fields: [photo, signature] });

  it('copies photos and no signatures', () => {
    const source = attachImage(attachImage(buildForm(template), photo), signature);
    expect(
      copyForm(environment, buildForm(template), source, 'replace').content.attachments
    ).toMatchObject([{ kind: 'photo' }]);
  });

  it('does not count photos that it copied earlier as a conflict', () => {
    const source = attachImage(buildForm(template), photo);
    const { content } = copyForm(environment, buildForm(template), source, 'replace');

    expect(countCopyConflicts({ template, content }, source)).toBe(0);
  });

  it('copies the photos that fit and counts the rest', () => {
    const source = Array.from({ length: 20 }).reduce(
      (form) => attachImage(form, photo),
      buildForm(buildTemplate({ fields: [photo] }))
    );

    const { content, skippedCount } = copyForm(environment, buildForm(template), source, 'replace');

    expect([content.attachments.length, skippedCount]).toEqual([19, 1]);
  });
});

describe('repeating sections', () => {
  const item = buildField();
  const section = buildSection([item], { isRepeatable: true });
  const template = buildTemplate({ sections: [section] });
  const source = answerField(
    appendRow(answerField(buildForm(template), item, 'Pump'), section),
    item,
    'Valve',
    { rowIndex: 1 }
  );

  it.each([
    ['replace', ['Pump', 'Valve']],
    ['keepMine', ['Hose']],
  ])('treats the rows as a whole under %s', (resolution, expected) => {
    expect(
      listCopiedValues(answerField(buildForm(template), item, 'Hose'), source, resolution)
    ).toEqual(expected);
  });

  it('counts an extra typed row as a conflict', () => {
    const target = answerField(appendRow(source, section), item, 'Hose', { rowIndex: 2 });
    expect(countCopyConflicts(target, source)).toBe(1);
  });
});
