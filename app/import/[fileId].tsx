import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportScreen } from '@/components/import/ImportScreen';
import { useIncomingFileStore } from '@/store/incomingFileStore';

export default function ImportRoute(): ReactElement {
  const { fileId } = useLocalSearchParams<{ fileId: string }>();
  const file = useIncomingFileStore(({ files }) => files.find(({ id }) => id === fileId));
  return file ? <ImportScreen key={fileId} uri={file.uri} /> : <Redirect href="/" />;
}
