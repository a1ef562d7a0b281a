import { DEFAULT_SETTINGS, type Settings } from '@/lib/domain/settings';
import type { SqlConnection } from '@/lib/ports/database';

import { insertRows } from './statements';

/** A setting has a row only after the user has changed it. */
export async function readChangedSettings(connection: SqlConnection): Promise<Partial<Settings>> {
  const rows = await connection.query<{ name: string; value: string }>(
    'SELECT name, value FROM settings'
  );
  return Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]));
}

export async function readSettings(connection: SqlConnection): Promise<Settings> {
  return { ...DEFAULT_SETTINGS, ...(await readChangedSettings(connection)) };
}

export function writeSettings(
  connection: SqlConnection,
  changes: Partial<Settings>
): Promise<void> {
  const rows = Object.entries(changes).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  return insertRows(connection, 'settings', rows, 'REPLACE');
}
