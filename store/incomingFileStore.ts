import { create } from 'zustand';

/** The import route takes `id`, because the router decodes a parameter twice and corrupts a URI. */
type IncomingFile = { id: string; uri: string };

type IncomingFileState = {
  /** The files whose Import screen is open or about to open. */
  files: IncomingFile[];
  /** The file whose Import screen has yet to open. At a cold start, it precedes the navigator. */
  pendingFileId: string | null;
  receivedCount: number;
};

export const useIncomingFileStore = create<IncomingFileState>(() => ({
  files: [],
  pendingFileId: null,
  receivedCount: 0,
}));

export function isFileUri(url: string): boolean {
  return /^(file|content):/.test(url);
}

/** Requests the Import screen for `uri`. Does nothing if that file is already open. */
export function addIncomingFile(uri: string): void {
  const { files, receivedCount } = useIncomingFileStore.getState();
  if (files.some((file) => file.uri === uri)) return;
  const id = String(receivedCount + 1);
  useIncomingFileStore.setState({
    files: [...files, { id, uri }],
    pendingFileId: id,
    receivedCount: receivedCount + 1,
  });
}

export function clearPendingFile(): void {
  useIncomingFileStore.setState({ pendingFileId: null });
}

export function removeIncomingFile(uri: string): void {
  useIncomingFileStore.setState(({ files }) => ({
    files: files.filter((file) => file.uri !== uri),
  }));
}
