import { PDFDocument } from '@cantoo/pdf-lib';

import { readPdfPages, type PdfPage } from '@/dev/node/pdfText';
import { getPdfPrinter } from '@/dev/node/printEngines';
import { requireNodeModule } from '@/dev/node/requireNodeModule';
import type { Form } from '@/lib/domain/form/form';
import { renderPdf } from '@/lib/pdf/renderPdf';
import type { DevicePorts } from '@/lib/ports/dependencies';

import { answerField, buildForm } from './builders';
import { createTestContext } from './services';

export const PAGE_SIZES = ['A4', 'Letter'];

/** Prints with the engine that PDF_ENGINE names, or with Chromium. */
export function createPrintContext() {
  return createTestContext({ pdfPrinter: getPdfPrinter(process.env.PDF_ENGINE) });
}

/** Prints one blank page without a browser, for tests that do not read the PDF's text. */
export function createBlankPagePrinter() {
  return {
    printHtml: jest.fn(async ({ width, height }) => {
      const document = await PDFDocument.create();
      document.addPage([width, height]).drawRectangle({ opacity: 0 });
      return document.save({ objectsPerTick: Infinity });
    }),
    readFontBase64: async () => '',
  };
}

export async function printForm(device: DevicePorts, form: Form, settings = {}) {
  const { bytes } = await renderPdf(device, form, { pageSize: 'A4', authorName: '', ...settings });
  const pages = await readPdfPages(bytes);
  return { bytes, pages, text: pages.map(({ text }) => text).join(' ') };
}

/** Each of `answers` holds the arguments of `answerField` after the form. */
export function buildAnsweredForm(template, answers) {
  return answers.reduce((form, answer) => answerField(form, ...answer), buildForm(template));
}

/** Returns "word0001", "word0002" and so on. */
export function listNumberedWords(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) => prefix + String(index + 1).padStart(4, '0'));
}

/** Every run of text, in points from the top left corner of its page. */
export function listTextBoxes(pages: PdfPage[]) {
  return pages.flatMap((page, pageIndex) =>
    page.items
      .filter(({ str }) => str.trim() !== '')
      .map(({ str, width, transform: [, , , , left, bottom] }) => ({
        text: str,
        pageIndex,
        left,
        right: left + width,
        baseline: page.height - bottom,
      }))
  );
}

export function getTextBox(pages: PdfPage[], text: string) {
  const box = listTextBoxes(pages).find((item) => item.text.includes(text));
  if (!box) throw new Error(`text=${text} is not in the PDF`);
  return box;
}

/** Every image in drawing order, with its box in points and its size in pixels. */
export async function readPdfImages(bytes: Uint8Array) {
  const { getDocument, OPS, Util } = requireNodeModule('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const images = [];
  for (let pageIndex = 0; pageIndex < pdf.numPages; pageIndex += 1) {
    const page = await pdf.getPage(pageIndex + 1);
    const { fnArray, argsArray } = await page.getOperatorList();
    const matrices = [page.getViewport({ scale: 1 }).transform];
    fnArray.forEach((operator, index) => {
      const operands = argsArray[index];
      if (operator === OPS.save) matrices.push(matrices.at(-1));
      if (operator === OPS.restore) matrices.pop();
      if (operator === OPS.transform) matrices.push(Util.transform(matrices.pop(), operands));
      if (operator !== OPS.paintImageXObject) return;
      const [width, , , scaleY, left, bottom] = matrices.at(-1);
      const [, pixelWidth, pixelHeight] = operands;
      images.push({ pageIndex, left, bottom, width, height: -scaleY, pixelWidth, pixelHeight });
    });
  }
  await pdf.destroy();
  return images;
}
