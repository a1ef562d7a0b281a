import {
  indexAnswers,
  type Attachment,
  type Form,
  type FormContent,
  type Row,
} from '@/lib/domain/form/form';
import type { SqlConnection } from '@/lib/ports/database';

import { listAnswers, writeAnswerChanges } from './answerRepository';
import { insertRows } from './statements';

type AttachmentRow = Omit<Attachment, 'isChangedAfterSigning'> & { isChangedAfterSigning: number };

async function listAttachments(connection: SqlConnection, formId: string): Promise<Attachment[]> {
  const rows = await connection.query<AttachmentRow>(
    `SELECT id, field_id AS fieldId, row_id AS rowId, kind, file_path AS filePath, width, height,
       bytes, caption, is_changed_after_signing AS isChangedAfterSigning, created_at AS createdAt
     FROM attachments WHERE form_id = ? ORDER BY position`,
    [formId]
  );
  return rows.map((row) => ({ ...row, isChangedAfterSigning: Boolean(row.isChangedAfterSigning) }));
}

async function replaceAttachments(connection: SqlConnection, form: Form): Promise<void> {
  const rows = form.content.attachments.map((attachment, position) => ({
    form_id: form.id,
    id: attachment.id,
    field_id: attachment.fieldId,
    row_id: attachment.rowId,
    position,
    kind: attachment.kind,
    file_path: attachment.filePath,
    width: attachment.width,
    height: attachment.height,
    bytes: attachment.bytes,
    caption: attachment.caption,
    is_changed_after_signing: Number(attachment.isChangedAfterSigning),
    created_at: attachment.createdAt,
  }));
  await connection.run('DELETE FROM attachments WHERE form_id = ?', [form.id]);
  await insertRows(connection, 'attachments', rows);
}

async function replaceRepeatingRows(connection: SqlConnection, form: Form): Promise<void> {
  const rows = form.content.rows.map(({ id, sectionId }, position) => ({
    form_id: form.id,
    id,
    section_id: sectionId,
    position,
  }));
  await connection.run('DELETE FROM form_rows WHERE form_id = ?', [form.id]);
  await insertRows(connection, 'form_rows', rows);
}

export async function readContent(connection: SqlConnection, formId: string): Promise<FormContent> {
  return {
    answers: indexAnswers(await listAnswers(connection, formId)),
    rows: await connection.query<Row>(
      'SELECT id, section_id AS sectionId FROM form_rows WHERE form_id = ? ORDER BY position',
      [formId]
    ),
    attachments: await listAttachments(connection, formId),
  };
}

/** Forms are immutable, so a part that has the same identity in both is unchanged. */
export async function writeContentChanges(
  connection: SqlConnection,
  savedForm: Form,
  form: Form
): Promise<void> {
  if (form.content.rows !== savedForm.content.rows) await replaceRepeatingRows(connection, form);
  if (form.content.attachments !== savedForm.content.attachments) {
    await replaceAttachments(connection, form);
  }
  await writeAnswerChanges(connection, savedForm, form);
}
