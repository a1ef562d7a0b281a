import type { RecordCounts } from '@/lib/database/recordRepository';
import { AppError, wrapError } from '@/lib/domain/errors';
import type { ExternalDirectory, ExternalFile } from '@/lib/ports/externalFiles';
import {
  isBackupDirectoryName,
  MANIFEST_FILE_NAME,
  parseBackupFileName,
  parseBackupTime,
} from '@/lib/transfer/backupLayout';
import { decodeManifest, type BackupManifest } from '@/lib/transfer/backupManifest';
import { BACKUP_FORMAT } from '@/lib/transfer/fileFormat';

import type { ServiceContext } from '../context';
import { recordError } from '../diagnostics';
import { readExternalFile } from '../externalFiles';

export type RestorePreview = {
  directoryName: string;
  createdAt: string | null;
  /** Null if the manifest is missing or damaged, which makes the backup incomplete. */
  manifest: BackupManifest | null;
  /** In the order in which they were written, so a template precedes its forms. */
  files: ExternalFile[];
  counts: RecordCounts;
  /** The files that the manifest lists and the directory lacks. */
  missingFileNames: string[];
};

function listEntries(directory: ExternalDirectory): ReturnType<ExternalDirectory['listEntries']> {
  return directory.listEntries().catch((error: unknown) => {
    throw wrapError(error, 'backupDirectoryFailed');
  });
}

/** Returns `directory` if it is a backup, followed by the backups directly in it, newest first. */
export async function findBackups(
  directory: ExternalDirectory
): Promise<[ExternalDirectory, ...ExternalDirectory[]]> {
  const { files, directories } = await listEntries(directory);
  const isBackup = files.some(
    ({ name }) => name === MANIFEST_FILE_NAME || parseBackupFileName(name)
  );
  const childBackups = directories
    .filter(({ name }) => isBackupDirectoryName(name))
    .sort((first, second) => second.name.localeCompare(first.name));
  const [firstBackup, ...otherBackups] = isBackup ? [directory, ...childBackups] : childBackups;
  if (!firstBackup) {
    throw new AppError('backupNotFound', `no backup among directoryCount=${directories.length}`);
  }
  return [firstBackup, ...otherBackups];
}

async function readManifest(
  context: ServiceContext,
  files: ExternalFile[]
): Promise<BackupManifest | null> {
  const file = files.find(({ name }) => name === MANIFEST_FILE_NAME);
  try {
    return file ? decodeManifest(await readExternalFile(file, BACKUP_FORMAT)) : null;
  } catch (error) {
    await recordError(context, 'readBackupManifest', error);
    return null;
  }
}

/** Reads the manifest and the file names of one backup. Stores nothing. */
export async function previewRestore(
  context: ServiceContext,
  directory: ExternalDirectory
): Promise<RestorePreview> {
  const { files } = await listEntries(directory);
  const manifest = await readManifest(context, files);
  const entries = files
    .flatMap((file) => {
      const parsedName = parseBackupFileName(file.name);
      return parsedName ? [{ file, ...parsedName }] : [];
    })
    .sort((first, second) => first.fileNumber - second.fileNumber);
  const fileNumbers = new Set<number | undefined>(entries.map(({ fileNumber }) => fileNumber));
  const formCount = entries.filter(({ kind }) => kind === 'form').length;
  return {
    directoryName: directory.name,
    createdAt: manifest?.createdAt ?? parseBackupTime(directory.name),
    manifest,
    files: entries.map(({ file }) => file),
    counts: { form: formCount, template: entries.length - formCount },
    missingFileNames: (manifest?.fileNames ?? []).filter(
      (name) => !fileNumbers.has(parseBackupFileName(name)?.fileNumber)
    ),
  };
}
