import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { goBack } from '@/components/app/navigation';
import { QueryFallbackScreen } from '@/components/app/QueryFallback';
import { useAction } from '@/components/app/useAction';
import { StalePdfBanner } from '@/components/form-common/StalePdfBanner';
import { useFormWithPdf } from '@/components/form-common/useFormWithPdf';
import { useShareAction } from '@/components/sharing/useShareAction';
import { Button } from '@/components/ui/Button';
import { CardSegment } from '@/components/ui/Card';
import { ActionBar } from '@/components/ui/FloatingBar';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { Header } from '@/components/ui/Header';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import { ensureCurrentPdf, type FormWithPdf } from '@/lib/services/pdfs';
import { preparePdfFile } from '@/lib/services/sharedFiles';

import { AnswerSummary } from './AnswerSummary';
import { DetailActions } from './DetailActions';
import { OverviewCard } from './OverviewCard';
import { buildSummaryItems, type SummaryItem } from './summaryItems';

function renderItem({ item }: { item: SummaryItem }): ReactElement {
  if (item.type === 'heading') return <GroupHeading title={item.title} listPosition="later" />;
  return (
    <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
      <AnswerSummary item={item.field} />
    </CardSegment>
  );
}

function FormDetail({ form, pdfDocument, isStale }: FormWithPdf): ReactElement {
  const context = useServices();
  const navigation = useNavigation();
  const openPdf = (): void => router.navigate(`/form/${form.id}/pdf`);
  const makePdf = useAction('generatePdf', async () => {
    await ensureCurrentPdf(context, form.id);
    if (navigation.isFocused()) openPdf();
  });
  const sharePdf = useShareAction('sharePdf', () => preparePdfFile(context, form.id));

  return (
    <Screen
      header={<Header title="Form" onBack={goBack} actions={<DetailActions form={form} />} />}
      footer={
        <ActionBar>
          <Button
            variant="tonal"
            icon="document-text-outline"
            label="Make PDF"
            isFlexible
            isBusy={makePdf.isRunning}
            onPress={makePdf.run}
          />
          <Button
            icon="share-outline"
            label="Share PDF"
            isFlexible
            isBusy={sharePdf.isRunning}
            onPress={sharePdf.run}
          />
        </ActionBar>
      }
    >
      <ScreenList
        data={buildSummaryItems(getEvaluation(form))}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        ListHeaderComponentStyle={layoutStyles.cardStack}
        ListHeaderComponent={
          <>
            {isStale && <StalePdfBanner onRegenerate={makePdf.run} />}
            <OverviewCard form={form} pdfDocument={pdfDocument} onOpenPdf={openPdf} />
          </>
        }
      />
    </Screen>
  );
}

export function FormDetailScreen({ formId }: { formId: string }): ReactElement {
  const query = useFormWithPdf(formId);
  return query.status === 'ready' ? (
    <FormDetail {...query.data} />
  ) : (
    <QueryFallbackScreen title="Form" query={query} />
  );
}
