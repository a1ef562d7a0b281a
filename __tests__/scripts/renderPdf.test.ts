import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { readPdfPages } from '@/dev/node/pdfText';
import { encodeTemplateFile } from '@/lib/transfer/templateFile';

import { buildTemplate } from '../support/builders';
import { createTestContext } from '../support/services';
import { createTemporaryDirectory } from '../support/temporaryDirectories';

function runScript(inputBytes, ...options) {
  const directory = createTemporaryDirectory();
  const inputPath = join(directory, 'input.fqtemplate');
  const outputPath = join(directory, 'output.pdf');
  writeFileSync(inputPath, inputBytes);
  const scriptArguments = ['run', 'pdf:render', '--', inputPath, outputPath, ...options];
  return { ...spawnSync('npm', scriptArguments, { encoding: 'utf8' }), outputPath };
}

it('prints a template file on the given page size', async () => {
  const bytes = await encodeTemplateFile(await createTestContext(), buildTemplate());

  const { outputPath } = runScript(bytes, '--page-size', 'Letter');

  expect(await readPdfPages(readFileSync(outputPath))).toMatchObject([
    { width: 612, height: 792, text: expect.stringMatching(/^Test template/) },
  ]);
});

it("exits with status 1 and the app's message for a refused file", () => {
  expect(runScript('{"schemaVersion":')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("This file can't be opened by this version"),
  });
});
