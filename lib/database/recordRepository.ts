import type { SqlConnection } from '@/lib/ports/database';

const TABLES = { template: 'templates', form: 'forms' };

export type RecordKind = keyof typeof TABLES;

export async function hasRecord(
  connection: SqlConnection,
  kind: RecordKind,
  id: string
): Promise<boolean> {
  const rows = await connection.query(`SELECT 1 FROM ${TABLES[kind]} WHERE id = ?`, [id]);
  return rows.length > 0;
}
