import { openSqliteConnection } from '@/lib/adapters/sqliteConnection';
import type { SqlConnection } from '@/lib/ports/database';

import { useDeviceState } from '../control-panel/deviceState';

/** expo-sqlite's own web build, with writes that fail while the disk is simulated as full. */
export async function openBrowserConnection(): Promise<SqlConnection> {
  const connection = await openSqliteConnection();
  return {
    ...connection,
    // Publishes whether a transaction is open, so that a test can wait for it before a reload.
    async execute(sql) {
      document.body.dataset.isWriting = 'true';
      await connection.execute(sql);
      document.body.dataset.isWriting = String(sql.startsWith('BEGIN'));
    },
    async run(sql, parameters) {
      if (useDeviceState.getState().isDiskFull)
        throw new Error('Error code 13: database or disk is full');
      await connection.run(sql, parameters);
    },
  };
}
