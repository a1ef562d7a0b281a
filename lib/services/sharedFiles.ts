import { AppError, wrapError } from '@/lib/domain/errors';
import { buildFileName } from '@/lib/domain/fileName';
import { encodeFormArchive } from '@/lib/transfer/formArchive';
import { encodeTemplateFile } from '@/lib/transfer/templateFile';

import type { ServiceContext } from './context';
import { loadForm } from './forms';
import { ensureCurrentPdf } from './pdfs';
import { loadTemplate } from './templates';

const SHARE_DIRECTORY = 'shared';

const MIME_TYPES = {
  pdf: 'application/pdf',
  csv: 'text/csv',
  txt: 'text/plain',
  // Android lists only the apps that accept the type, and few accept a custom one.
  fqform: 'application/octet-stream',
  fqtemplate: 'application/octet-stream',
} as const;

/** `name` is the user's text, without an extension. `shareFile` converts it to a file name. */
export type SharedFile = { name: string; extension: keyof typeof MIME_TYPES; bytes: Uint8Array };

/** Generates the PDF first if it is missing or stale. */
export async function preparePdfFile(context: ServiceContext, formId: string): Promise<SharedFile> {
  const { filePath } = await ensureCurrentPdf(context, formId);
  const bytes = await context.documentFiles.readFile(filePath);
  if (!bytes) throw new AppError('shareFailed', `no PDF at filePath=${filePath}`);
  const { title } = await loadForm(context, formId);
  return { name: title, extension: 'pdf', bytes };
}

export async function prepareFormFile(
  context: ServiceContext,
  formId: string
): Promise<SharedFile> {
  const form = await loadForm(context, formId);
  return { name: form.title, extension: 'fqform', bytes: await encodeFormArchive(context, form) };
}

export async function prepareTemplateFile(
  context: ServiceContext,
  templateId: string
): Promise<SharedFile> {
  const template = await loadTemplate(context, templateId);
  const bytes = await encodeTemplateFile(context, template);
  return { name: template.name, extension: 'fqtemplate', bytes };
}

/**
 * Opens the share sheet with a copy of `file`, without checking the sharing gate. The copy stays
 * until the next launch, because the receiving app may read it after the sheet has closed.
 */
export async function shareFile(context: ServiceContext, file: SharedFile): Promise<void> {
  const fileName = buildFileName(file.name, file.extension);
  const path = `${SHARE_DIRECTORY}/${context.createId()}/${fileName}`;
  try {
    await context.cacheFiles.writeFile(path, file.bytes);
    const uri = context.cacheFiles.getUri(path);
    await context.shareSheet.shareFile({ uri, fileName, mimeType: MIME_TYPES[file.extension] });
  } catch (error) {
    throw wrapError(error, 'shareFailed');
  }
}

/** Call it at launch, before anything is shared. */
export function deleteSharedCopies(context: ServiceContext): Promise<void> {
  return context.cacheFiles.deleteDirectory(SHARE_DIRECTORY);
}
