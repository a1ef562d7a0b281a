/** Lengths are in PDF points. The HTML sets its own side margins. */
export type PrintRequest = {
  html: string;
  width: number;
  height: number;
  marginTop: number;
  marginBottom: number;
};

export type PdfFontWeight = 'regular' | 'bold';

export interface PdfPrinter {
  printHtml(request: PrintRequest): Promise<Uint8Array>;
  /** Returns the bundled Nunito TrueType file as base64. */
  readFontBase64(weight: PdfFontWeight): Promise<string>;
}

/** For Chromium-based engines, which take vertical margins from CSS and not from an option. */
export function addPageMarginRule({ html, marginTop, marginBottom }: PrintRequest): string {
  return html.replace(
    '</head>',
    `<style>@page { margin: ${marginTop}pt 0 ${marginBottom}pt; }</style></head>`
  );
}

export const MAX_PDF_SCALE = 4;

export type PdfViewerProps = {
  uri: string;
  /** From 1, which fits the page width, to `MAX_PDF_SCALE`. A pinch overrides it until it changes. */
  scale: number;
  /** `pageNumber` starts at 1. */
  onPageChange: (pageNumber: number) => void;
  onError: (error: unknown) => void;
};
