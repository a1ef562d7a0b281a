import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { goBack } from '@/components/app/navigation';
import { QueryFallbackScreen } from '@/components/app/QueryFallback';
import { useFormWithPdf } from '@/components/form-common/useFormWithPdf';
import { useShareAction } from '@/components/sharing/useShareAction';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { ActionBar } from '@/components/ui/FloatingBar';
import { Header } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import type { FormWithPdf } from '@/lib/services/pdfs';
import { preparePdfFile } from '@/lib/services/sharedFiles';

import { GenerationBanner } from './GenerationBanner';
import { PdfPages } from './PdfPages';
import { PreviewContent } from './PreviewContent';
import { usePdfGeneration, type PdfGeneration } from './usePdfGeneration';

type StoredPdfProps = FormWithPdf & { generation: PdfGeneration };

function StoredPdf({ pdfDocument, isStale, generation }: StoredPdfProps): ReactElement {
  const { documentFiles } = useServices();
  if (!pdfDocument) {
    return generation.error ? (
      <ErrorState error={generation.error} onRetry={generation.run} />
    ) : (
      <LoadingState message="Making the PDF…" />
    );
  }
  const uri = documentFiles.getUri(pdfDocument.filePath);
  return (
    <PreviewContent>
      <GenerationBanner generation={generation} isStale={isStale} />
      <PdfPages key={uri} uri={uri} pageCount={pdfDocument.pageCount} />
    </PreviewContent>
  );
}

export function PdfPreviewScreen({ formId }: { formId: string }): ReactElement {
  const context = useServices();
  const query = useFormWithPdf(formId);
  const generation = usePdfGeneration(formId);
  const share = useShareAction('sharePdf', () => preparePdfFile(context, formId));

  const isPdfMissing = query.data?.pdfDocument === null;
  const startGeneration = useEffectEvent(generation.run);
  useEffect(() => {
    if (isPdfMissing) startGeneration();
  }, [isPdfMissing]);

  if (query.status !== 'ready') return <QueryFallbackScreen title="PDF preview" query={query} />;
  return (
    <Screen
      header={<Header title="PDF preview" onBack={goBack} />}
      footer={
        <ActionBar>
          <Button
            variant="tonal"
            icon="refresh"
            label="Regenerate"
            isFlexible
            isBusy={generation.isRunning}
            onPress={generation.run}
          />
          <Button
            icon="share-outline"
            label="Share"
            isFlexible
            isBusy={share.isRunning}
            onPress={share.run}
          />
        </ActionBar>
      }
    >
      <StoredPdf {...query.data} generation={generation} />
    </Screen>
  );
}
