import type { Locale } from '../locale';
import { formatNumberInput, parseNumberText } from '../numbers';
import { findNumberIssues } from './draftErrors';
import type { Condition, Field } from '../template/field';
import { listConditionOperators, listConditionValues } from '../template/references';
import type { TemplateIssue } from '../template/templateIssues';

/** A condition while it is edited. It keeps the operands of every operator, and numbers as typed. */
export type ConditionDraft = Pick<Condition, 'fieldId' | 'operator'> & {
  values: string[];
  numberText: string;
};

/** The most likely condition on `sourceField`. */
export function createConditionDraft(sourceField: Field): ConditionDraft {
  return {
    fieldId: sourceField.id,
    operator: listConditionOperators(sourceField)[0] ?? 'isAnswered',
    values:
      sourceField.type === 'passFail' ? ['fail'] : listConditionValues(sourceField).slice(0, 1),
    numberText: '0',
  };
}

export function toConditionDraft(condition: Condition, locale: Locale): ConditionDraft {
  return {
    fieldId: condition.fieldId,
    operator: condition.operator,
    values: 'values' in condition ? condition.values : [],
    numberText: 'value' in condition ? formatNumberInput(condition.value, locale) : '0',
  };
}

/** Unreadable number text gives NaN, which the condition's schema rejects. */
export function buildCondition(
  { fieldId, operator, values, numberText }: ConditionDraft,
  locale: Locale
): Condition {
  switch (operator) {
    case 'isAnyOf':
    case 'isNoneOf':
      return { fieldId, operator, values };
    case 'isGreaterThan':
    case 'isLessThan':
      return { fieldId, operator, value: parseNumberText(numberText, locale).value ?? NaN };
    case 'isAnswered':
    case 'isEmpty':
      return { fieldId, operator };
  }
}

export function findThresholdIssues(
  draft: ConditionDraft | undefined,
  locale: Locale
): TemplateIssue[] {
  const hasThreshold = draft !== undefined && 'value' in buildCondition(draft, locale);
  return hasThreshold ? findNumberIssues('visibilityCondition', draft.numberText, locale) : [];
}
