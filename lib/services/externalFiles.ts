import { wrapError } from '@/lib/domain/errors';
import type { ExternalFile } from '@/lib/ports/externalFiles';
import { assertFileSize, SHARED_FORMAT, type FileFormat } from '@/lib/transfer/fileFormat';

import type { ServiceContext } from './context';

/** Refuses a file that exceeds the size limit of `format` before it is read into memory. */
export async function readExternalFile(
  file: ExternalFile,
  format: FileFormat
): Promise<Uint8Array> {
  assertFileSize(await file.getSize(), format);
  return file.readBytes();
}

export async function readIncomingFile(context: ServiceContext, uri: string): Promise<Uint8Array> {
  try {
    return await readExternalFile(await context.incomingFiles.openFile(uri), SHARED_FORMAT);
  } catch (error) {
    throw wrapError(error, 'fileUnreadable');
  }
}
