import {
  isFieldRequired,
  isNumericField,
  type Condition,
  type Field,
  type FieldOfType,
} from '../template/field';
import { isInRange, isValueEmpty, type FieldValue } from '../template/fieldValue';
import type { Section, Template } from '../template/template';
import { isBlank } from '../text';
import { calculateValue } from './calculations';
import { isConditionMet } from './conditions';
import type {
  EvaluatedField,
  EvaluatedRow,
  EvaluatedSection,
  Flag,
  FormEvaluation,
} from './evaluation';
import { getFieldKey, type Attachment, type FormBody, type FormContent } from './form';

type RowPosition = Pick<EvaluatedField, 'section' | 'sectionIndex' | 'rowId' | 'rowIndex'>;

/** The input of an evaluation, and the visible fields that it has evaluated so far. */
type EvaluationState = {
  content: FormContent;
  fieldsByKey: Map<string, EvaluatedField>;
  /** By field id, the values of a repeating section's field in all of its rows. */
  columns: Map<string, { section: Section; values: FieldValue[] }>;
};

const NO_ATTACHMENTS: Attachment[] = [];

function findSource(
  state: EvaluationState,
  fieldId: string,
  rowId: string | null
): EvaluatedField | undefined {
  return state.fieldsByKey.get(fieldId) ?? state.fieldsByKey.get(getFieldKey(fieldId, rowId));
}

function isVisible(
  state: EvaluationState,
  condition: Condition | undefined,
  rowId: string | null
): boolean {
  return !condition || isConditionMet(condition, findSource(state, condition.fieldId, rowId));
}

function listOperands(
  state: EvaluationState,
  field: FieldOfType<'calculation'>,
  position: RowPosition
): FieldValue[] {
  return field.calculation.operandFieldIds.flatMap((fieldId) => {
    const column = state.columns.get(fieldId);
    if (column && column.section !== position.section) return column.values;
    return [findSource(state, fieldId, position.rowId)?.value ?? null];
  });
}

function getValueFlag(field: Field, value: FieldValue): Flag | null {
  if (field.type === 'passFail') return value === 'fail' ? 'fail' : null;
  if (typeof value !== 'number' || !isNumericField(field)) return null;
  return isInRange(value, field.expectedMin, field.expectedMax) ? null : 'outsideExpectedRange';
}

function evaluateField(
  state: EvaluationState,
  field: Field,
  position: RowPosition
): EvaluatedField {
  const { section, sectionIndex, rowId, rowIndex } = position;
  const key = getFieldKey(field.id, rowId);
  const answer = state.content.answers[key];
  const calculation =
    field.type === 'calculation'
      ? calculateValue(field, listOperands(state, field, position))
      : undefined;
  const value = (calculation ?? answer)?.value ?? null;
  const flag = calculation?.isIncomplete ? 'incompleteCalculation' : getValueFlag(field, value);
  const attachments =
    field.type === 'photo' || field.type === 'signature' || flag === 'fail'
      ? state.content.attachments.filter(
          (item) => item.fieldId === field.id && item.rowId === rowId
        )
      : NO_ATTACHMENTS;
  const isAnswered = attachments.length > 0 || !isValueEmpty(value);
  return {
    key,
    field,
    section,
    sectionIndex,
    rowId,
    rowIndex,
    answer,
    value,
    note: flag === 'fail' ? (answer?.note ?? '') : '',
    attachments,
    isAnswered,
    isMissing: !isAnswered && isFieldRequired(field),
    isInvalid: !isAnswered && !isBlank(answer?.inputText),
    flag,
  };
}

function registerField(state: EvaluationState, evaluatedField: EvaluatedField): void {
  const { key, field, section, value } = evaluatedField;
  state.fieldsByKey.set(key, evaluatedField);
  if (!section.isRepeatable) return;
  const column = state.columns.get(field.id) ?? { section, values: [] };
  column.values.push(value);
  state.columns.set(field.id, column);
}

function evaluateRow(state: EvaluationState, position: RowPosition): EvaluatedRow {
  const fields: EvaluatedField[] = [];
  for (const field of position.section.fields) {
    if (!isVisible(state, field.visibilityCondition, position.rowId)) continue;
    const evaluatedField = evaluateField(state, field, position);
    registerField(state, evaluatedField);
    fields.push(evaluatedField);
  }
  return { id: position.rowId, fields };
}

export function listRowIds(content: FormContent, section: Section): (string | null)[] {
  if (!section.isRepeatable) return [null];
  return content.rows.filter((row) => row.sectionId === section.id).map((row) => row.id);
}

/**
 * Computes visibility, calculations, missing fields and flags. Rules refer only to earlier fields,
 * so one pass in display order is enough.
 */
export function evaluateForm(template: Template, content: FormContent): FormEvaluation {
  const state: EvaluationState = { content, fieldsByKey: new Map(), columns: new Map() };
  const sections: EvaluatedSection[] = [];
  template.sections.forEach((section, sectionIndex) => {
    if (!isVisible(state, section.visibilityCondition, null)) return;
    const rows = listRowIds(content, section).map((rowId, rowIndex) =>
      evaluateRow(state, { section, sectionIndex, rowId, rowIndex })
    );
    if (rows.some((row) => row.fields.length > 0)) sections.push({ section, sectionIndex, rows });
  });
  const fields = Array.from(state.fieldsByKey.values());
  return {
    sections,
    fields,
    fieldsByKey: state.fieldsByKey,
    missingFields: fields.filter(({ isMissing }) => isMissing),
    flaggedFields: fields.filter(({ flag }) => flag !== null),
    requiredCount: fields.filter(({ field }) => isFieldRequired(field)).length,
  };
}

const evaluationCache = new WeakMap<
  FormContent,
  { template: Template; evaluation: FormEvaluation }
>();

export function cacheEvaluation({ template, content }: FormBody, evaluation: FormEvaluation): void {
  evaluationCache.set(content, { template, evaluation });
}

/** `evaluateForm`, computed once for each version of a form's content. */
export function getEvaluation({ template, content }: FormBody): FormEvaluation {
  const cached = evaluationCache.get(content);
  if (cached?.template === template) return cached.evaluation;
  const evaluation = evaluateForm(template, content);
  cacheEvaluation({ template, content }, evaluation);
  return evaluation;
}
