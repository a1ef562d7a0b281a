import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useServices, useViews } from '@/components/app/contexts';
import { goBack } from '@/components/app/navigation';
import { QueryFallbackScreen } from '@/components/app/QueryFallback';
import { useAction } from '@/components/app/useAction';
import { StalePdfBanner } from '@/components/form-common/StalePdfBanner';
import { useFormWithPdf } from '@/components/form-common/useFormWithPdf';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { ActionBar } from '@/components/ui/FloatingBar';
import { Header } from '@/components/ui/Header';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { useContentPadding } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { generatePdf } from '@/lib/services/pdfs';

export function PdfPreviewScreen({ formId }: { formId: string }): ReactElement {
  const context = useServices();
  const { PdfViewer } = useViews();
  const contentPadding = useContentPadding();
  const query = useFormWithPdf(formId);
  const [pageNumber, setPageNumber] = useState(1);
  const [viewerError, setViewerError] = useState<unknown>(null);
  const regenerate = useAction('generatePdf', async () => {
    await generatePdf(context, formId);
    setViewerError(null);
  });
  if (query.status !== 'ready') return <QueryFallbackScreen title="PDF preview" query={query} />;

  const { pdfDocument, isStale } = query.data;
  return (
    <Screen
      header={<Header title="PDF preview" onBack={goBack} />}
      footer={
        <ActionBar>
          <Button
            variant="tonal"
            icon="refresh"
            label="Regenerate"
            style={layoutStyles.fill}
            isBusy={regenerate.isRunning}
            onPress={regenerate.run}
          />
        </ActionBar>
      }
    >
      {pdfDocument && !viewerError ? (
        <View style={[layoutStyles.fill, layoutStyles.stack, contentPadding]}>
          {isStale && <StalePdfBanner onRegenerate={regenerate.run} />}
          <PdfViewer
            uri={context.documentFiles.getUri(pdfDocument.filePath)}
            onPageChange={setPageNumber}
            onError={setViewerError}
          />
          <Text variant="captionBold" align="center">
            Page {pageNumber} of {pdfDocument.pageCount}
          </Text>
        </View>
      ) : (
        <ErrorState error={viewerError} onRetry={regenerate.run} />
      )}
    </Screen>
  );
}
