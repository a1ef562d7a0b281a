import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import type { EvaluatedField } from '@/lib/domain/form/evaluation';
import type { Answer, AnswerSource, Form } from '@/lib/domain/form/form';
import type { FieldType } from '@/lib/domain/template/field';
import { foldText } from '@/lib/domain/text';
import type { SqlConnection } from '@/lib/ports/database';

import { insertRows } from './statements';

type AnswerRow = {
  form_id: string;
  field_id: string;
  row_id: string;
  value: string;
  note: string | null;
  input_text: string | null;
  source: AnswerSource;
  search_text: string | null;
  updated_at: string;
};

const SEARCHABLE_TYPES: FieldType[] = ['text', 'multiline', 'singleChoice', 'multiChoice'];

function getSearchText(visibleField: EvaluatedField | undefined): string | null {
  if (!visibleField?.isAnswered) return null;
  const { field, value, note } = visibleField;
  return foldText(SEARCHABLE_TYPES.includes(field.type) ? String(value) : note) || null;
}

function toAnswerRow(
  formId: string,
  answer: Answer,
  visibleField: EvaluatedField | undefined
): AnswerRow {
  return {
    form_id: formId,
    field_id: answer.fieldId,
    row_id: answer.rowId ?? '',
    value: JSON.stringify(answer.value),
    note: answer.note ?? null,
    input_text: answer.inputText ?? null,
    source: answer.source,
    search_text: getSearchText(visibleField),
    updated_at: answer.updatedAt,
  };
}

export async function listAnswers(connection: SqlConnection, formId: string): Promise<Answer[]> {
  const rows = await connection.query<AnswerRow>('SELECT * FROM field_values WHERE form_id = ?', [
    formId,
  ]);
  return rows.map((row) => ({
    fieldId: row.field_id,
    rowId: row.row_id || null,
    value: JSON.parse(row.value),
    note: row.note ?? undefined,
    inputText: row.input_text ?? undefined,
    source: row.source,
    updatedAt: row.updated_at,
  }));
}

/** Writes the answers whose content or visibility changed, and deletes the removed ones. */
export async function writeAnswerChanges(
  connection: SqlConnection,
  savedForm: Form,
  form: Form
): Promise<void> {
  const { answers } = form.content;
  const savedAnswers = savedForm.content.answers;
  const visibleFields = getEvaluation(form).fieldsByKey;
  const savedVisibleFields = getEvaluation(savedForm).fieldsByKey;

  // Plain loops, because this runs over every answer for each keystroke.
  const changedRows: AnswerRow[] = [];
  for (const key in answers) {
    const answer = answers[key];
    const isChanged =
      answer !== savedAnswers[key] || visibleFields.has(key) !== savedVisibleFields.has(key);
    if (answer && isChanged) changedRows.push(toAnswerRow(form.id, answer, visibleFields.get(key)));
  }
  const removedAddresses: string[][] = [];
  for (const key in savedAnswers) {
    const answer = key in answers ? undefined : savedAnswers[key];
    if (answer) removedAddresses.push([answer.fieldId, answer.rowId ?? '']);
  }

  await insertRows(connection, 'field_values', changedRows, 'REPLACE');
  if (removedAddresses.length === 0) return;
  await connection.run(
    `DELETE FROM field_values WHERE form_id = ?
     AND (field_id, row_id) IN (SELECT address.value ->> 0, address.value ->> 1 FROM json_each(?) AS address)`,
    [form.id, JSON.stringify(removedAddresses)]
  );
}

/** The visible text answers of one field in `formIds`, in the order of `formIds`. */
export async function listTextAnswers(
  connection: SqlConnection,
  formIds: string[],
  fieldId: string
): Promise<string[]> {
  const rows = await connection.query<{ value: string }>(
    `SELECT field_values.value FROM json_each(?) AS form
     JOIN field_values ON form_id = form.value AND field_id = ?
     WHERE search_text IS NOT NULL AND note IS NULL AND json_type(field_values.value) = 'text'
     ORDER BY form.key, updated_at DESC`,
    [JSON.stringify(formIds), fieldId]
  );
  return rows.map(({ value }) => JSON.parse(value));
}
