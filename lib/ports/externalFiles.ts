/** A file outside the app's own storage. */
export interface ExternalFile {
  name: string;
  /** In bytes. 0 if the provider does not know it. */
  getSize(): Promise<number>;
  readBytes(): Promise<Uint8Array>;
}

/** A directory that the user picked, or one below it. Access to it ends with this launch. */
export interface ExternalDirectory {
  name: string;
  listEntries(): Promise<{ files: ExternalFile[]; directories: ExternalDirectory[] }>;
  /** Never returns an existing directory. */
  createDirectory(name: string): Promise<ExternalDirectory>;
  /** Never overwrites an existing file. */
  createFile(name: string, bytes: Uint8Array): Promise<void>;
  /** Deletes the directory with its content. */
  delete(): Promise<void>;
}

export interface DocumentPicker {
  /** Returns the URI of the chosen file, or null if the user cancels. */
  pickFile(): Promise<string | null>;
}

export interface DirectoryPicker {
  /** Returns null if the user cancels. */
  pickDirectory(): Promise<ExternalDirectory | null>;
}

/** Files that the document picker or another app passed in by URI. */
export interface IncomingFiles {
  openFile(uri: string): Promise<ExternalFile>;
  /** Deletes the file if it is a copy that the system made for this app, never the original. */
  deleteTemporaryCopy(uri: string): Promise<void>;
}

export type ExternalFilePorts = {
  documentPicker: DocumentPicker;
  directoryPicker: DirectoryPicker;
  incomingFiles: IncomingFiles;
};
