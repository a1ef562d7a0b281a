import { Decimal } from 'decimal.js';
import { unparse } from 'papaparse';

import type { Template } from '@/lib/domain/template/template';

import { buildCsvHeaders, listCsvColumns } from './csvColumns';
import type { CsvCell, CsvRecord } from './csvRecords';

const BYTE_ORDER_MARK = '\ufeff';

// Papa's default pattern escapes a negative number, and misses a formula with leading spaces.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)\s*[=+\-@＝＋－＠]/;

// Prints without an exponent.
const PlainDecimal = Decimal.clone({ toExpNeg: -400, toExpPos: 400 });

function toPapaValue(cell: CsvCell | undefined): unknown {
  return typeof cell === 'number' ? new PlainDecimal(cell) : cell;
}

/** `snapshots` holds each template version that `records` came from. */
export function encodeCsv(snapshots: Template[], records: CsvRecord[]): Uint8Array {
  const columns = listCsvColumns(snapshots).filter(
    ({ key, isOptional }) => !isOptional || records.some((record) => (record[key] ?? null) !== null)
  );
  const text = unparse(
    {
      fields: buildCsvHeaders(columns),
      data: records.map((record) => columns.map(({ key }) => toPapaValue(record[key]))),
    },
    // Quoted text stays in one cell in a spreadsheet that also splits at semicolons.
    { escapeFormulae: FORMULA_PATTERN, quotes: (value) => typeof value === 'string' }
  );
  return new TextEncoder().encode(BYTE_ORDER_MARK + text);
}
