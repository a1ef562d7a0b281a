import { LIGHT_COLORS as COLORS } from '@/constants/colors';
import type { PdfFontWeight } from '@/lib/ports/printing';

import { SIDE_MARGIN_PERCENT } from './pageGeometry';

/** TrueType files as base64. */
export type FontData = Record<PdfFontWeight, string>;

/**
 * A phone prints as soon as the page has loaded. An inline font needs no request. If it has not
 * been decoded by then, `swap` prints the fallback font instead of blank text.
 */
function buildFontFace(weight: number, base64: string): string {
  return `@font-face { font-family: Nunito; font-weight: ${weight}; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`;
}

/** The fonts and text rules that the body and the footer share. */
export function buildBaseCss(fonts: FontData): string {
  return `
${buildFontFace(400, fonts.regular)}
${buildFontFace(700, fonts.bold)}
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { color-scheme: only light; -webkit-text-size-adjust: none; }
body { padding: 0 ${SIDE_MARGIN_PERCENT}%; color: ${COLORS.text}; font: 13px/1.55 Nunito, sans-serif; text-align: left; }
/* A ligature is one character in the PDF, so a search for "fire" would miss it in some readers. */
body { font-variant-ligatures: no-common-ligatures; }
.text { white-space: pre-wrap; overflow-wrap: anywhere; unicode-bidi: plaintext; }
.strong { font-weight: 700; }
.muted { color: ${COLORS.mutedText}; }
.small { color: ${COLORS.mutedText}; font-size: 10.5px; }
.alert { color: ${COLORS.error}; font-weight: 700; }
.warning { color: ${COLORS.warning}; font-weight: 700; }`;
}
