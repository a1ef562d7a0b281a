import { PDFDocument } from '@cantoo/pdf-lib';

import { readSettings } from '@/lib/database/settingsRepository';
import type { ProgressOptions } from '@/lib/domain/concurrency';
import { AppError } from '@/lib/domain/errors';
import { LIMITS } from '@/lib/domain/limits';
import type { Settings } from '@/lib/domain/settings';
import { formatCount } from '@/lib/domain/text';
import { parsePdf, serializePdf } from '@/lib/pdf/pdfBytes';
import { renderPdf } from '@/lib/pdf/renderPdf';

import type { ServiceContext } from './context';
import { loadFormWithPdf } from './pdfs';

/** Reuses the stored PDF if it is current. A PDF that is printed here is not stored. */
async function readOrRenderPdf(
  context: ServiceContext,
  formId: string,
  settings: Settings
): Promise<Uint8Array> {
  const { form, pdfDocument, isStale } = await loadFormWithPdf(context, formId);
  const storedBytes =
    pdfDocument && !isStale ? await context.documentFiles.readFile(pdfDocument.filePath) : null;
  return storedBytes ?? (await renderPdf(context, form, settings)).bytes;
}

/**
 * Joins the PDFs of `formIds` in order. Each form keeps its own header and page numbers.
 * Returns null if `signal` is aborted.
 */
export async function renderCombinedPdf(
  context: ServiceContext,
  formIds: string[],
  { onProgress, signal }: ProgressOptions = {}
): Promise<Uint8Array | null> {
  const settings = await context.database.read(readSettings);
  const combined = await PDFDocument.create();
  let byteCount = 0;
  for (const [index, formId] of formIds.entries()) {
    const bytes = await readOrRenderPdf(context, formId, settings);
    if (signal?.aborted) return null;
    byteCount += bytes.length;
    if (byteCount > LIMITS.combinedPdfBytes) {
      throw new AppError('combinedPdfLimit', `byteCount=${byteCount} at form index=${index}`);
    }
    const source = await parsePdf(bytes);
    const pages = await combined.copyPages(source, source.getPageIndices());
    pages.forEach((page) => combined.addPage(page));
    onProgress?.(index + 1);
  }
  const title = formatCount(formIds.length, 'form');
  const bytes = await serializePdf(combined, { title, authorName: settings.authorName });
  return signal?.aborted ? null : bytes;
}
