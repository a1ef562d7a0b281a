import type { CopyResult } from '@/lib/domain/form/copyContent';
import type { Attachment, FormContent, StoredImage } from '@/lib/domain/form/form';
import { STORAGE_CONVERSIONS, type ImageKind } from '@/lib/domain/imageConversions';

import type { ServiceContext } from './context';
import { recordError } from './diagnostics';
import { createFilePath, writeNewFile, type FileExtension, type WriteFile } from './storedFiles';

export function getImageExtension(kind: ImageKind): FileExtension {
  return STORAGE_CONVERSIONS[kind].format === 'png' ? 'png' : 'jpg';
}

/** Converts the image at `sourceUri` and writes it as a new file. The caller stores the reference. */
export async function storeImage(
  context: ServiceContext,
  sourceUri: string,
  kind: ImageKind
): Promise<StoredImage> {
  const { bytes, width, height } = await context.imageProcessor.convertImage(
    sourceUri,
    STORAGE_CONVERSIONS[kind]
  );
  const filePath = await writeNewFile(context, getImageExtension(kind), bytes);
  return { filePath, width, height, bytes: bytes.length };
}

/** Deletes the temporary image that a camera or picker returned. Never rejects. */
export function deleteSourceImage(context: ServiceContext, sourceUri: string): Promise<void> {
  return context.imageSources
    .deleteTemporaryImage(sourceUri)
    .catch((error: unknown) => recordError(context, 'deleteTemporaryImage', error));
}

/** Gives each copied attachment its own file. A source file that is missing stays missing in the copy. */
export async function copyAttachmentFiles(
  context: ServiceContext,
  { content, copiedAttachments }: CopyResult,
  writeFile: WriteFile
): Promise<FormContent> {
  const copies = new Map<Attachment, Attachment>();
  for (const attachment of copiedAttachments) {
    const extension = getImageExtension(attachment.kind);
    const bytes = await context.documentFiles.readFile(attachment.filePath);
    const filePath = bytes ? await writeFile(extension, bytes) : createFilePath(context, extension);
    copies.set(attachment, { ...attachment, filePath });
  }
  return {
    ...content,
    attachments: content.attachments.map((attachment) => copies.get(attachment) ?? attachment),
  };
}
