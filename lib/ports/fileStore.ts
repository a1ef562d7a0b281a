/** Files below one root directory. Every `path` is relative to that root. */
export interface FileStore {
  /** Creates parent directories. Not atomic: write to a new path, never over a referenced file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns null if the file does not exist. */
  readFile(path: string): Promise<Uint8Array | null>;
  hasFile(path: string): Promise<boolean>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes the directory with its content. Does nothing if it does not exist. */
  deleteDirectory(path: string): Promise<void>;
  /** Returns the paths of the files directly in `directory`, or none if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Returns a URI for views and other ports. It is valid for this launch only. */
  getUri(path: string): string;
}
