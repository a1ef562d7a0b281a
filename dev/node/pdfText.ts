import type { TextItem } from 'pdfjs-dist/types/src/display/api';

import { requireNodeModule } from './requireNodeModule';

export type PdfPage = { width: number; height: number; items: TextItem[]; text: string };

/** Extracts the selectable text of each page, with whitespace collapsed in `text`. */
export async function readPdfPages(bytes: Uint8Array): Promise<PdfPage[]> {
  const { getDocument }: typeof import('pdfjs-dist') = requireNodeModule(
    'pdfjs-dist/legacy/build/pdf.mjs'
  );
  // pdf.js detaches the buffer that it receives, so it gets a copy.
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages: PdfPage[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const { width, height } = page.getViewport({ scale: 1 });
    const items = (await page.getTextContent()).items.filter((item) => 'str' in item);
    const text = items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
    pages.push({ width, height, items: [...items], text: text.replace(/\s+/g, ' ').trim() });
  }
  await pdf.destroy();
  return pages;
}
