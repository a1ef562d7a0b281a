import type { TextItem } from 'pdfjs-dist/types/src/display/api';

import { requireNodeModule } from './requireNodeModule';

export type PdfPage = { width: number; height: number; items: TextItem[]; text: string };

const BASELINE_INDEX = 5;

/** pdf.js marks no line end between the body and the footer, so baselines are compared too. */
function joinItems(items: TextItem[]): string {
  const texts = items.map(({ str, hasEOL, transform }, index) => {
    const isLineEnd =
      hasEOL || items[index + 1]?.transform[BASELINE_INDEX] !== transform[BASELINE_INDEX];
    return isLineEnd ? `${str} ` : str;
  });
  return texts.join('').replace(/\s+/g, ' ').trim();
}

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
    pages.push({ width, height, items: [...items], text: joinItems(items) });
  }
  await pdf.destroy();
  return pages;
}
