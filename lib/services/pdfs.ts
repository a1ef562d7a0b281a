import { findPdfDocument, replacePdfDocument } from '@/lib/database/pdfRepository';
import { readSettings } from '@/lib/database/settingsRepository';
import { createTaskQueue } from '@/lib/domain/concurrency';
import type { Form } from '@/lib/domain/form/form';
import { isPdfStale, type PdfDocument } from '@/lib/domain/pdfDocument';
import { renderPdf } from '@/lib/pdf/renderPdf';

import type { ServiceContext } from './context';
import { loadForm } from './forms';
import { deleteUnreferencedFiles, runWithFileRollback } from './storedFiles';

export type FormWithPdf = { form: Form; pdfDocument: PdfDocument | null; isStale: boolean };

const PREVIEW_DIRECTORY = 'pdf-preview';

// Generations run one at a time, so that a slow one cannot replace the result of a later one.
const enqueueGeneration = createTaskQueue();

/** A PDF whose file is missing counts as no PDF. */
export async function loadFormWithPdf(
  context: ServiceContext,
  formId: string
): Promise<FormWithPdf> {
  const form = await loadForm(context, formId);
  const settings = await context.database.read(readSettings);
  const pdfDocument = await context.database.read((connection) =>
    findPdfDocument(connection, formId)
  );
  if (!pdfDocument || !(await context.documentFiles.hasFile(pdfDocument.filePath))) {
    return { form, pdfDocument: null, isStale: false };
  }
  return { form, pdfDocument, isStale: isPdfStale(form, pdfDocument, settings) };
}

async function renderAndStorePdf(context: ServiceContext, formId: string): Promise<PdfDocument> {
  const form = await loadForm(context, formId);
  const settings = await context.database.read(readSettings);
  const { bytes, pageCount } = await renderPdf(context, form, settings);
  return runWithFileRollback(context, async (writeFile) => {
    const pdfDocument: PdfDocument = {
      id: context.createId(),
      formId,
      filePath: await writeFile('pdf', bytes),
      pageSize: settings.pageSize,
      authorName: settings.authorName,
      pageCount,
      createdAt: context.getCurrentTime().toISOString(),
      sourceUpdatedAt: form.updatedAt,
    };
    const previousDocument = await context.database.write(async (connection) => {
      const previous = await findPdfDocument(connection, formId);
      await replacePdfDocument(connection, pdfDocument);
      return previous;
    });
    await deleteUnreferencedFiles(context, [previousDocument?.filePath]);
    return pdfDocument;
  });
}

/** Replaces the form's PDF. If any step fails, the previous PDF remains. */
export function generatePdf(context: ServiceContext, formId: string): Promise<PdfDocument> {
  return enqueueGeneration(() => renderAndStorePdf(context, formId));
}

/** Returns the stored PDF, after generating it if it is missing or stale. */
export function ensureCurrentPdf(context: ServiceContext, formId: string): Promise<PdfDocument> {
  return enqueueGeneration(async () => {
    const { pdfDocument, isStale } = await loadFormWithPdf(context, formId);
    return pdfDocument && !isStale ? pdfDocument : renderAndStorePdf(context, formId);
  });
}

/** Prints a form that is not stored to a cache file, which the next call deletes. */
export function generateTemporaryPdf(
  context: ServiceContext,
  form: Form
): Promise<{ uri: string; pageCount: number }> {
  return enqueueGeneration(async () => {
    const settings = await context.database.read(readSettings);
    const { bytes, pageCount } = await renderPdf(context, form, settings);
    // The viewer reloads only when the URI changes, so each file has a new name.
    const path = `${PREVIEW_DIRECTORY}/${context.createId()}.pdf`;
    await context.cacheFiles.deleteDirectory(PREVIEW_DIRECTORY);
    await context.cacheFiles.writeFile(path, bytes);
    return { uri: context.cacheFiles.getUri(path), pageCount };
  });
}
