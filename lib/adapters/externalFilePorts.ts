import { Directory, File } from 'expo-file-system';

import type { ExternalFilePorts } from '@/lib/ports/externalFiles';

import { documentPicker } from './documentPicker';
import { wrapDirectory, wrapFile } from './externalDirectory';
import { deleteIfExists } from './fileStore';

// The directory picker rejects on cancellation. Its error code differs between the platforms.
const CANCELLATION_MESSAGE = 'cancelled by the user';

// iOS copies a file from another app into an Inbox, and the document picker copies into its cache.
const TEMPORARY_COPY_PATTERN =
  /^file:.*\/(Documents\/Inbox|tmp\/[^/]+-Inbox|DocumentPicker)\/[^/]+$/;

export const externalFilePorts: ExternalFilePorts = {
  documentPicker,
  directoryPicker: {
    async pickDirectory() {
      try {
        const directory = await Directory.pickDirectoryAsync();
        return wrapDirectory(directory, directory.name);
      } catch (error) {
        if (String(error).includes(CANCELLATION_MESSAGE)) return null;
        throw error;
      }
    },
  },
  incomingFiles: {
    async openFile(uri) {
      const file = new File(uri);
      return wrapFile(file, file.name);
    },
    async deleteTemporaryCopy(uri) {
      if (TEMPORARY_COPY_PATTERN.test(uri)) deleteIfExists(new File(uri));
    },
  },
};
