import { isNumericField, type Calculation, type Condition, type Field } from './field';
import { PASS_FAIL_VALUES } from './fieldValue';
import type { Section } from './template';

/** A field that a condition, a calculation or the form title refers to. */
export type FieldSource = { field: Field; section: Section };

export function listConditionOperators(sourceField: Field): Condition['operator'][] {
  if (sourceField.type === 'heading') return [];
  if (isNumericField(sourceField)) return ['isGreaterThan', 'isLessThan', 'isAnswered', 'isEmpty'];
  if (listConditionValues(sourceField).length > 0) {
    return ['isAnyOf', 'isNoneOf', 'isAnswered', 'isEmpty'];
  }
  return ['isAnswered', 'isEmpty'];
}

/** The stored values that `isAnyOf` and `isNoneOf` can compare `sourceField` with. */
export function listConditionValues(sourceField: Field): readonly string[] {
  if (sourceField.type === 'passFail') return PASS_FAIL_VALUES;
  return 'options' in sourceField ? sourceField.options : [];
}

/** A field of a repeating section has one value only when it is read from its own row. */
function hasSingleValue(source: FieldSource, targetSectionId: string): boolean {
  return !source.section.isRepeatable || source.section.id === targetSectionId;
}

export function canBeConditionSource(source: FieldSource, targetSectionId: string): boolean {
  return source.field.type !== 'heading' && hasSingleValue(source, targetSectionId);
}

export function isAggregateOperation(operation: Calculation['operation']): boolean {
  return operation === 'sum' || operation === 'average';
}

export function canBeOperand(
  source: FieldSource,
  operation: Calculation['operation'],
  targetSectionId: string
): boolean {
  const { field } = source;
  const isTypeSupported =
    operation === 'hoursBetween'
      ? field.type === 'time' || field.type === 'datetime'
      : isNumericField(field);
  return (
    isTypeSupported && (isAggregateOperation(operation) || hasSingleValue(source, targetSectionId))
  );
}

export function getOperandCountRange(operation: Calculation['operation']): {
  min: number;
  max: number;
} {
  if (isAggregateOperation(operation)) return { min: 1, max: Infinity };
  return { min: 2, max: operation === 'product' ? Infinity : 2 };
}

const TITLE_FIELD_TYPES: Field['type'][] = [
  'text',
  'multiline',
  'number',
  'date',
  'time',
  'datetime',
  'singleChoice',
  'multiChoice',
];

export function canBeTitleSource({ field, section }: FieldSource): boolean {
  return !section.isRepeatable && TITLE_FIELD_TYPES.includes(field.type);
}

/** `earlierSources` holds, by field id, the fields that precede the condition's owner. */
export function isConditionValid(
  condition: Condition,
  earlierSources: Map<string, FieldSource>,
  targetSectionId: string
): boolean {
  const source = earlierSources.get(condition.fieldId);
  if (!source || !canBeConditionSource(source, targetSectionId)) return false;
  if (!listConditionOperators(source.field).includes(condition.operator)) return false;
  const sourceValues = listConditionValues(source.field);
  return (
    !('values' in condition) || condition.values.every((value) => sourceValues.includes(value))
  );
}

export function isCalculationValid(
  { operation, operandFieldIds }: Calculation,
  earlierSources: Map<string, FieldSource>,
  targetSectionId: string
): boolean {
  const { min, max } = getOperandCountRange(operation);
  if (operandFieldIds.length < min || operandFieldIds.length > max) return false;
  return operandFieldIds.every((fieldId) => {
    const source = earlierSources.get(fieldId);
    return source !== undefined && canBeOperand(source, operation, targetSectionId);
  });
}

/** Every field of `sections`, by id. */
export function indexSources(sections: Section[]): Map<string, FieldSource> {
  return new Map(
    sections.flatMap((section) =>
      section.fields.map((field) => [field.id, { field, section }] as const)
    )
  );
}
