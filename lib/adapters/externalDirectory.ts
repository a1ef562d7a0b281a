import { Directory, type File } from 'expo-file-system';

import { AppError } from '@/lib/domain/errors';
import type { ExternalDirectory, ExternalFile } from '@/lib/ports/externalFiles';

import { throwWriteError } from './diskSpace';

// With any other MIME type, Android appends that type's extension to the file name.
const GENERIC_MIME_TYPE = 'application/octet-stream';

// The URIs that end in the entry's name. Those of other Android providers end in an opaque id.
const NAMED_URI_PATTERN = /^(file:|content:\/\/com\.android\.externalstorage\.documents\/)/;

export function wrapFile(file: File, name: string): ExternalFile {
  return { name, getSize: async () => file.size ?? 0, readBytes: () => file.bytes() };
}

/** The entries' names in the order of `list()`, or none where their URIs already hold them. */
function listDisplayNames(directory: Directory): string[] {
  // `info()` also measures the whole tree, so it is called only where it is needed.
  return NAMED_URI_PATTERN.test(directory.uri) ? [] : (directory.info().files ?? []);
}

function writeNewFile(directory: Directory, name: string, bytes: Uint8Array): void {
  const file = directory.createFile(name, GENERIC_MIME_TYPE);
  file.write(bytes);
  // A cloud provider can report 0 until its upload ends, so only local files are measured.
  if (NAMED_URI_PATTERN.test(file.uri) && file.size !== bytes.length) {
    throw new AppError('notEnoughSpace', `wrote size=${file.size}, expected ${bytes.length}`);
  }
}

export function wrapDirectory(directory: Directory, name: string): ExternalDirectory {
  return {
    name,
    async listEntries() {
      const displayNames = listDisplayNames(directory);
      const files: ExternalFile[] = [];
      const directories: ExternalDirectory[] = [];
      directory.list().forEach((entry, index) => {
        const entryName = displayNames[index] ?? entry.name;
        if (entry instanceof Directory) directories.push(wrapDirectory(entry, entryName));
        else files.push(wrapFile(entry, entryName));
      });
      return { files, directories };
    },
    createDirectory: async (childName) =>
      wrapDirectory(directory.createDirectory(childName), childName),
    async createFile(fileName, bytes) {
      try {
        writeNewFile(directory, fileName, bytes);
      } catch (error) {
        throwWriteError(error);
      }
    },
    delete: async () => directory.delete(),
  };
}
