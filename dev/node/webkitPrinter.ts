import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import type { PdfPrinter } from '@/lib/ports/printing';

import { chromiumPrinter } from './chromiumPrinter';

const SCRIPT_PATH = join(__dirname, 'print-webkit.js');

/** Prints with WebKitGTK, which takes its margins as options, as iOS does. */
export const webkitPrinter: PdfPrinter = {
  async printHtml({ html, width, height, marginTop, marginBottom }) {
    const directory = await mkdtemp(join(tmpdir(), 'fieldquill-webkit-'));
    const inputPath = join(directory, 'input.html');
    const outputPath = join(directory, 'output.pdf');
    const lengths = [width, height, marginTop, 0, marginBottom, 0].map(String);
    const command = ['gjs', '-m', SCRIPT_PATH, inputPath, outputPath, ...lengths];
    try {
      await writeFile(inputPath, html);
      await promisify(execFile)('xvfb-run', ['--auto-servernum', ...command]);
      return new Uint8Array(await readFile(outputPath));
    } finally {
      await rm(directory, { recursive: true });
    }
  },
  readFontBase64: chromiumPrinter.readFontBase64,
};
