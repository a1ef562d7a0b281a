import { documentPicker } from '@/lib/adapters/documentPicker';
import type { ExternalDirectory, ExternalFile, ExternalFilePorts } from '@/lib/ports/externalFiles';
import type { FileStore } from '@/lib/ports/fileStore';

import { createBrowserFileStore } from './fileStore';

// A FileStore lists files only, so an empty file with this suffix represents a subdirectory.
const DIRECTORY_SUFFIX = '.directory';

function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

function openBlobFile(uri: string, name: string): ExternalFile {
  const fetchBlob = async (): Promise<Blob> => (await fetch(uri)).blob();
  return {
    name,
    getSize: async () => (await fetchBlob()).size,
    readBytes: async () => new Uint8Array(await (await fetchBlob()).arrayBuffer()),
  };
}

function openDirectory(store: FileStore, path: string): ExternalDirectory {
  return {
    name: getBaseName(path),
    async listEntries() {
      const paths = await store.listFiles(path);
      return {
        files: paths
          .filter((entryPath) => !entryPath.endsWith(DIRECTORY_SUFFIX))
          .map((entryPath) => openBlobFile(store.getUri(entryPath), getBaseName(entryPath))),
        directories: paths
          .filter((entryPath) => entryPath.endsWith(DIRECTORY_SUFFIX))
          .map((entryPath) => openDirectory(store, entryPath.slice(0, -DIRECTORY_SUFFIX.length))),
      };
    },
    async createDirectory(name) {
      const markerPath = `${path}/${name}${DIRECTORY_SUFFIX}`;
      if (await store.hasFile(markerPath)) throw new Error(`directory name=${name} exists`);
      await store.writeFile(markerPath, new Uint8Array());
      return openDirectory(store, `${path}/${name}`);
    },
    createFile: (name, bytes) => store.writeFile(`${path}/${name}`, bytes),
    async delete() {
      await store.deleteDirectory(path);
      await store.deleteFile(`${path}${DIRECTORY_SUFFIX}`);
    },
  };
}

export const externalFilePorts: ExternalFilePorts = {
  documentPicker,
  directoryPicker: {
    // Always the same directory, in a store that is separate from the app's data.
    pickDirectory: async () => openDirectory(await createBrowserFileStore('external'), 'Documents'),
  },
  incomingFiles: {
    openFile: async (uri) => openBlobFile(uri, getBaseName(uri)),
    deleteTemporaryCopy: async (uri) => URL.revokeObjectURL(uri),
  },
};
