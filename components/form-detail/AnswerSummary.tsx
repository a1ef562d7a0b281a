import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { PhotoGallery } from '@/components/attachments/PhotoGallery';
import { SignaturePreview } from '@/components/attachments/SignaturePreview';
import { PASS_FAIL_STATUSES } from '@/components/fields/passFailStatuses';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { describeFlag } from '@/lib/domain/form/describeEvaluation';
import type { EvaluatedField } from '@/lib/domain/form/evaluation';
import { getStatementText } from '@/lib/domain/template/field';
import { isPassFailValue } from '@/lib/domain/template/fieldValue';
import { EMPTY_VALUE_TEXT, formatValue } from '@/lib/domain/template/formatValue';

function AnswerValue({ item }: { item: EvaluatedField }): ReactElement | null {
  const { locale } = useServices();
  const { field, value } = item;
  if (item.isMissing) return <StatusChip label="Missing" icon="alert-circle" tone="error" />;
  if (field.type === 'passFail' && isPassFailValue(value)) {
    return <StatusChip {...PASS_FAIL_STATUSES[value]} />;
  }
  if (item.attachments.length > 0) return null;
  return (
    <Text
      selectable
      variant={field.type === 'calculation' ? 'rowTitle' : 'input'}
      style={styles.value}
    >
      {formatValue(field, value, locale) || EMPTY_VALUE_TEXT}
    </Text>
  );
}

export function AnswerSummary({ item }: { item: EvaluatedField }): ReactElement {
  const { locale } = useServices();
  const { field, attachments } = item;
  const flagText = describeFlag(item, locale);
  const [firstAttachment] = attachments;
  const hasShortValue = field.type === 'checkbox' || field.type === 'passFail' || !item.isAnswered;
  const statementText = getStatementText(field);
  const statement = statementText !== '' && (
    <Text selectable variant="caption" color="mutedText">
      {statementText}
    </Text>
  );
  if (field.type === 'heading') {
    return (
      <View style={styles.container}>
        <Text role="heading" variant="label" color="accentText">
          {field.label}
        </Text>
        {statement}
      </View>
    );
  }
  return (
    <View style={styles.container}>
      <View style={[styles.line, !hasShortValue && styles.wrapping]}>
        <Text color="mutedText" style={layoutStyles.shrink}>
          {field.label}
        </Text>
        <AnswerValue item={item} />
      </View>
      {statement}
      {flagText !== '' &&
        (item.flag === 'fail' ? (
          <Text selectable>{flagText}</Text>
        ) : (
          <InlineMessage icon="flag" message={flagText} />
        ))}
      {firstAttachment &&
        (field.type === 'signature' ? (
          <SignaturePreview label={field.label} signature={firstAttachment} />
        ) : (
          <PhotoGallery fieldLabel={field.label} photos={attachments} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 13 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    rowGap: 2,
  },
  // A value that does not fit beside its label wraps below it.
  wrapping: { flexWrap: 'wrap' },
  value: { flexShrink: 0, maxWidth: '100%' },
});
