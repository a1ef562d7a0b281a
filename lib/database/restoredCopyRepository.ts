import type { SqlConnection } from '@/lib/ports/database';

import { insertRows } from './statements';

/** One version of a template or form in a backup. */
type SourceVersion = { id: string; updatedAt: string };

/** Whether an earlier restore added `source` as a copy that still exists. */
export async function hasRestoredCopy(
  connection: SqlConnection,
  source: SourceVersion
): Promise<boolean> {
  const rows = await connection.query(
    `SELECT 1 FROM restored_copies WHERE source_id = ? AND source_updated_at = ?
       AND (copy_id IN (SELECT id FROM templates) OR copy_id IN (SELECT id FROM forms))`,
    [source.id, source.updatedAt]
  );
  return rows.length > 0;
}

export function insertRestoredCopy(
  connection: SqlConnection,
  source: SourceVersion,
  copyId: string
): Promise<void> {
  const row = { source_id: source.id, source_updated_at: source.updatedAt, copy_id: copyId };
  return insertRows(connection, 'restored_copies', [row], 'REPLACE');
}
