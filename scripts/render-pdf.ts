import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { closeChromium } from '@/dev/node/chromiumPrinter';
import { createNodeDevice } from '@/dev/node/nodeDevice';
import { getPdfPrinter } from '@/dev/node/printEngines';
import { getErrorMessage } from '@/lib/domain/errorMessages';
import { AppError } from '@/lib/domain/errors';
import type { Form } from '@/lib/domain/form/form';
import { pageSizeSchema } from '@/lib/domain/settings';
import { formatCount } from '@/lib/domain/text';
import { renderPdf } from '@/lib/pdf/renderPdf';
import type { ServiceContext } from '@/lib/services/context';
import { createForm, loadForm } from '@/lib/services/forms';
import { commitImport, previewImport } from '@/lib/services/importFile';
import { startServices } from '@/lib/services/startup';

const USAGE =
  'Usage: npm run pdf:render -- <form or template file> <output.pdf> [--page-size A4|Letter] [--engine chromium|webkit]';

/** A template file gives a new draft of that template. */
async function importForm(context: ServiceContext, inputPath: string): Promise<Form> {
  const preview = await previewImport(context, new Uint8Array(await readFile(inputPath)));
  const { kind, id } = await commitImport(context, preview);
  return kind === 'form' ? loadForm(context, id) : createForm(context, id);
}

async function renderFile(deviceDirectory: string): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'page-size': { type: 'string', default: 'A4' }, engine: { type: 'string' } },
  });
  const [inputPath, outputPath] = positionals;
  const pageSize = pageSizeSchema.safeParse(values['page-size']).data;
  if (!inputPath || !outputPath || positionals.length > 2 || !pageSize) throw new Error(USAGE);

  const pdfPrinter = getPdfPrinter(values.engine);
  const context = await startServices(await createNodeDevice(deviceDirectory, { pdfPrinter }));
  const form = await importForm(context, inputPath);
  const { bytes, pageCount } = await renderPdf(context, form, { pageSize, authorName: '' });
  await writeFile(outputPath, bytes);
  console.log(`${outputPath}: ${formatCount(pageCount, 'page')}`);
}

async function runScript(): Promise<void> {
  const deviceDirectory = await mkdtemp(join(tmpdir(), 'fieldquill-render-'));
  try {
    await renderFile(deviceDirectory);
  } catch (error) {
    if (error instanceof AppError) console.error(getErrorMessage(error).title);
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  } finally {
    await closeChromium();
    await rm(deviceDirectory, { recursive: true });
  }
}

void runScript();
