import { Directory, File } from 'expo-file-system';

import { AppError } from '@/lib/domain/errors';
import type { FileStore } from '@/lib/ports/fileStore';

import { throwWriteError } from './diskSpace';

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Reads a file that a native module wrote for this app, and deletes it. */
export async function consumeTemporaryFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    deleteIfExists(file);
  }
}

export function createFileStore(rootDirectory: Directory): FileStore {
  const getFile = (path: string): File => new File(rootDirectory, path);
  return {
    async writeFile(path, bytes) {
      const file = getFile(path);
      try {
        file.parentDirectory.create({ intermediates: true, idempotent: true });
        file.write(bytes);
      } catch (error) {
        throwWriteError(error);
      }
      // Android does not report a partial write.
      if (file.size !== bytes.length) {
        throw new AppError('notEnoughSpace', `wrote size=${file.size}, expected ${bytes.length}`);
      }
    },
    async readFile(path) {
      const file = getFile(path);
      return file.exists ? file.bytes() : null;
    },
    hasFile: async (path) => getFile(path).exists,
    deleteFile: async (path) => deleteIfExists(getFile(path)),
    deleteDirectory: async (path) => deleteIfExists(new Directory(rootDirectory, path)),
    async listFiles(path) {
      const directory = new Directory(rootDirectory, path);
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map((file) => `${path}/${file.name}`);
    },
    getUri: (path) => getFile(path).uri,
  };
}
