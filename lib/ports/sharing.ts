export interface ShareSheet {
  /** Resolves in the same way whether the user shares or cancels. */
  shareFile(file: { uri: string; fileName: string; mimeType: string }): Promise<void>;
}

export type SharingPorts = { shareSheet: ShareSheet };
