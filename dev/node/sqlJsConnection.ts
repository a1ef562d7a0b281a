import type { Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/lib/ports/database';

import { requireNodeModule } from './requireNodeModule';

const openDatabases: Database[] = [];

/** Frees every database. The garbage collector does not reclaim WebAssembly memory. */
export function closeSqlJsDatabases(): void {
  openDatabases.splice(0).forEach((database) => database.close());
}

/** Opens an empty in-memory database on SQLite's WebAssembly build. */
export async function openSqlJsConnection(): Promise<SqlConnection> {
  const initSqlJs: typeof import('sql.js') = requireNodeModule('sql.js');
  const database = new (await initSqlJs()).Database();
  openDatabases.push(database);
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
