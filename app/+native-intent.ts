import { addIncomingFile, isFileUri } from '@/store/incomingFileStore';

type SystemLink = { path: string; initial: boolean };

/** A file from another app is not a route. Null leaves a running app on its current screen. */
export function redirectSystemPath({ path, initial }: SystemLink): string | null {
  if (!isFileUri(path)) return path;
  addIncomingFile(path);
  return initial ? '/' : null;
}
