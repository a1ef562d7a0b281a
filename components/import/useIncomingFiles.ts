import { getInitialURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/components/app/contexts';
import { recordError } from '@/lib/services/diagnostics';
import {
  addIncomingFile,
  clearPendingFile,
  isFileUri,
  useIncomingFileStore,
} from '@/store/incomingFileStore';

/** Opens the Import screen for each incoming file. Call it once, where the navigator is mounted. */
export function useIncomingFiles(): void {
  const context = useServices();
  const pendingFileId = useIncomingFileStore((state) => state.pendingFileId);

  // On Android, the router discards a launch URL that takes more than 150 ms to arrive.
  useEffect(() => {
    getInitialURL().then(
      (url) => {
        if (url !== null && isFileUri(url)) addIncomingFile(url);
      },
      (error: unknown) => recordError(context, 'getInitialURL', error)
    );
  }, [context]);

  useEffect(() => {
    if (pendingFileId === null) return;
    clearPendingFile();
    router.push(`/import/${pendingFileId}`);
  }, [pendingFileId]);
}
