import { listFormCounters } from '@/lib/database/formCounterRepository';
import { listUserRecords } from '@/lib/database/recordRepository';
import { readSettings } from '@/lib/database/settingsRepository';
import { yieldToEventLoop, type ProgressOptions } from '@/lib/domain/concurrency';
import { wrapError } from '@/lib/domain/errors';
import type { ExternalDirectory } from '@/lib/ports/externalFiles';
import {
  buildBackupDirectoryName,
  buildBackupFileName,
  MANIFEST_FILE_NAME,
} from '@/lib/transfer/backupLayout';
import { encodeManifest } from '@/lib/transfer/backupManifest';
import type { Bundle } from '@/lib/transfer/bundle';
import { BACKUP_FORMAT } from '@/lib/transfer/fileFormat';
import { encodeFormBundle } from '@/lib/transfer/formArchive';
import { encodeTemplateBundle } from '@/lib/transfer/templateFile';

import type { ServiceContext } from '../context';
import { recordError } from '../diagnostics';
import { findStoredBundle } from './storedBundle';

const LAST_BACKUP_FLAG = 'lastBackupAt';

/** Returns the ISO instant of the last complete backup from this device, if there is one. */
export function loadLastBackupTime(context: ServiceContext): Promise<string | null> {
  return context.flags.getItem(LAST_BACKUP_FLAG);
}

async function encodeBackupFile(bundle: Bundle): Promise<Uint8Array> {
  return bundle.kind === 'template'
    ? encodeTemplateBundle(bundle, BACKUP_FORMAT)
    : encodeFormBundle(bundle, BACKUP_FORMAT);
}

/** Holds one record in memory at a time. Returns the names of the files that it wrote. */
async function writeRecords(
  context: ServiceContext,
  directory: ExternalDirectory,
  { onProgress, signal }: ProgressOptions
): Promise<string[]> {
  const fileNames: string[] = [];
  for (const key of await context.database.read(listUserRecords)) {
    await yieldToEventLoop();
    if (signal?.aborted) break;
    const bundle = await findStoredBundle(context, key);
    if (!bundle) continue;
    const fileName = buildBackupFileName(fileNames.length + 1, bundle);
    await directory.createFile(fileName, await encodeBackupFile(bundle));
    fileNames.push(fileName);
    onProgress?.(fileNames.length);
  }
  return fileNames;
}

async function writeManifest(
  context: ServiceContext,
  directory: ExternalDirectory,
  createdAt: string,
  fileNames: string[]
): Promise<void> {
  const settings = await context.database.read(readSettings);
  const formCounters = await context.database.read(listFormCounters);
  await directory.createFile(
    MANIFEST_FILE_NAME,
    encodeManifest({ createdAt, fileNames, settings, formCounters })
  );
}

/** Never rejects: Restore reports a directory that remains as incomplete. */
function deleteIncompleteBackup(
  context: ServiceContext,
  directory: ExternalDirectory
): Promise<void> {
  return directory
    .delete()
    .catch((error: unknown) => recordError(context, 'deleteIncompleteBackup', error));
}

/**
 * Writes the user's templates and forms to a new subdirectory, and the manifest last. Returns the
 * subdirectory's name, or null when aborted. A backup that fails or is aborted is deleted.
 */
export async function createBackup(
  context: ServiceContext,
  parentDirectory: ExternalDirectory,
  options: ProgressOptions = {}
): Promise<string | null> {
  const time = context.getCurrentTime();
  let directory: ExternalDirectory | undefined;
  try {
    directory = await parentDirectory.createDirectory(buildBackupDirectoryName(time));
    const fileNames = await writeRecords(context, directory, options);
    if (options.signal?.aborted) {
      await deleteIncompleteBackup(context, directory);
      return null;
    }
    await writeManifest(context, directory, time.toISOString(), fileNames);
  } catch (error) {
    if (directory) await deleteIncompleteBackup(context, directory);
    throw wrapError(error, 'backupDirectoryFailed');
  }
  // The backup is complete even if this device is too full to store its date.
  await context.flags
    .setItem(LAST_BACKUP_FLAG, time.toISOString())
    .catch((error: unknown) => recordError(context, 'saveLastBackupTime', error));
  return directory.name;
}
