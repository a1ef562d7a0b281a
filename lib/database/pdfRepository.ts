import type { PdfDocument } from '@/lib/domain/pdfDocument';
import type { SqlConnection } from '@/lib/ports/database';

import { insertRows } from './statements';

export async function findPdfDocument(
  connection: SqlConnection,
  formId: string
): Promise<PdfDocument | null> {
  const [pdfDocument] = await connection.query<PdfDocument>(
    `SELECT id, form_id AS formId, file_path AS filePath, page_size AS pageSize,
       author_name AS authorName, page_count AS pageCount, created_at AS createdAt,
       source_updated_at AS sourceUpdatedAt
     FROM pdf_documents WHERE form_id = ?`,
    [formId]
  );
  return pdfDocument ?? null;
}

/** A form has at most one PDF row. */
export function replacePdfDocument(
  connection: SqlConnection,
  pdfDocument: PdfDocument
): Promise<void> {
  const row = {
    form_id: pdfDocument.formId,
    id: pdfDocument.id,
    file_path: pdfDocument.filePath,
    page_size: pdfDocument.pageSize,
    author_name: pdfDocument.authorName,
    page_count: pdfDocument.pageCount,
    created_at: pdfDocument.createdAt,
    source_updated_at: pdfDocument.sourceUpdatedAt,
  };
  return insertRows(connection, 'pdf_documents', [row], 'REPLACE');
}
