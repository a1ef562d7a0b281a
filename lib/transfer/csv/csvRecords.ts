import { toWallClock } from '@/lib/domain/dates';
import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import type { EvaluatedField } from '@/lib/domain/form/evaluation';
import type { Form } from '@/lib/domain/form/form';
import { formatFormNumber } from '@/lib/domain/form/formTitle';
import { CHANGED_AFTER_SIGNING_TEXT } from '@/lib/domain/form/signatures';
import { isPassFailValue } from '@/lib/domain/template/fieldValue';
import { PASS_FAIL_LABELS } from '@/lib/domain/template/formatValue';
import { getSectionTitle } from '@/lib/domain/template/template';

import { getFieldColumnKey, getNoteColumnKey, type FormColumnKey } from './csvColumns';

export type CsvCell = string | number | null;

/** Cells by column key. */
export type CsvRecord = Record<string, CsvCell>;

/** Local time, in the same ISO form as a datetime answer. */
function formatLocalInstant(instant: string): string {
  return toWallClock(new Date(instant), 'datetime');
}

function toCell({ field, value, attachments }: EvaluatedField): CsvCell {
  if (field.type === 'photo') return attachments.length;
  if (field.type === 'signature') {
    return attachments[0] ? formatLocalInstant(attachments[0].createdAt) : null;
  }
  if (field.type === 'checkbox' || typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (field.type === 'passFail' && isPassFailValue(value)) return PASS_FAIL_LABELS[value];
  return Array.isArray(value) ? value.join(', ') : value;
}

function buildFieldCells(form: Form, fields: EvaluatedField[]): CsvRecord {
  const cells: CsvRecord = {};
  for (const item of fields) {
    const columnKey = getFieldColumnKey(form.template, item.field);
    const note = item.attachments[0]?.isChangedAfterSigning
      ? CHANGED_AFTER_SIGNING_TEXT
      : item.note;
    cells[columnKey] = toCell(item);
    if (note) cells[getNoteColumnKey(columnKey)] = note;
  }
  return cells;
}

/** One record, or one for each row of the repeating sections, each with the form's other answers. */
export function buildCsvRecords(form: Form): CsvRecord[] {
  const { sections, fields } = getEvaluation(form);
  const formCells: Partial<Record<FormColumnKey, CsvCell>> = {
    title: form.title,
    number: formatFormNumber(form),
    template: form.template.name,
    status: form.status === 'complete' ? 'Complete' : 'Draft',
    createdAt: formatLocalInstant(form.createdAt),
    completedAt: form.completedAt && formatLocalInstant(form.completedAt),
  };
  const sharedCells = {
    ...formCells,
    ...buildFieldCells(
      form,
      fields.filter(({ rowId }) => rowId === null)
    ),
  };
  const rowRecords = sections
    .filter(({ section }) => section.isRepeatable)
    .flatMap(({ section, sectionIndex, rows }) =>
      rows.map((row, rowIndex) => ({
        ...sharedCells,
        section: getSectionTitle(section, sectionIndex),
        row: rowIndex + 1,
        ...buildFieldCells(form, row.fields),
      }))
    );
  return rowRecords.length > 0 ? rowRecords : [sharedCells];
}
