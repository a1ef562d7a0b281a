import { encodeToBase64 } from '@cantoo/pdf-lib';
import { create } from 'zustand';

import { getFontUri } from '@/lib/adapters/fontAssets';
import type { PdfPrinter } from '@/lib/ports/printing';

/** The dev server's reason for the last failed print, such as a missing Chromium. */
export const usePrintError = create<{ message: string | null }>(() => ({ message: null }));

/** Prints through the dev server's Chromium. */
export const pdfPrinter: PdfPrinter = {
  async printHtml(request) {
    const response = await fetch('/print', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(request),
    });
    const message = response.ok ? null : await response.text();
    usePrintError.setState({ message });
    if (!response.ok) throw new Error(`print status=${response.status}: ${message}`);
    return new Uint8Array(await response.arrayBuffer());
  },
  async readFontBase64(weight) {
    const response = await fetch(await getFontUri(weight));
    return encodeToBase64(new Uint8Array(await response.arrayBuffer()));
  },
};
