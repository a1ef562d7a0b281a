import type { Locale } from '../locale';
import { formatNumberInput, parseNumberText } from '../numbers';
import { serializeDefaultValue } from '../template/defaultValue';
import { fieldSchema, type Field, type FieldType } from '../template/field';
import { parseNumberInput } from '../template/fieldValue';
import type { Template } from '../template/template';
import { findFieldRuleIssues, type TemplateIssue } from '../template/templateIssues';
import { collapseWhitespace } from '../text';
import { buildCondition, findThresholdIssues } from './conditionDraft';
import { renameConditionValues } from './dependencies';
import { findNumberIssues, indexIssues, type DraftErrors } from './draftErrors';
import { getDefaultAnswer, listFilledOptions, type FieldDraft } from './fieldDraft';
import { upsertField } from './fieldOperations';
import type { RuleScope } from './ruleScope';

const BOUND_PROPERTIES = ['min', 'max', 'expectedMin', 'expectedMax'] as const;

const PLACEHOLDER_TYPES: FieldType[] = ['text', 'multiline', 'number', 'date', 'time', 'datetime'];

export function hasPlaceholder(type: FieldType): boolean {
  return PLACEHOLDER_TYPES.includes(type);
}

/** A fixed default without a value is no default. */
function buildDefault(
  draft: FieldDraft,
  locale: Locale
): Pick<Field, 'defaultRule' | 'defaultValue'> {
  if (draft.defaultRule !== 'fixed') return { defaultRule: draft.defaultRule };
  const { value, inputText } = getDefaultAnswer(draft);
  // The control's own value is null for text that was outside the range when it was typed.
  const defaultValue = serializeDefaultValue(
    inputText === undefined ? value : parseNumberText(inputText, locale).value
  );
  return { defaultRule: defaultValue === undefined ? 'none' : 'fixed', defaultValue };
}

/** Keeps only the settings of the draft's type. The result is valid if `findFieldErrors` finds none. */
export function buildDraftField(draft: FieldDraft, locale: Locale): Field {
  const { type } = draft;
  const parseBound = (text: string): number | undefined =>
    parseNumberText(text, locale).value ?? undefined;
  const base = {
    id: draft.id,
    label: collapseWhitespace(draft.label),
    required: draft.required,
    placeholder: (hasPlaceholder(type) && draft.placeholder.trim()) || undefined,
    helpText: draft.helpText.trim() || undefined,
    visibilityCondition:
      draft.visibilityCondition && buildCondition(draft.visibilityCondition, locale),
    ...buildDefault(draft, locale),
  };
  const numericBase = {
    ...base,
    unit: draft.unit.trim() || undefined,
    unitPosition: draft.unitPosition,
    decimalPlaces: draft.decimalPlaces,
    expectedMin: parseBound(draft.expectedMin),
    expectedMax: parseBound(draft.expectedMax),
  };
  switch (type) {
    case 'text':
      return { ...base, type, inputMode: draft.inputMode };
    case 'number':
      return { ...numericBase, type, min: parseBound(draft.min), max: parseBound(draft.max) };
    case 'singleChoice':
    case 'multiChoice':
      return { ...base, type, options: listFilledOptions(draft).map(({ text }) => text) };
    case 'calculation':
      return { ...numericBase, type, required: false, calculation: draft.calculation };
    case 'heading':
      return { ...base, type, required: false };
    default:
      return { ...base, type };
  }
}

function findDefaultIssues(draft: FieldDraft, field: Field, locale: Locale): TemplateIssue[] {
  if (field.type !== 'number' || draft.defaultRule !== 'fixed') return [];
  const { value, inputText } = draft.defaultValue;
  const text = inputText ?? (typeof value === 'number' ? formatNumberInput(value, locale) : '');
  const { errorMessage } = parseNumberInput(field, text, locale);
  return errorMessage ? [{ path: ['defaultValue'], message: errorMessage }] : [];
}

/** Validates one field. Its cost does not depend on the size of the template. */
export function findFieldErrors(
  draft: FieldDraft,
  { sources, sectionId }: RuleScope,
  locale: Locale
): DraftErrors<FieldDraft> {
  const field = buildDraftField(draft, locale);
  return indexIssues([
    ...BOUND_PROPERTIES.filter((property) => property in field).flatMap((property) =>
      findNumberIssues(property, draft[property], locale)
    ),
    ...findDefaultIssues(draft, field, locale),
    ...findThresholdIssues(draft.visibilityCondition, locale),
    ...(fieldSchema.safeParse(field).error?.issues ?? []),
    ...findFieldRuleIssues(field, sources, sectionId),
  ]);
}

/** Adds or replaces the draft's field. Conditions follow the options that it renames. */
export function applyFieldDraft(
  template: Template,
  sectionId: string,
  draft: FieldDraft,
  locale: Locale
): Template {
  const renamedOptions = new Map<string, string>();
  for (const { savedText, text } of listFilledOptions(draft)) {
    if (savedText !== undefined) renamedOptions.set(savedText, text);
  }
  return renameConditionValues(
    upsertField(template, sectionId, buildDraftField(draft, locale)),
    draft.id,
    renamedOptions
  );
}
