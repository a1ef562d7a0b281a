import { describeFlag } from '@/lib/domain/form/describeEvaluation';
import type { EvaluatedField, EvaluatedSection } from '@/lib/domain/form/evaluation';
import type { Locale } from '@/lib/domain/locale';
import { isNumericField, isTemporalField, type Field } from '@/lib/domain/template/field';

import { getValueText } from './values';

export type TableColumn = { field: Field; widthPercent: number };

/** `growth` is the column's weight when the width beyond each `minWidth` is shared out. */
type ColumnMeasurement = { field: Field; minWidth: number; growth: number };

// Widths are estimates, in characters. A cell that needs more wraps.
const TABLE_WIDTH = 86;
const CELL_PADDING = 2;
const MIN_CONTENT_WIDTH = 7;
const MAX_CELL_LINE_COUNT = 3;

function getMaxLength(texts: string[]): number {
  return texts.reduce((maxLength, text) => Math.max(maxLength, text.length), 0);
}

/** The width at which `text` takes at most `MAX_CELL_LINE_COUNT` lines and no word is split. */
function getWrappedWidth(text: string): number {
  if (text.split('\n').length > MAX_CELL_LINE_COUNT) return Infinity;
  return Math.max(text.length / MAX_CELL_LINE_COUNT, getMaxLength(text.split(/\s/)));
}

function measureColumn(field: Field, cells: EvaluatedField[], locale: Locale): ColumnMeasurement {
  const values = cells.map((cell) => getValueText(cell, locale));
  const texts = [field.label, ...values, ...cells.map((cell) => describeFlag(cell, locale))];
  const isSingleLine = isNumericField(field) || isTemporalField(field);
  const contentWidth = Math.max(
    MIN_CONTENT_WIDTH,
    isSingleLine ? getMaxLength(values) : 0,
    ...texts.map(getWrappedWidth)
  );
  const growth = Math.max(0, getMaxLength(texts) - contentWidth) + CELL_PADDING;
  return { field, minWidth: contentWidth + CELL_PADDING, growth };
}

/** Leaves out the fields that are hidden in every row. */
function measureColumns({ section, rows }: EvaluatedSection, locale: Locale): ColumnMeasurement[] {
  const cellsByField = new Map<Field, EvaluatedField[]>(section.fields.map((field) => [field, []]));
  for (const cell of rows.flatMap(({ fields }) => fields)) cellsByField.get(cell.field)?.push(cell);
  return Array.from(cellsByField)
    .filter(([, cells]) => cells.length > 0)
    .map(([field, cells]) => measureColumn(field, cells, locale));
}

/** The columns of a repeating section, or null if its fields or answers do not fit a table. */
export function layOutColumns(section: EvaluatedSection, locale: Locale): TableColumn[] | null {
  const columns = measureColumns(section, locale);
  if (columns.some(({ field }) => field.type === 'heading' || field.type === 'signature')) {
    return null;
  }
  const freeWidth = TABLE_WIDTH - columns.reduce((sum, { minWidth }) => sum + minWidth, 0);
  if (freeWidth < 0) return null;
  const totalGrowth = columns.reduce((sum, { growth }) => sum + growth, 0);
  return columns.map(({ field, minWidth, growth }) => ({
    field,
    widthPercent: (100 * (minWidth + (freeWidth * growth) / totalGrowth)) / TABLE_WIDTH,
  }));
}
