import { join } from 'node:path';

import { openNodeDirectory } from '@/dev/node/externalFilePorts';
import { createBackup } from '@/lib/services/backup/createBackup';
import { previewRestore } from '@/lib/services/backup/findBackups';
import { restoreBackup } from '@/lib/services/backup/restoreBackup';
import type { ServiceContext } from '@/lib/services/context';

import { createTemporaryDirectory } from './temporaryDirectories';

/** Returns the path of the new backup directory. */
export async function writeBackup(
  context: ServiceContext,
  parentPath = createTemporaryDirectory()
) {
  return join(parentPath, await createBackup(context, openNodeDirectory(parentPath)));
}

export async function restoreFromPath(context: ServiceContext, backupPath: string, options = {}) {
  return restoreBackup(
    context,
    await previewRestore(context, openNodeDirectory(backupPath)),
    options
  );
}

/** Returns `context` with its clock at 9 January 2027, 08:00. */
export function advanceClock(context: ServiceContext): ServiceContext {
  return { ...context, getCurrentTime: () => new Date(2027, 0, 9, 8, 0) };
}

/** Progress options that abort after the first record. */
export function createAbortingOptions() {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: () => controller.abort() };
}
