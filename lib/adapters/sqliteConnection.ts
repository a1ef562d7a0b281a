import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/lib/ports/database';

const DATABASE_NAME = 'fieldquill.db';

// expo-sqlite's transaction helpers are not used: they lose work when calls overlap.
export async function openSqliteConnection(): Promise<SqlConnection> {
  // A recreated Android activity opens the database again. By default both objects would share one
  // native connection, which closes when the first object is garbage collected.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  return {
    execute: (sql) => database.execAsync(sql),
    async run(sql, parameters) {
      await database.runAsync(sql, parameters);
    },
    query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  };
}
