import { toWallClock } from '../dates';
import type { Environment } from '../environment';
import { getEvaluation } from './evaluateForm';
import type { EvaluatedField } from './evaluation';
import { indexAnswers, type Answer, type FormBody, type FormContent, type Row } from './form';
import { parseDefaultValue } from '../template/defaultValue';
import { isTemporalField, type Field } from '../template/field';
import { isValueEmpty, isValueValid, type FieldValue } from '../template/fieldValue';
import type { Section, Template } from '../template/template';

/** Returns the part of `source`'s value that `targetField` can store, or null. */
export function adaptValue(source: EvaluatedField, targetField: Field): FieldValue {
  const { field, value } = source;
  if (field.type !== targetField.type) return null;
  if (targetField.type === 'multiChoice' && Array.isArray(value)) {
    return targetField.options.filter((option) => value.includes(option));
  }
  return isValueValid(targetField, value) ? value : null;
}

/** In a repeating section, the last row that has an answer supplies the value. */
function getLastValue(field: Field, lastForm: FormBody): FieldValue {
  const { fields, fieldsByKey } = getEvaluation(lastForm);
  const source =
    fieldsByKey.get(field.id) ??
    fields.findLast((item) => item.field.id === field.id && item.isAnswered);
  return source ? adaptValue(source, field) : null;
}

function getDefaultValue(
  environment: Environment,
  field: Field,
  lastForm: FormBody | null
): FieldValue {
  switch (field.defaultRule) {
    case 'none':
      return null;
    case 'now':
      return isTemporalField(field) ? toWallClock(environment.getCurrentTime(), field.type) : null;
    case 'fixed':
      return parseDefaultValue(field);
    case 'lastValue':
      return lastForm && getLastValue(field, lastForm);
  }
}

export function createDefaultAnswers(
  environment: Environment,
  section: Section,
  rowId: string | null,
  lastForm: FormBody | null
): Answer[] {
  const updatedAt = environment.getCurrentTime().toISOString();
  return section.fields.flatMap((field): Answer[] => {
    const value = getDefaultValue(environment, field, lastForm);
    return isValueEmpty(value)
      ? []
      : [{ fieldId: field.id, rowId, value, source: 'default', updatedAt }];
  });
}

/** The content of a new form: one row for each repeating section, and every default value. */
export function createInitialContent(
  environment: Environment,
  template: Template,
  lastForm: FormBody | null
): FormContent {
  const rows: Row[] = [];
  const answers: Answer[] = [];
  for (const section of template.sections) {
    const rowId = section.isRepeatable ? environment.createId() : null;
    if (rowId !== null) rows.push({ id: rowId, sectionId: section.id });
    answers.push(...createDefaultAnswers(environment, section, rowId, lastForm));
  }
  return { answers: indexAnswers(answers), rows, attachments: [] };
}
