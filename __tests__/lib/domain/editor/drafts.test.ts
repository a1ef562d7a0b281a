import { listTemplateSummaries } from '@/lib/database/templateRepository';
import { buildDraftField, findFieldErrors } from '@/lib/domain/editor/applyFieldDraft';
import { createConditionDraft } from '@/lib/domain/editor/conditionDraft';
import {
  changeDraftType,
  createFieldDraft,
  setDefaultAnswer,
  toFieldDraft,
} from '@/lib/domain/editor/fieldDraft';
import { getRuleScope } from '@/lib/domain/editor/ruleScope';
import { findSectionErrors } from '@/lib/domain/editor/sectionDraft';
import {
  createBlankTemplate,
  findFirstIssue,
  findSettingErrors,
} from '@/lib/domain/editor/templateDraft';
import { listFields } from '@/lib/domain/template/template';
import { loadTemplate } from '@/lib/services/templates';

import { buildField, buildSection, buildTemplate, environment } from '../../../support/builders';
import { createTestContext } from '../../../support/services';

const { locale } = environment;
const weight = buildField({ type: 'number' });
const section = buildSection([weight]);
const scope = getRuleScope([section], section.id, 'new field');

function buildDraft(type, properties = {}) {
  return { ...createFieldDraft(environment, type), label: 'Label', ...properties };
}

function buildOptions(texts: string[]) {
  return texts.map((text, index) => ({ id: String(index), text, isDefault: false }));
}

describe('buildDraftField', () => {
  it('returns every ready-made field unchanged from an unedited draft', async () => {
    const context = await createTestContext();
    const summaries = await context.database.read(listTemplateSummaries);
    const templates = await Promise.all(summaries.map(({ id }) => loadTemplate(context, id)));
    const fields = templates.flatMap(listFields);
    expect(
      fields.map((field) => buildDraftField(toFieldDraft(environment, field), locale))
    ).toEqual(fields);
  });

  it('reads bounds as people type them', () => {
    expect(
      buildDraftField(buildDraft('number', { min: '−18', max: ' 2,5 ' }), locale)
    ).toMatchObject({ min: -18, max: 2.5 });
  });

  it('trims options and skips blank ones', () => {
    const draft = buildDraft('singleChoice', { options: buildOptions([' Yes ', '', 'No']) });
    expect(buildDraftField(draft, locale).options).toEqual(['Yes', 'No']);
  });

  it("omits the previous type's settings", () => {
    const field = buildField({
      type: 'number',
      required: true,
      min: 1,
      unit: 'kg',
      defaultRule: 'fixed',
      defaultValue: '2',
    });
    const draft = changeDraftType(toFieldDraft(environment, field), 'heading');
    expect(buildDraftField(draft, locale)).toEqual(buildField({ id: field.id, type: 'heading' }));
  });

  it('keeps the default of an option that is renamed', () => {
    const draft = setDefaultAnswer(
      buildDraft('singleChoice', { defaultRule: 'fixed', options: buildOptions(['a', 'b']) }),
      { value: 'b' }
    );
    const options = draft.options.map((option) => ({ ...option, text: option.text.toUpperCase() }));
    expect(buildDraftField({ ...draft, options }, locale).defaultValue).toBe('B');
  });

  it('keeps a default that was out of range until the range was widened', () => {
    const draft = buildDraft('number', {
      max: '10',
      defaultRule: 'fixed',
      defaultValue: { value: null, inputText: '8' },
    });
    expect(buildDraftField(draft, locale).defaultValue).toBe('8');
  });

  it('stores a fixed default without a value as no default', () => {
    expect(buildDraftField(buildDraft('text', { defaultRule: 'fixed' }), locale).defaultRule).toBe(
      'none'
    );
  });
});

describe('findFieldErrors', () => {
  const tooManyOptions = buildOptions(Array.from({ length: 51 }, (_, index) => String(index)));
  const ambiguousCondition = { ...createConditionDraft(weight), numberText: '1,234' };

  it.each([
    [{ label: 'Enter a label' }, 'text', { label: ' ' }],
    [{ label: 'Use at most 120 characters' }, 'text', { label: 'x'.repeat(121) }],
    [{ helpText: 'Use at most 500 characters' }, 'text', { helpText: 'x'.repeat(501) }],
    [{ options: 'Add at least 2 options' }, 'singleChoice', { options: buildOptions(['A', '']) }],
    [
      { options: 'Each option must be different' },
      'multiChoice',
      { options: buildOptions(['A', 'A ']) },
    ],
    [{ options: 'Use at most 50 options' }, 'multiChoice', { options: tooManyOptions }],
    [{ min: 'Enter a number' }, 'number', { min: 'ten' }],
    [{ max: "The maximum can't be below the minimum" }, 'number', { min: '5', max: '4' }],
    [
      { defaultValue: 'Enter 4 or less' },
      'number',
      { max: '4', defaultRule: 'fixed', defaultValue: { value: 8 } },
    ],
    [{ calculation: 'Choose the earlier fields to calculate with' }, 'calculation', {}],
    [
      { visibilityCondition: '1,234 can be read two ways. Type 1234 or 1.234' },
      'text',
      { visibilityCondition: ambiguousCondition },
    ],
  ])('returns %j', (expected, type, properties) => {
    expect(findFieldErrors(buildDraft(type, properties), scope, locale)).toEqual(expected);
  });

  it('ignores invalid settings of another type', () => {
    expect(findFieldErrors(buildDraft('text', { min: 'ten' }), scope, locale)).toEqual({});
  });
});

it('limits a section title to 80 characters', () => {
  expect(findSectionErrors({ title: 'x'.repeat(81), isRepeatable: false }, locale)).toEqual({
    title: 'Use at most 80 characters',
  });
});

describe('findSettingErrors', () => {
  it('reports each limit at its path', () => {
    const template = {
      ...buildTemplate(),
      name: 'x'.repeat(81),
      description: 'x'.repeat(301),
      footerItems: [{ text: 'x'.repeat(121), align: 'left' }],
    };
    expect(findSettingErrors(template)).toEqual({
      name: 'Use at most 80 characters',
      description: 'Use at most 300 characters',
      'footerItems.0.text': 'Use at most 120 characters',
    });
  });

  it('does not read the sections', () => {
    const getSections = jest.fn();
    findSettingErrors(Object.defineProperty(buildTemplate(), 'sections', { get: getSections }));
    expect(getSections).not.toHaveBeenCalled();
  });
});

it('requires a name, then a field, of a blank template', () => {
  const template = createBlankTemplate(environment);
  expect(findFirstIssue(template).message).toBe('Enter a name');
  expect(findFirstIssue({ ...template, name: 'Log' }).message).toBe('Add at least one field');
});
