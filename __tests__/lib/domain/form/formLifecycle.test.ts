import { completeForm, renameForm, reopenForm } from '@/lib/domain/form/formLifecycle';

import {
  answerField,
  buildField,
  buildForm,
  buildTemplate,
  environment,
} from '../../../support/builders';

const customer = buildField();
const buildTitledForm = (properties = {}) =>
  buildForm(
    buildTemplate({
      name: 'Work order',
      fields: [customer],
      titleFieldId: customer.id,
      ...properties,
    })
  );

describe('title', () => {
  it('starts as the template name and the date', () => {
    expect(buildTitledForm().title).toBe('Work order · 8 Jan 2027');
  });

  it('follows the title answer', () => {
    expect(answerField(buildTitledForm(), customer, ' Harbor\nCafé ').title).toBe(
      'Harbor Café · 8 Jan 2027'
    );
  });

  it('starts with a prefixed number', () => {
    expect(
      answerField(buildTitledForm({ numberPrefix: 'WO-' }), customer, 'Harbor Café').title
    ).toBe('WO-0001 · Harbor Café');
  });

  it('stops following the answer after a rename', () => {
    expect(
      answerField(renameForm(environment, buildTitledForm(), 'Boiler'), customer, 'Harbor Café')
        .title
    ).toBe('Boiler');
  });

  it('becomes automatic again after a blank rename', () => {
    expect(
      renameForm(environment, renameForm(environment, buildTitledForm(), 'Boiler'), ' ').title
    ).toBe('Work order · 8 Jan 2027');
  });

  it('drops an answer that becomes hidden', () => {
    const toggle = buildField({ type: 'checkbox' });
    const fields = [
      toggle,
      { ...customer, visibilityCondition: { fieldId: toggle.id, operator: 'isEmpty' } },
    ];
    expect(
      answerField(answerField(buildTitledForm({ fields }), customer, 'Secret'), toggle, true).title
    ).toBe('Work order · 8 Jan 2027');
  });
});

it.each([
  ['an answer', (form) => answerField(form, customer, 'a')],
  ['a rename', (form) => renameForm(environment, form, 'a')],
  ['Finish', (form) => completeForm(environment, form)],
  ['Edit', (form) => reopenForm(environment, form)],
])('increases updatedAt for %s with a fixed clock', (_name, change) => {
  const form = buildTitledForm();
  expect(Date.parse(change(form).updatedAt)).toBeGreaterThan(Date.parse(form.updatedAt));
});

it('refuses to complete a form with a missing field', () => {
  const form = buildForm(buildTemplate({ fields: [buildField({ required: true })] }));
  expect(() => completeForm(environment, form)).toThrow('blockingCount=1');
});
