import type { CopyResult } from '@/lib/domain/form/copyContent';
import type { Attachment, FormContent, StoredImage } from '@/lib/domain/form/form';
import type { ImageConversion } from '@/lib/ports/imaging';

import type { ServiceContext } from './context';
import { createFilePath, writeNewFile, type FileExtension, type WriteFile } from './storedFiles';

type ImageKind = Attachment['kind'] | 'logo';

const PHOTO_CONVERSION: ImageConversion = { maxLongEdge: 2000, format: 'jpeg', quality: 0.8 };

// Signatures and logos are PNG because Android encodes transparency as black in a JPEG.
const CONVERSIONS: Record<ImageKind, ImageConversion> = {
  photo: PHOTO_CONVERSION,
  scan: PHOTO_CONVERSION,
  signature: { maxLongEdge: 1000, format: 'png', quality: 1 },
  logo: { maxLongEdge: 600, format: 'png', quality: 1 },
};

export function getImageExtension(kind: ImageKind): FileExtension {
  return CONVERSIONS[kind].format === 'png' ? 'png' : 'jpg';
}

/** Converts the image at `sourceUri` and writes it as a new file. The caller stores the reference. */
export async function storeImage(
  context: ServiceContext,
  sourceUri: string,
  kind: ImageKind
): Promise<StoredImage> {
  const { bytes, width, height } = await context.imageProcessor.convertImage(
    sourceUri,
    CONVERSIONS[kind]
  );
  const filePath = await writeNewFile(context, getImageExtension(kind), bytes);
  return { filePath, width, height, bytes: bytes.length };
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
