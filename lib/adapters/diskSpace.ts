import { Paths } from 'expo-file-system';

import { wrapError } from '@/lib/domain/errors';
import type { SqlConnection } from '@/lib/ports/database';

// The reported free space can include blocks that are reserved for the system.
const LOW_SPACE_BYTES = 50 * 1024 * 1024;

/** Rethrows a failed write. iOS localizes its full-disk message, so free space identifies that case. */
export function throwWriteError(error: unknown): never {
  const availableBytes = Paths.availableDiskSpace ?? Infinity;
  throw availableBytes < LOW_SPACE_BYTES ? wrapError(error, 'notEnoughSpace') : error;
}

/** SQLite can report a full disk as "disk I/O error". */
export function addDiskFullDetection(connection: SqlConnection): SqlConnection {
  return {
    execute: (sql) => connection.execute(sql).catch(throwWriteError),
    run: (sql, parameters) => connection.run(sql, parameters).catch(throwWriteError),
    query: connection.query,
  };
}
