import type { SqlConnection } from '@/lib/ports/database';

import { insertRows } from './statements';

/** Increments the counter of `prefix`. Counters are never deleted, so a number is never reused. */
export async function takeNextFormNumber(
  connection: SqlConnection,
  prefix: string
): Promise<number> {
  const [row] = await connection.query<{ last_number: number }>(
    'SELECT last_number FROM form_counters WHERE prefix = ?',
    [prefix]
  );
  const nextNumber = (row?.last_number ?? 0) + 1;
  await insertRows(connection, 'form_counters', [{ prefix, last_number: nextNumber }], 'REPLACE');
  return nextNumber;
}
