import type { SqlConnection } from '@/lib/ports/database';

const TABLES = { template: 'templates', form: 'forms' };

export type RecordKind = keyof typeof TABLES;
export type RecordKey = { kind: RecordKind; id: string };
export type RecordCounts = Record<RecordKind, number>;

export async function hasRecord(
  connection: SqlConnection,
  kind: RecordKind,
  id: string
): Promise<boolean> {
  const rows = await connection.query(`SELECT 1 FROM ${TABLES[kind]} WHERE id = ?`, [id]);
  return rows.length > 0;
}

/** The user's templates and then all forms, each in the order of insertion. */
export function listUserRecords(connection: SqlConnection): Promise<RecordKey[]> {
  return connection.query<RecordKey>(
    `SELECT kind, id FROM (
       SELECT 'template' AS kind, id, rowid AS position FROM templates WHERE NOT is_built_in
       UNION ALL SELECT 'form', id, rowid FROM forms
     ) ORDER BY kind = 'form', position`
  );
}

export async function countUserRecords(connection: SqlConnection): Promise<RecordCounts> {
  const [counts] = await connection.query<RecordCounts>(
    `SELECT (SELECT count(*) FROM templates WHERE NOT is_built_in) AS template,
       (SELECT count(*) FROM forms) AS form`
  );
  return counts ?? { template: 0, form: 0 };
}
