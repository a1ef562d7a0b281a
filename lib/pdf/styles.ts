import type { PdfFontWeight } from '@/lib/ports/printing';

import { SIDE_MARGIN_PERCENT } from './pageGeometry';

export type FontData = Record<PdfFontWeight, string>;

/** The fonts and text rules that the body and the footer share. */
export function buildBaseCss(fonts: FontData): string {
  return `
@font-face { font-family: Nunito; font-weight: 400; src: url(data:font/ttf;base64,${fonts.regular}); }
@font-face { font-family: Nunito; font-weight: 700; src: url(data:font/ttf;base64,${fonts.bold}); }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { padding: 0 ${SIDE_MARGIN_PERCENT}%; color: #1b2432; font: 13px/1.55 Nunito, sans-serif; }
.text { white-space: pre-wrap; overflow-wrap: anywhere; unicode-bidi: plaintext; }
.muted { color: #535d6b; }
.alert { color: #b42f2f; font-weight: 700; }`;
}
