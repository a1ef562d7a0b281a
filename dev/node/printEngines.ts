import type { PdfPrinter } from '@/lib/ports/printing';

import { chromiumPrinter } from './chromiumPrinter';
import { webkitPrinter } from './webkitPrinter';

/** Chromium stands in for Android's print engine, and WebKit for that of iOS. */
export function getPdfPrinter(engine = 'chromium'): PdfPrinter {
  if (engine === 'chromium') return chromiumPrinter;
  if (engine === 'webkit') return webkitPrinter;
  throw new Error(`engine=${engine}, expected chromium or webkit`);
}
