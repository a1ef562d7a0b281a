import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import type { Environment } from '@/lib/domain/environment';
import { createLocale } from '@/lib/domain/locale';
import type { FlagStore } from '@/lib/ports/database';
import type { DevicePorts } from '@/lib/ports/dependencies';

import { chromiumPrinter } from './chromiumPrinter';
import { createNodeExternalFilePorts } from './externalFilePorts';
import { createNodeFileStore } from './fileStore';
import { createNodeImagingPorts } from './imagingPorts';
import { createNodeSharingPorts } from './sharingPorts';
import { openSqlJsConnection } from './sqlJsConnection';

function createMemoryFlagStore(): FlagStore {
  const flags = new Map<string, string>();
  return {
    getItem: async (key) => flags.get(key) ?? null,
    setItem: async (key, value) => void flags.set(key, value),
    removeItem: async (key) => void flags.delete(key),
  };
}

/**
 * A device for tests and scripts, with its files below `rootDirectory`. Its pickers are always
 * cancelled. Starting the services on it a second time simulates a relaunch.
 */
export async function createNodeDevice(
  rootDirectory: string,
  overrides: Partial<DevicePorts> = {}
): Promise<DevicePorts> {
  const connection = await openSqlJsConnection();
  const environment: Environment = {
    locale: createLocale('en-GB'),
    getCurrentTime: () => new Date(),
    createId: () => randomUUID(),
    ...overrides,
  };
  return {
    ...environment,
    openConnection: async () => connection,
    flags: createMemoryFlagStore(),
    documentFiles: createNodeFileStore(join(rootDirectory, 'documents')),
    cacheFiles: createNodeFileStore(join(rootDirectory, 'cache')),
    pdfPrinter: chromiumPrinter,
    ...createNodeImagingPorts(),
    ...createNodeSharingPorts(environment),
    ...createNodeExternalFilePorts(),
    ...overrides,
  };
}
