import { openSqliteConnection } from '@/lib/adapters/sqliteConnection';
import type { SqlConnection } from '@/lib/ports/database';

import { useDeviceState } from '../control-panel/deviceState';

/** Publishes whether a statement is running, so that tests and benchmarks can wait for a save. */
async function trackStatement<Result>(statement: Promise<Result>): Promise<Result> {
  document.body.dataset.isDatabaseBusy = 'true';
  try {
    return await statement;
  } finally {
    document.body.dataset.isDatabaseBusy = 'false';
  }
}

/** expo-sqlite's own web build, with writes that fail while the disk is simulated as full. */
export async function openBrowserConnection(): Promise<SqlConnection> {
  const connection = await openSqliteConnection();
  return {
    execute: (sql) => trackStatement(connection.execute(sql)),
    query: (sql, parameters) => trackStatement(connection.query(sql, parameters)),
    async run(sql, parameters) {
      if (useDeviceState.getState().isDiskFull) throw new Error('database or disk is full');
      await trackStatement(connection.run(sql, parameters));
    },
  };
}
