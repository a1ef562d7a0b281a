import { useCallback, useState, type ReactElement } from 'react';

import { useInitialQuery } from '@/components/app/useQuery';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/LoadingState';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import type { Form } from '@/lib/domain/form/form';
import type { ServiceContext } from '@/lib/services/context';
import { generateTemporaryPdf } from '@/lib/services/pdfs';

import { PdfPages } from './PdfPages';
import { PreviewContent } from './PreviewContent';

type UnsavedPdfPreviewProps = { form: Form; onClose: () => void };

function TemporaryPdf({ form, onRetry }: { form: Form; onRetry: () => void }): ReactElement {
  const query = useInitialQuery(
    useCallback((context: ServiceContext) => generateTemporaryPdf(context, form), [form])
  );
  if (query.status === 'loading') return <LoadingState message="Making the PDF…" />;
  if (query.status === 'error') return <ErrorState error={query.error} onRetry={onRetry} />;
  return (
    <PreviewContent>
      <PdfPages {...query.data} />
    </PreviewContent>
  );
}

/** Shows the PDF of `form` as it was on mount. Neither the form nor the PDF is stored. */
export function UnsavedPdfPreview({ form, onClose }: UnsavedPdfPreviewProps): ReactElement {
  const [initialForm] = useState(form);
  const [retryCount, setRetryCount] = useState(0);
  return (
    <Overlay label="PDF preview" onClose={onClose}>
      <Screen header={<Header title="PDF preview" onClose={onClose} />}>
        <TemporaryPdf
          key={retryCount}
          form={initialForm}
          onRetry={() => setRetryCount(retryCount + 1)}
        />
      </Screen>
    </Overlay>
  );
}
