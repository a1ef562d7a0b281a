import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileStore } from '@/lib/ports/fileStore';

export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: string): string => join(rootDirectory, path);
  return {
    async writeFile(path, bytes) {
      mkdirSync(dirname(resolvePath(path)), { recursive: true });
      writeFileSync(resolvePath(path), bytes);
    },
    readFile: async (path) =>
      existsSync(resolvePath(path)) ? new Uint8Array(readFileSync(resolvePath(path))) : null,
    hasFile: async (path) => existsSync(resolvePath(path)),
    deleteFile: async (path) => rmSync(resolvePath(path), { force: true }),
    deleteDirectory: async (path) => rmSync(resolvePath(path), { force: true, recursive: true }),
    async listFiles(directory) {
      if (!existsSync(resolvePath(directory))) return [];
      const entries = readdirSync(resolvePath(directory), { withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).map(({ name }) => `${directory}/${name}`);
    },
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
  };
}
