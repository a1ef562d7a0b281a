import type { SqlConnection, SqlValue } from '@/lib/ports/database';

/** Keys are column names from the source code. Values are always bound as parameters. */
export type ColumnValues = Record<string, SqlValue>;

// Keeps a statement far below SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 200;

/** Inserts `rows`, which all have the same keys in the same order. */
export async function insertRows(
  connection: SqlConnection,
  table: string,
  rows: ColumnValues[],
  onConflict: 'ABORT' | 'REPLACE' = 'ABORT'
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await connection.run(
      `INSERT OR ${onConflict} INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => placeholders).join(', ')}`,
      batch.flatMap((row) => Object.values(row))
    );
  }
}

export function updateRow(
  connection: SqlConnection,
  table: string,
  id: string,
  values: ColumnValues
): Promise<void> {
  const assignments = Object.keys(values).map((column) => `${column} = ?`);
  return connection.run(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(values),
    id,
  ]);
}
