import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';

import { getChromiumPath } from './chromium';
import { requireNodeModule } from './requireNodeModule';
import { addPageMarginRule, type PdfFontWeight, type PdfPrinter } from '../../lib/ports/printing';

const FONT_FILE_NAMES: Record<PdfFontWeight, string> = {
  regular: 'Nunito-Regular.ttf',
  bold: 'Nunito-Bold.ttf',
};
const POINTS_PER_INCH = 72;
const DOCUMENT_URL = 'http://localhost/document.html';

let browserPromise: Promise<Browser> | undefined;
// Opening a page starts a process, which takes longer than most prints.
let idlePages: Page[] = [];

async function launchBrowser(): Promise<Browser> {
  const { chromium }: typeof import('playwright-core') = requireNodeModule('playwright-core');
  const browser = await chromium.launch({ executablePath: getChromiumPath() });
  browser.on('disconnected', () => {
    browserPromise = undefined;
    idlePages = [];
  });
  return browser;
}

function getBrowser(): Promise<Browser> {
  browserPromise ??= launchBrowser().catch((error: unknown) => {
    browserPromise = undefined;
    throw error;
  });
  return browserPromise;
}

/** Ends the shared browser process, if a print has started it. */
export async function closeChromium(): Promise<void> {
  await (await browserPromise)?.close();
}

/** Prints as Android's WebView does, with JavaScript and the network off. */
export const chromiumPrinter: PdfPrinter = {
  async printHtml(request) {
    const browser = await getBrowser();
    const page =
      idlePages.pop() ?? (await browser.newPage({ javaScriptEnabled: false, offline: true }));
    try {
      // An intercepted navigation, because setContent takes seconds for megabytes of inlined images.
      const response = {
        contentType: 'text/html; charset=utf-8',
        body: addPageMarginRule(request),
      };
      await page.route(DOCUMENT_URL, (route) => route.fulfill(response));
      await page.goto(DOCUMENT_URL);
      const pdf = await page.pdf({
        width: `${request.width / POINTS_PER_INCH}in`,
        height: `${request.height / POINTS_PER_INCH}in`,
      });
      idlePages.push(page);
      return new Uint8Array(pdf);
    } catch (error) {
      await page.close();
      throw error;
    }
  },
  readFontBase64: (weight) =>
    readFile(path.join(__dirname, '../../assets/fonts', FONT_FILE_NAMES[weight]), 'base64'),
};
