import { mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { ExternalDirectory, ExternalFile, ExternalFilePorts } from '@/lib/ports/externalFiles';

function openNodeFile(path: string): ExternalFile {
  return {
    name: basename(path),
    getSize: async () => statSync(path).size,
    readBytes: async () => new Uint8Array(readFileSync(path)),
  };
}

export function openNodeDirectory(path: string): ExternalDirectory {
  return {
    name: basename(path),
    async listEntries() {
      const entries = readdirSync(path, { withFileTypes: true });
      return {
        files: entries
          .filter((entry) => entry.isFile())
          .map(({ name }) => openNodeFile(join(path, name))),
        directories: entries
          .filter((entry) => entry.isDirectory())
          .map(({ name }) => openNodeDirectory(join(path, name))),
      };
    },
    async createDirectory(name) {
      mkdirSync(join(path, name));
      return openNodeDirectory(join(path, name));
    },
    createFile: async (name, bytes) => writeFileSync(join(path, name), bytes, { flag: 'wx' }),
    delete: async () => rmSync(path, { recursive: true }),
  };
}

export function createNodeExternalFilePorts(): ExternalFilePorts {
  return {
    documentPicker: { pickFile: async () => null },
    directoryPicker: { pickDirectory: async () => null },
    incomingFiles: {
      openFile: async (uri) => openNodeFile(fileURLToPath(uri)),
      async deleteTemporaryCopy(uri) {
        if (uri.includes('/documents/Inbox/')) rmSync(fileURLToPath(uri), { force: true });
      },
    },
  };
}
