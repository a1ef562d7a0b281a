import type { SqlConnection, SqlValue } from '@/lib/ports/database';

import { requireNodeModule } from './requireNodeModule';

/** Opens an empty in-memory database on SQLite's WebAssembly build. */
export async function openSqlJsConnection(): Promise<SqlConnection> {
  const initSqlJs: typeof import('sql.js') = requireNodeModule('sql.js');
  const database = new (await initSqlJs()).Database();
  return {
    async execute(sql) {
      database.exec(sql);
    },
    async run(sql, parameters) {
      database.run(sql, parameters);
    },
    async query<Row>(sql: string, parameters: SqlValue[] = []) {
      const rows: Row[] = [];
      database.each(
        sql,
        parameters,
        (row) => rows.push({ ...row } as Row),
        () => undefined
      );
      return rows;
    },
  };
}
