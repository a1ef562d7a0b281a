import { createTaskQueue } from '@/lib/domain/concurrency';
import { AppError } from '@/lib/domain/errors';
import type { SqlConnection } from '@/lib/ports/database';

import { MIGRATIONS } from './migrations';

type Operation<Result> = (connection: SqlConnection) => Promise<Result>;

/**
 * Runs operations one at a time on one connection, so a read never sees an open transaction.
 * An operation must not call `read` or `write`: it would wait for itself.
 */
export type Database = {
  read: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Runs `operation` in a transaction. With `isSilent`, subscribers are not notified. */
  write: <Result>(operation: Operation<Result>, options?: { isSilent: boolean }) => Promise<Result>;
  /** Calls `listener` after each commit. Returns a function that unsubscribes it. */
  subscribe: (listener: () => void) => () => void;
};

async function runTransaction<Result>(
  connection: SqlConnection,
  operation: Operation<Result>
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and the ROLLBACK error would replace the cause.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new AppError(
      'databaseTooNew',
      `user_version=${storedVersion} exceeds ${MIGRATIONS.length}`
    );
  }
  for (const [version, migration] of MIGRATIONS.entries()) {
    if (version < storedVersion) continue;
    await runTransaction(connection, () =>
      connection.execute(`${migration}\nPRAGMA user_version = ${version + 1};`)
    );
  }
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await connection.execute('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  await applyMigrations(connection);
  const enqueueOperation = createTaskQueue();
  const listeners = new Set<() => void>();
  return {
    read: (operation) => enqueueOperation(() => operation(connection)),
    async write(operation, options) {
      const result = await enqueueOperation(() => runTransaction(connection, operation));
      if (!options?.isSilent) listeners.forEach((listener) => listener());
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
