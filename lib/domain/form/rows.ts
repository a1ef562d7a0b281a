import type { Environment } from '../environment';
import { AppError } from '../errors';
import { LIMITS } from '../limits';
import { mergeAnswers } from './answers';
import { assertAttachmentLimit } from './attachments';
import { createDefaultAnswers } from './defaults';
import { indexAnswers, type FormBody, type FormContent, type Row } from './form';
import type { Section } from '../template/template';

export function listSectionRows(content: FormContent, sectionId: string): Row[] {
  return content.rows.filter((row) => row.sectionId === sectionId);
}

/** Inserts an empty row at `index` of `content.rows`. Throws if a limit refuses it. */
export function insertRow({ template, content }: FormBody, row: Row, index: number): FormContent {
  const rowCount = listSectionRows(content, row.sectionId).length;
  if (rowCount >= LIMITS.rowCount) {
    throw new AppError('rowLimit', `sectionId=${row.sectionId} has rowCount=${rowCount}`);
  }
  const updatedContent = { ...content, rows: content.rows.toSpliced(index, 0, row) };
  assertAttachmentLimit({ template, content: updatedContent });
  return updatedContent;
}

/** Appends a row with its default values. */
export function addRow(
  environment: Environment,
  form: FormBody,
  section: Section,
  lastForm: FormBody | null
): FormContent {
  const row = { id: environment.createId(), sectionId: section.id };
  const content = insertRow(form, row, form.content.rows.length);
  return mergeAnswers(content, createDefaultAnswers(environment, section, row.id, lastForm));
}

/** Removes rows with their answers and attachments. */
export function deleteRows(content: FormContent, rows: Row[]): FormContent {
  const rowIds = new Set<string | null>(rows.map((row) => row.id));
  return {
    rows: content.rows.filter((row) => !rowIds.has(row.id)),
    answers: indexAnswers(Object.values(content.answers).filter(({ rowId }) => !rowIds.has(rowId))),
    attachments: content.attachments.filter(({ rowId }) => !rowIds.has(rowId)),
  };
}

/** Removes `row` unless it is the only one in its section. */
export function removeRow(content: FormContent, row: Row): FormContent {
  return listSectionRows(content, row.sectionId).length > 1 ? deleteRows(content, [row]) : content;
}

/** Swaps `row` with the previous (-1) or next (1) row of its section. */
export function moveRow(content: FormContent, row: Row, offset: -1 | 1): FormContent {
  const sectionRows = listSectionRows(content, row.sectionId);
  const adjacentRow = sectionRows[sectionRows.findIndex(({ id }) => id === row.id) + offset];
  if (!adjacentRow) return content;
  const replacements = new Map([
    [row.id, adjacentRow],
    [adjacentRow.id, row],
  ]);
  return { ...content, rows: content.rows.map((item) => replacements.get(item.id) ?? item) };
}
