import type { ProgressOptions } from '@/lib/domain/concurrency';
import type { Template } from '@/lib/domain/template/template';
import { buildCsvRecords, type CsvRecord } from '@/lib/transfer/csv/csvRecords';
import { encodeCsv } from '@/lib/transfer/csv/encodeCsv';

import type { ServiceContext } from './context';
import { loadForm } from './forms';

/** Returns the visible answers of `formIds` as a CSV file, or null if `signal` aborts the export. */
export async function exportCsv(
  context: ServiceContext,
  formIds: string[],
  { onProgress, signal }: ProgressOptions = {}
): Promise<Uint8Array | null> {
  const snapshots = new Map<string, Template>();
  const records: CsvRecord[] = [];
  for (const [index, formId] of formIds.entries()) {
    const form = await loadForm(context, formId);
    if (signal?.aborted) return null;
    // Two phones can each save a different template under one id and version.
    const { id, version, updatedAt } = form.template;
    snapshots.set(`${id}:${version}:${form.isImported ? form.id : updatedAt}`, form.template);
    records.push(...buildCsvRecords(form));
    onProgress?.(index + 1);
  }
  return encodeCsv(Array.from(snapshots.values()), records);
}
