import type { Locale } from '../locale';
import type { RuleRepair } from './dependencies';
import type { Calculation, Condition, Field } from '../template/field';
import { formatValue } from '../template/formatValue';
import type { FieldSource } from '../template/references';

const OPERATOR_TEXTS: Record<Condition['operator'], string> = {
  isAnyOf: 'is',
  isNoneOf: 'is not',
  isGreaterThan: 'is more than',
  isLessThan: 'is less than',
  isAnswered: 'is answered',
  isEmpty: 'is empty',
};

export function describeOperator(operator: Condition['operator'], sourceField: Field): string {
  if (sourceField.type !== 'checkbox') return OPERATOR_TEXTS[operator];
  return operator === 'isAnswered' ? 'is checked' : 'is not checked';
}

/** Returns a clause such as "“Flue is clear” is Fail". */
export function describeCondition(
  condition: Condition,
  sources: Map<string, FieldSource>,
  locale: Locale
): string {
  const field = sources.get(condition.fieldId)?.field;
  if (!field) return '';
  const clause = `“${field.label}” ${describeOperator(condition.operator, field)}`;
  if ('value' in condition) return `${clause} ${formatValue(field, condition.value, locale)}`;
  if (!('values' in condition)) return clause;
  return `${clause} ${condition.values.map((value) => formatValue(field, value, locale)).join(' or ')}`;
}

/** Returns a formula such as "Quantity × Price". An operand that is not chosen yet is an ellipsis. */
export function describeCalculation(
  { operation, operandFieldIds }: Calculation,
  sources: Map<string, FieldSource>
): string {
  const labels = operandFieldIds.map((fieldId) => sources.get(fieldId)?.field.label);
  const [first = '…', second = '…', ...otherLabels] = labels;
  switch (operation) {
    case 'sum':
      return labels.length > 1 ? labels.join(' + ') : `Sum of ${first}`;
    case 'average':
      return `Average of ${labels.join(', ') || first}`;
    case 'product':
      return [first, second, ...otherLabels].join(' × ');
    case 'difference':
      return `${first} − ${second}`;
    case 'percentage':
      return `${first} × ${second} ÷ 100`;
    case 'hoursBetween':
      return `Hours from ${first} to ${second}`;
  }
}

function describeRepair({ effect, ownerName }: RuleRepair): string {
  switch (effect) {
    case 'conditionRemoved':
      return `“${ownerName}” will lose its Show if rule and always show.`;
    case 'conditionValueRemoved':
      return `The Show if rule of “${ownerName}” will lose an option.`;
    case 'operandRemoved':
      return `“${ownerName}” will lose a field from its calculation.`;
    case 'titleFieldRemoved':
      return 'Forms will be named after the template, not after an answer.';
  }
}

const LISTED_REPAIR_COUNT = 6;

/** One sentence a line. */
export function describeRepairs(repairs: RuleRepair[]): string {
  const lines = repairs.slice(0, LISTED_REPAIR_COUNT).map(describeRepair);
  if (repairs.length > lines.length) lines.push(`And ${repairs.length - lines.length} more.`);
  return lines.join('\n');
}
