import type { RecordCounts } from '@/lib/database/recordRepository';
import { formatCount } from '@/lib/domain/text';

/** Returns "12 forms and 1 template", and an empty string if both counts are 0. */
export function describeRecords(counts: RecordCounts): string {
  return (['form', 'template'] as const)
    .filter((kind) => counts[kind] > 0)
    .map((kind) => formatCount(counts[kind], kind))
    .join(' and ');
}
