import { openSqliteConnection } from '@/lib/adapters/sqliteConnection';
import type { SqlConnection } from '@/lib/ports/database';

import { useDeviceState } from '../control-panel/deviceState';

/** expo-sqlite's own web build, with writes that fail while the disk is simulated as full. */
export async function openBrowserConnection(): Promise<SqlConnection> {
  const connection = await openSqliteConnection();
  return {
    ...connection,
    async run(sql, parameters) {
      if (useDeviceState.getState().isDiskFull)
        throw new Error('Error code 13: database or disk is full');
      await connection.run(sql, parameters);
    },
  };
}
