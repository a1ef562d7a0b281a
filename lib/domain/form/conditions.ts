import type { Condition } from '../template/field';
import type { FieldValue } from '../template/fieldValue';

type ConditionSource = { value: FieldValue; isAnswered: boolean };

function hasOverlap(value: FieldValue, conditionValues: string[]): boolean {
  return Array.isArray(value)
    ? value.some((option) => conditionValues.includes(option))
    : conditionValues.includes(String(value));
}

/** `source` is undefined when it is hidden. Only `isEmpty` holds for a hidden or unanswered source. */
export function isConditionMet(condition: Condition, source: ConditionSource | undefined): boolean {
  if (!source?.isAnswered) return condition.operator === 'isEmpty';
  switch (condition.operator) {
    case 'isAnswered':
      return true;
    case 'isEmpty':
      return false;
    case 'isAnyOf':
      return hasOverlap(source.value, condition.values);
    case 'isNoneOf':
      return !hasOverlap(source.value, condition.values);
    case 'isGreaterThan':
      return Number(source.value) > condition.value;
    case 'isLessThan':
      return Number(source.value) < condition.value;
  }
}
