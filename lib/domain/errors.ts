/** A failure that has its own text for the user. `lib/domain/errorMessages` holds that text. */
export type ErrorCode =
  | 'notEnoughSpace'
  | 'databaseTooNew'
  | 'formNotFound'
  | 'templateNotFound'
  | 'templateReadOnly'
  | 'templateInvalid'
  | 'attachmentLimit'
  | 'attachmentFieldLimit'
  | 'rowLimit'
  | 'sectionLimit'
  | 'fieldLimit'
  | 'answerLimit'
  | 'fileSizeLimit'
  | 'jsonSizeLimit'
  | 'imageUnreadable'
  | 'cameraFailed'
  | 'printFailed'
  | 'printTimeout'
  | 'combinedPdfLimit'
  | 'fileUnsupported'
  | 'fileUnreadable'
  | 'fileIsPdf'
  | 'fileIsImage'
  | 'fileIsBackup'
  | 'backupNotFound'
  | 'backupDirectoryFailed'
  | 'shareFailed'
  | 'linkFailed'
  | 'storeFailed';

export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

// Neither SQLite's binding nor the file system reports a full disk by code on both platforms.
const DISK_FULL_PATTERN = /database or disk is full|ENOSPC|No space left on device/i;

export function getErrorCode(error: unknown): ErrorCode | null {
  if (error instanceof AppError) return error.code;
  return DISK_FULL_PATTERN.test(String(error)) ? 'notEnoughSpace' : null;
}

/** Wraps `cause` in an AppError. A code that `cause` already has takes priority over `defaultCode`. */
export function wrapError(cause: unknown, defaultCode: ErrorCode): AppError {
  return new AppError(getErrorCode(cause) ?? defaultCode, String(cause), { cause });
}
