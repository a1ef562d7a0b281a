import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormStatusChips } from '@/components/form-common/FormStatusChips';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { describePassRate } from '@/lib/domain/form/describeEvaluation';
import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import type { Form } from '@/lib/domain/form/form';
import { formatFormNumber } from '@/lib/domain/form/formTitle';
import type { PdfDocument } from '@/lib/domain/pdfDocument';
import { formatCount, joinParts } from '@/lib/domain/text';

import { PageMiniature } from './PageMiniature';

type OverviewCardProps = { form: Form; pdfDocument: PdfDocument | null; onOpenPdf: () => void };

export function OverviewCard({ form, pdfDocument, onOpenPdf }: OverviewCardProps): ReactElement {
  const evaluation = getEvaluation(form);
  const formNumber = formatFormNumber(form);
  const passRate = describePassRate(evaluation);
  return (
    <Card>
      <View style={styles.summary}>
        <View style={[layoutStyles.fill, layoutStyles.stack]}>
          <View>
            <Text role="heading" variant="heading">
              {form.title}
            </Text>
            <Text variant="caption" color="mutedText">
              {joinParts([
                form.template.name,
                formNumber && `No. ${formNumber}`,
                form.isImported && 'Imported',
              ])}
            </Text>
          </View>
          <FormStatusChips
            status={form.status}
            missingCount={evaluation.missingFields.length}
            flaggedCount={evaluation.flaggedFields.length}
          />
          <View>
            {passRate && <Text variant="captionBold">{passRate}</Text>}
            <Text variant="caption" color="mutedText">
              {pdfDocument
                ? joinParts([
                    'PDF',
                    formatCount(pdfDocument.pageCount, 'page'),
                    pdfDocument.pageSize,
                  ])
                : 'No PDF yet'}
            </Text>
          </View>
        </View>
        {pdfDocument && (
          <Touchable aria-label="Open PDF" onPress={onOpenPdf}>
            <PageMiniature form={form} />
          </Touchable>
        )}
      </View>
      {form.status === 'draft' && (
        <Button
          variant="tonal"
          icon="create-outline"
          label="Continue filling in"
          onPress={() => router.replace(`/form/${form.id}/fill`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
});
