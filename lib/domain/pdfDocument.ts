import type { Form } from './form/form';
import type { PageSize, Settings } from './settings';

export type PdfDocument = {
  id: string;
  formId: string;
  filePath: string;
  pageSize: PageSize;
  authorName: string;
  pageCount: number;
  createdAt: string;
  /** The form's `updatedAt` when generation started. */
  sourceUpdatedAt: string;
};

export function isPdfStale(
  form: Pick<Form, 'updatedAt'>,
  pdfDocument: PdfDocument,
  settings: Settings
): boolean {
  return (
    form.updatedAt > pdfDocument.sourceUpdatedAt ||
    settings.pageSize !== pdfDocument.pageSize ||
    settings.authorName !== pdfDocument.authorName
  );
}
