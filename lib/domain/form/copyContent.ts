import type { Environment } from '../environment';
import { mergeAnswers } from './answers';
import { countFreeAttachments } from './attachments';
import { adaptValue } from './defaults';
import { getEvaluation } from './evaluateForm';
import type { EvaluatedField } from './evaluation';
import {
  EMPTY_CONTENT,
  getAddressKey,
  getFieldKey,
  type Answer,
  type AnswerSource,
  type Attachment,
  type FormBody,
  type FormContent,
  type Row,
} from './form';
import { insertRow } from './rows';
import type { Field } from '../template/field';
import { isValueEmpty } from '../template/fieldValue';

/** A request to copy the answer of `source` into `field` in the row `rowId`. */
export type FieldCopy = { source: EvaluatedField; field: Field; rowId: string | null };

export type CopyResult = {
  content: FormContent;
  /** The new attachments in `content`. They still have their source's `filePath`. */
  copiedAttachments: Attachment[];
  /** How many photos and rows the attachment limit excluded. */
  skippedCount: number;
};

/** Signatures are never copied, and neither is a value that `field` can no longer store. */
export function isCopyable({ source, field }: FieldCopy): boolean {
  if (field.type === 'photo') return source.field.type === 'photo' && source.isAnswered;
  return !isValueEmpty(adaptValue(source, field));
}

/** Replaces the answers and attachments of the target fields, taking the attachments that fit. */
export function copyFields(
  environment: Environment,
  form: FormBody,
  requestedCopies: FieldCopy[],
  answerSource: AnswerSource = 'copied'
): CopyResult {
  const copies = requestedCopies.filter(isCopyable);
  const updatedAt = environment.getCurrentTime().toISOString();
  const answers = copies
    .filter(({ field }) => field.type !== 'photo')
    .map(({ source, field, rowId }): Answer => ({
      fieldId: field.id,
      rowId,
      value: adaptValue(source, field),
      note: source.note || undefined,
      source: answerSource,
      updatedAt,
    }));
  const targetKeys = new Set(copies.map(({ field, rowId }) => getFieldKey(field.id, rowId)));
  let content: FormContent = {
    ...mergeAnswers(form.content, answers),
    attachments: form.content.attachments.filter(
      (attachment) => !targetKeys.has(getAddressKey(attachment))
    ),
  };

  const candidates = copies.flatMap(({ source, field, rowId }) =>
    source.attachments.map((attachment) => ({
      ...attachment,
      id: environment.createId(),
      fieldId: field.id,
      rowId,
    }))
  );
  const copiedAttachments: Attachment[] = [];
  for (const attachment of candidates) {
    if (countFreeAttachments({ template: form.template, content }, attachment) <= 0) continue;
    content = { ...content, attachments: [...content.attachments, attachment] };
    copiedAttachments.push(attachment);
  }
  return { content, copiedAttachments, skippedCount: candidates.length - copiedAttachments.length };
}

/** Inserts a copy of `row` below it, with its visible answers and photos. */
export function duplicateRow(environment: Environment, form: FormBody, row: Row): CopyResult {
  const newRow = { id: environment.createId(), sectionId: row.sectionId };
  const index = form.content.rows.findIndex(({ id }) => id === row.id) + 1;
  const copies = getEvaluation(form)
    .fields.filter(({ rowId }) => rowId === row.id)
    .map((source) => ({ source, field: source.field, rowId: newRow.id }));
  return copyFields(
    environment,
    { template: form.template, content: insertRow(form, newRow, index) },
    copies,
    'user'
  );
}

/** The content of a duplicate of `form`: all of its rows, with its visible answers and photos. */
export function duplicateContent(environment: Environment, form: FormBody): CopyResult {
  const content = { ...EMPTY_CONTENT, rows: form.content.rows };
  const copies = getEvaluation(form).fields.map((source) => ({
    source,
    field: source.field,
    rowId: source.rowId,
  }));
  return copyFields(environment, { template: form.template, content }, copies);
}
