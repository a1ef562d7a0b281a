import type { SqlConnection } from '@/lib/ports/database';

import { insertRows } from './statements';

type FormCounter = { prefix: string; lastNumber: number };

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

export function listFormCounters(connection: SqlConnection): Promise<FormCounter[]> {
  return connection.query<FormCounter>(
    'SELECT prefix, last_number AS lastNumber FROM form_counters'
  );
}

/** Sets the counter of `prefix` to `lastNumber`, unless it is already higher. */
export function raiseFormCounter(
  connection: SqlConnection,
  { prefix, lastNumber }: FormCounter
): Promise<void> {
  return connection.run(
    `INSERT INTO form_counters (prefix, last_number) VALUES (?, ?)
     ON CONFLICT (prefix) DO UPDATE SET last_number = max(last_number, excluded.last_number)`,
    [prefix, lastNumber]
  );
}
