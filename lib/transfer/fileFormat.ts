import { AppError } from '@/lib/domain/errors';
import { LIMITS } from '@/lib/domain/limits';

export const SCHEMA_VERSION = 1;

/** What differs between shared files and the files of a backup. */
export type FileFormat = {
  templateKind: string;
  formKind: string;
  /** Applies to the file and, separately, to the inflated bytes of its entries. */
  maxFileBytes: number;
  maxJsonBytes: number;
};

export const SHARED_FORMAT: FileFormat = {
  templateKind: 'template',
  formKind: 'form',
  maxFileBytes: LIMITS.importedFileBytes,
  maxJsonBytes: LIMITS.importedJsonBytes,
};

// A backup must also hold a form that is too large to share.
const MAX_BACKUP_FILE_BYTES = 5 * LIMITS.importedFileBytes;

export const BACKUP_FORMAT: FileFormat = {
  templateKind: 'backupTemplate',
  formKind: 'backupForm',
  maxFileBytes: MAX_BACKUP_FILE_BYTES,
  maxJsonBytes: MAX_BACKUP_FILE_BYTES,
};

export const BACKUP_MANIFEST_KIND = 'backupManifest';

export function isBackupKind(kind: string): boolean {
  return [BACKUP_FORMAT.templateKind, BACKUP_FORMAT.formKind, BACKUP_MANIFEST_KIND].includes(kind);
}

export function assertFileSize(byteCount: number, { maxFileBytes }: FileFormat): void {
  if (byteCount > maxFileBytes) {
    throw new AppError('fileSizeLimit', `file byteCount=${byteCount} exceeds ${maxFileBytes}`);
  }
}

export function assertJsonSize(byteCount: number, { maxJsonBytes }: FileFormat): void {
  if (byteCount > maxJsonBytes) {
    throw new AppError('jsonSizeLimit', `JSON byteCount=${byteCount} exceeds ${maxJsonBytes}`);
  }
}
