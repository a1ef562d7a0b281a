import type { EvaluatedField, EvaluatedRow } from '@/lib/domain/form/evaluation';
import { isNumericField } from '@/lib/domain/template/field';

import { html, type Html } from '../html';
import { createBreakableBlock, type Block } from './blocks';
import type { BodyContext } from './bodyContext';
import { getFigureName } from './figures';
import type { TableColumn } from './tableColumns';
import { renderFlagNote, renderValue } from './values';

const MAX_ATOMIC_ROW_COUNT = 3;

function renderCell({ field, widthPercent }: TableColumn, content: Html | undefined): Html {
  const className = isNumericField(field) && 'numeric';
  return html`<td class="${className}" style="width: ${widthPercent.toFixed(2)}%">${content}</td>`;
}

function renderCellContent({ form, locale }: BodyContext, item: EvaluatedField): Html {
  const figureNames = item.attachments.map((attachment) => getFigureName(form, attachment));
  const references = html`<div class="muted">${figureNames.join(', ')}</div>`;
  if (item.field.type === 'photo' && item.isAnswered) return references;
  return html`${renderValue(item, locale)}${renderFlagNote(item, locale)}${references}`;
}

/** The cell of a field that is hidden in `row` is blank. */
function renderTableRow(context: BodyContext, columns: TableColumn[], row: EvaluatedRow): Html {
  const cells = columns.map((column) => {
    const item = row.fields.find(({ field }) => field === column.field);
    return renderCell(column, item && renderCellContent(context, item));
  });
  return html`<tr class="ruled">${cells}</tr>`;
}

/** Cells name their photos and scans, which the caller prints. */
export function renderTable(
  context: BodyContext,
  columns: TableColumn[],
  rows: EvaluatedRow[]
): Block {
  const headerCells = columns.map((column) =>
    renderCell(column, html`<div class="text">${column.field.label}</div>`)
  );
  const content = html`<table>
    <thead><tr class="ruled">${headerCells}</tr></thead>
    <tbody>${rows.map((row) => renderTableRow(context, columns, row))}</tbody>
  </table>`;
  return rows.length <= MAX_ATOMIC_ROW_COUNT
    ? { kind: 'atomic', content }
    : createBreakableBlock(content);
}
