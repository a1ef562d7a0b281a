import type { PDFDocument } from '@cantoo/pdf-lib';

import { applyTimeout, createTaskQueue } from '@/lib/domain/concurrency';
import { AppError, wrapError } from '@/lib/domain/errors';
import type { Form } from '@/lib/domain/form/form';
import type { Settings } from '@/lib/domain/settings';
import type { DevicePorts } from '@/lib/ports/dependencies';
import type { PdfPrinter, PrintRequest } from '@/lib/ports/printing';

import { buildBodyHtml } from './body/buildBodyHtml';
import { buildFooterHtml, hasFooter } from './footer';
import { BOTTOM_MARGINS, getContentSize, MARGIN_TOP, PAGE_DIMENSIONS } from './pageGeometry';
import { parsePdf, serializePdf } from './pdfBytes';
import { loadPrintImages } from './printImages';

type RenderedPdf = { bytes: Uint8Array; pageCount: number };

const PRINT_TIMEOUT_MS = 90_000;
const FOOTER_GAP = 10;
const FOOTER_MARGIN_BOTTOM = 16;

// Concurrent prints never finish on Android.
const enqueuePrint = createTaskQueue();

async function printDocument(printer: PdfPrinter, request: PrintRequest): Promise<PDFDocument> {
  const createTimeoutError = (): Error =>
    new AppError('printTimeout', `PRINT_TIMEOUT_MS=${PRINT_TIMEOUT_MS} exceeded`);
  try {
    const bytes = await enqueuePrint(() =>
      applyTimeout(printer.printHtml(request), PRINT_TIMEOUT_MS, createTimeoutError)
    );
    return await parsePdf(bytes);
  } catch (error) {
    throw wrapError(error, 'printFailed');
  }
}

async function overlayFooters(
  body: PDFDocument,
  footers: PDFDocument,
  marginBottom: number
): Promise<void> {
  const footerPages = footers.getPages();
  const boundingBoxes = footerPages.map((page) => ({
    left: 0,
    bottom: 0,
    right: page.getWidth(),
    top: marginBottom,
  }));
  const embeddedPages = await body.embedPages(footerPages, boundingBoxes);
  embeddedPages.forEach((embeddedPage, index) => body.getPage(index).drawPage(embeddedPage));
}

/**
 * iOS's print engine cannot repeat or number a footer, so the body is printed first, and footers
 * for its real page count are printed separately and drawn over it.
 */
export async function renderPdf(
  device: DevicePorts,
  form: Form,
  { pageSize, authorName }: Pick<Settings, 'pageSize' | 'authorName'>
): Promise<RenderedPdf> {
  const { pdfPrinter, locale } = device;
  const page = PAGE_DIMENSIONS[pageSize];
  const images = await loadPrintImages(device, form);
  const fonts = {
    regular: await pdfPrinter.readFontBase64('regular'),
    bold: await pdfPrinter.readFontBase64('bold'),
  };
  for (const marginBottom of BOTTOM_MARGINS) {
    const contentSize = getContentSize(page, marginBottom);
    const body = await printDocument(pdfPrinter, {
      ...page,
      html: buildBodyHtml({ form, locale, images, contentSize }, fonts),
      marginTop: MARGIN_TOP,
      marginBottom,
    });
    const pageCount = body.getPageCount();
    if (hasFooter(form)) {
      const footers = await printDocument(pdfPrinter, {
        ...page,
        html: buildFooterHtml({ form, locale, authorName, fonts }, pageCount),
        marginTop: page.height - marginBottom + FOOTER_GAP,
        marginBottom: FOOTER_MARGIN_BOTTOM,
      });
      // Extra pages mean that a footer overflowed this margin.
      if (footers.getPageCount() !== pageCount) continue;
      await overlayFooters(body, footers, marginBottom);
    }
    return { bytes: await serializePdf(body, { title: form.title, authorName }), pageCount };
  }
  throw new AppError('printFailed', `footer exceeds marginBottom=${BOTTOM_MARGINS.at(-1)}`);
}
