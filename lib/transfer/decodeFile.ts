import type { Environment } from '@/lib/domain/environment';
import { AppError } from '@/lib/domain/errors';

import type { Bundle } from './bundle';
import { detectContentType } from './contentType';
import { assertFileSize, type FileFormat } from './fileFormat';
import { decodeFormArchive } from './formArchive';
import { decodeTemplateFile } from './templateFile';

async function decodeByContentType(
  environment: Environment,
  bytes: Uint8Array,
  format: FileFormat
): Promise<Bundle> {
  const contentType = detectContentType(bytes);
  switch (contentType) {
    case 'pdf':
      throw new AppError('fileIsPdf', `contentType=${contentType}`);
    case 'png':
    case 'jpeg':
    case 'otherImage':
      throw new AppError('fileIsImage', `contentType=${contentType}`);
    case 'zip':
      return decodeFormArchive(environment, bytes, format);
    case 'unknown':
      return decodeTemplateFile(environment, bytes, format);
  }
}

/** Decodes and validates a template file or a form archive. Rejects only with an AppError. */
export async function decodeFile(
  environment: Environment,
  bytes: Uint8Array,
  format: FileFormat
): Promise<Bundle> {
  assertFileSize(bytes.length, format);
  try {
    return await decodeByContentType(environment, bytes, format);
  } catch (cause) {
    // The text of `templateInvalid` addresses a user of the editor.
    if (cause instanceof AppError && cause.code !== 'templateInvalid') throw cause;
    throw new AppError('fileUnsupported', String(cause), { cause });
  }
}
