import { getErrorCode } from '@/lib/domain/errors';
import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import type { Attachment, Form } from '@/lib/domain/form/form';
import { PRINT_CONVERSIONS, type ImageKind } from '@/lib/domain/imageConversions';
import type { DevicePorts } from '@/lib/ports/dependencies';

import { buildDataUri, type Html } from './html';
import type { Size } from './pageGeometry';

type PrintImage = Size & { uri: Html };

/** By file path. A missing or unreadable file has no entry. */
export type PrintImages = Map<string, PrintImage>;

type ImageSource = { filePath: string; kind: ImageKind };

/** In print order. */
export function listVisibleAttachments(form: Form): Attachment[] {
  return getEvaluation(form).fields.flatMap(({ attachments }) => attachments);
}

async function loadPrintImage(
  { imageProcessor, documentFiles }: DevicePorts,
  { filePath, kind }: ImageSource
): Promise<PrintImage | null> {
  const conversion = PRINT_CONVERSIONS[kind];
  try {
    const sourceUri = documentFiles.getUri(filePath);
    const { base64, width, height } = await imageProcessor.convertToBase64(sourceUri, conversion);
    return { uri: buildDataUri(conversion.format, base64), width, height };
  } catch (error) {
    if (getErrorCode(error) === 'imageUnreadable') return null;
    throw error;
  }
}

export async function loadPrintImages(device: DevicePorts, form: Form): Promise<PrintImages> {
  const { logoPath } = form.template.header;
  const sources: ImageSource[] = listVisibleAttachments(form);
  if (logoPath) sources.push({ filePath: logoPath, kind: 'logo' });
  const images: PrintImages = new Map();
  await Promise.all(
    sources.map(async (source) => {
      const image = await loadPrintImage(device, source);
      if (image) images.set(source.filePath, image);
    })
  );
  return images;
}
