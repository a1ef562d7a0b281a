import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directories: string[] = [];

/** The directory is deleted after the test file. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'fieldquill-test-'));
  directories.push(directory);
  return directory;
}

export function deleteTemporaryDirectories() {
  directories.splice(0).forEach((directory) => rmSync(directory, { recursive: true, force: true }));
}
