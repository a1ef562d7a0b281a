import { AppError } from '@/lib/domain/errors';
import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import { EMPTY_CONTENT, hasUserInput, type Form, type FormStatus } from '@/lib/domain/form/form';
import { formatFormNumber } from '@/lib/domain/form/formTitle';
import { foldText, joinParts } from '@/lib/domain/text';
import type { SqlConnection } from '@/lib/ports/database';

import { readContent, writeContentChanges } from './formContentRepository';
import { insertRows, updateRow, type ColumnValues } from './statements';

type FormRow = {
  template_id: string | null;
  template: string;
  title: string;
  is_title_custom: number;
  sequence_number: number | null;
  status: FormStatus;
  is_imported: number;
  created_at: string;
  updated_at: string;
  completed_at: string | null;
};

/** The columns that a change of the form can affect, the derived ones that lists read included. */
function toMutableColumns(form: Form): ColumnValues {
  const { missingFields, flaggedFields } = getEvaluation(form);
  return {
    title: form.title,
    search_text: foldText(joinParts([form.title, form.template.name, formatFormNumber(form)])),
    is_title_custom: Number(form.isTitleCustom),
    status: form.status,
    missing_required_count: missingFields.length,
    flagged_count: flaggedFields.length,
    has_user_input: Number(form.status === 'complete' || hasUserInput(form.content)),
    updated_at: form.updatedAt,
    completed_at: form.completedAt,
  };
}

export async function insertForm(connection: SqlConnection, form: Form): Promise<void> {
  const { template } = form;
  await insertRows(connection, 'forms', [
    {
      id: form.id,
      template_id: form.templateId,
      template_version: template.version,
      template_name: template.name,
      template_icon: template.icon,
      sequence_number: form.sequenceNumber,
      is_imported: Number(form.isImported),
      created_at: form.createdAt,
      ...toMutableColumns(form),
    },
  ]);
  await insertRows(connection, 'form_snapshots', [
    { form_id: form.id, logo_path: template.header.logoPath, template: JSON.stringify(template) },
  ]);
  await writeContentChanges(connection, { ...form, content: EMPTY_CONTENT }, form);
}

/** Writes what differs between `savedForm`, which the database holds, and `form`. */
export async function writeFormChanges(
  connection: SqlConnection,
  savedForm: Form,
  form: Form
): Promise<void> {
  await updateRow(connection, 'forms', form.id, toMutableColumns(form));
  await writeContentChanges(connection, savedForm, form);
}

export async function findForm(connection: SqlConnection, id: string): Promise<Form | null> {
  const [row] = await connection.query<FormRow>(
    'SELECT * FROM forms JOIN form_snapshots ON form_id = id WHERE id = ?',
    [id]
  );
  if (!row) return null;
  return {
    id,
    templateId: row.template_id,
    template: JSON.parse(row.template),
    title: row.title,
    isTitleCustom: Boolean(row.is_title_custom),
    sequenceNumber: row.sequence_number,
    status: row.status,
    isImported: Boolean(row.is_imported),
    content: await readContent(connection, id),
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    completedAt: row.completed_at,
  };
}

export async function getForm(connection: SqlConnection, id: string): Promise<Form> {
  const form = await findForm(connection, id);
  if (!form) throw new AppError('formNotFound', `no form with id=${id}`);
  return form;
}

/** Ids of the newest forms of a template in which this user entered something. */
export async function listRecentFormIds(
  connection: SqlConnection,
  query: { templateId: string | null; excludedFormId: string | null; limit: number }
): Promise<string[]> {
  const rows = await connection.query<{ id: string }>(
    `SELECT id FROM forms
     WHERE template_id = ? AND id IS NOT ? AND has_user_input AND NOT is_imported
     ORDER BY created_at DESC, updated_at DESC, rowid DESC LIMIT ?`,
    [query.templateId, query.excludedFormId, query.limit]
  );
  return rows.map(({ id }) => id);
}

export async function findLastForm(
  connection: SqlConnection,
  templateId: string | null,
  excludedFormId: string | null
): Promise<Form | null> {
  const [id] = await listRecentFormIds(connection, { templateId, excludedFormId, limit: 1 });
  return id === undefined ? null : findForm(connection, id);
}

export function deleteFormsByIds(connection: SqlConnection, ids: string[]): Promise<void> {
  return connection.run('DELETE FROM forms WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}

/** Links the forms whose snapshot is of `templateId` to that template, which was missing until now. */
export function linkFormsToTemplate(connection: SqlConnection, templateId: string): Promise<void> {
  return connection.run(
    `UPDATE forms SET template_id = ? WHERE template_id IS NULL
     AND (SELECT template ->> 'id' FROM form_snapshots WHERE form_id = forms.id) = ?`,
    [templateId, templateId]
  );
}
