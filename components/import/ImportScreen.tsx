import { useCallback, useEffect, type ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { goBack } from '@/components/app/navigation';
import { useInitialQuery } from '@/components/app/useQuery';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import type { ServiceContext } from '@/lib/services/context';
import { recordError } from '@/lib/services/diagnostics';
import { readIncomingFile } from '@/lib/services/externalFiles';
import { previewImport } from '@/lib/services/importFile';
import { removeIncomingFile } from '@/store/incomingFileStore';

import { ImportPreviewScreen } from './ImportPreviewScreen';

function releaseFile(context: ServiceContext, uri: string): void {
  removeIncomingFile(uri);
  context.incomingFiles
    .deleteTemporaryCopy(uri)
    .catch((error: unknown) => recordError(context, 'deleteTemporaryCopy', error));
}

export function ImportScreen({ uri }: { uri: string }): ReactElement {
  const context = useServices();
  const query = useInitialQuery(
    useCallback(
      async () => previewImport(context, await readIncomingFile(context, uri)),
      [context, uri]
    )
  );
  useEffect(() => () => releaseFile(context, uri), [context, uri]);

  if (query.status === 'ready') return <ImportPreviewScreen preview={query.data} />;
  return (
    <Screen header={<Header title="Import" onBack={goBack} />}>
      {query.status === 'error' ? (
        <ErrorState error={query.error} onClose={goBack} />
      ) : (
        <LoadingState message="Reading the file…" />
      )}
    </Screen>
  );
}
