import type { FileStore } from '@/lib/ports/fileStore';

import { useDeviceState } from '../control-panel/deviceState';

/** Keeps files in the browser's Cache Storage. An index in memory lets `getUri` be synchronous. */
export async function createBrowserFileStore(name: string): Promise<FileStore> {
  const cache = await caches.open(name);
  const files = new Map<string, { blob: Blob; uri: string }>();
  const getCacheKey = (path: string): string => `/?path=${encodeURIComponent(path)}`;
  const listPaths = (directory: string): string[] =>
    Array.from(files.keys()).filter((path) => path.startsWith(`${directory}/`));

  function indexFile(path: string, blob: Blob): void {
    files.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  async function deleteFile(path: string): Promise<void> {
    files.delete(path);
    await cache.delete(getCacheKey(path));
  }

  for (const request of await cache.keys()) {
    const path = new URL(request.url).searchParams.get('path');
    const response = await cache.match(request);
    if (path && response) indexFile(path, await response.blob());
  }

  return {
    async writeFile(path, bytes) {
      if (useDeviceState.getState().isDiskFull) throw new Error('ENOSPC: No space left on device');
      const blob = new Blob([new Uint8Array(bytes)]);
      await cache.put(getCacheKey(path), new Response(blob));
      indexFile(path, blob);
    },
    async readFile(path) {
      const file = files.get(path);
      return file ? new Uint8Array(await file.blob.arrayBuffer()) : null;
    },
    hasFile: async (path) => files.has(path),
    deleteFile,
    async deleteDirectory(directory) {
      await Promise.all(listPaths(directory).map(deleteFile));
    },
    listFiles: async (directory) =>
      listPaths(directory).filter((path) => path.lastIndexOf('/') === directory.length),
    getUri: (path) => files.get(path)?.uri ?? 'data:,',
  };
}
