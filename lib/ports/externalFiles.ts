export interface DocumentPicker {
  /** Returns the URI of the chosen file, or null if the user cancels. */
  pickFile(): Promise<string | null>;
}

export type ExternalFilePorts = { documentPicker: DocumentPicker };
