import { filterUnreferencedPaths } from '@/lib/database/fileReferenceRepository';

import type { ServiceContext } from './context';
import { recordError } from './diagnostics';

const DIRECTORIES_BY_EXTENSION = { jpg: 'images', png: 'images', pdf: 'pdfs' } as const;

export type FileExtension = keyof typeof DIRECTORIES_BY_EXTENSION;

export function createFilePath(context: ServiceContext, extension: FileExtension): string {
  return `${DIRECTORIES_BY_EXTENSION[extension]}/${context.launchId}-${context.createId()}.${extension}`;
}

/**
 * Deletes those of `paths` to which no row refers. Never rejects: a file that remains is removed
 * by `deleteOrphanedFiles` after the next launch.
 */
export async function deleteUnreferencedFiles(
  context: ServiceContext,
  paths: (string | null | undefined)[]
): Promise<void> {
  const candidatePaths = paths.filter((path) => typeof path === 'string');
  if (candidatePaths.length === 0) return;
  try {
    const unreferencedPaths = await context.database.read((connection) =>
      filterUnreferencedPaths(connection, candidatePaths)
    );
    for (const path of unreferencedPaths) await context.documentFiles.deleteFile(path);
  } catch (error) {
    await recordError(context, 'deleteUnreferencedFiles', error);
  }
}

/** Writes `bytes` under a new name and returns its path. A failed write leaves no file. */
export async function writeNewFile(
  context: ServiceContext,
  extension: FileExtension,
  bytes: Uint8Array
): Promise<string> {
  const path = createFilePath(context, extension);
  try {
    await context.documentFiles.writeFile(path, bytes);
    return path;
  } catch (error) {
    await deleteUnreferencedFiles(context, [path]);
    throw error;
  }
}

export type WriteFile = (extension: FileExtension, bytes: Uint8Array) => Promise<string>;

/** Runs `operation`, which writes files and then their rows. If it fails, its files are deleted. */
export async function runWithFileRollback<Result>(
  context: ServiceContext,
  operation: (writeFile: WriteFile) => Promise<Result>
): Promise<Result> {
  const writtenPaths: string[] = [];
  try {
    return await operation(async (extension, bytes) => {
      const path = await writeNewFile(context, extension, bytes);
      writtenPaths.push(path);
      return path;
    });
  } catch (error) {
    await deleteUnreferencedFiles(context, writtenPaths);
    throw error;
  }
}

/** Deletes unreferenced files of earlier launches. A file of this launch may still await its row. */
export async function deleteOrphanedFiles(context: ServiceContext): Promise<void> {
  for (const directory of new Set(Object.values(DIRECTORIES_BY_EXTENSION))) {
    const paths = await context.documentFiles.listFiles(directory);
    const launchPrefix = `${directory}/${context.launchId}-`;
    await deleteUnreferencedFiles(
      context,
      paths.filter((path) => !path.startsWith(launchPrefix) && !context.openedPaths.has(path))
    );
  }
}
