import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { CardSegment } from '@/components/ui/Card';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Labeled } from '@/components/ui/Labeled';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { describeFlag } from '@/lib/domain/form/describeEvaluation';
import type { EvaluatedField } from '@/lib/domain/form/evaluation';
import { isFieldRequired, isTemporalField } from '@/lib/domain/template/field';

import { FieldControl } from './FieldControl';
import { useEvaluatedField, useFieldError } from './useFieldState';
import type { FocusChain } from './useFocusChain';

type FieldItemProps = {
  fieldKey: string;
  isFirst: boolean;
  isLast: boolean;
  focusChain: FocusChain;
};

function LabeledField({
  item,
  focusChain,
}: {
  item: EvaluatedField;
  focusChain: FocusChain;
}): ReactElement {
  const { locale } = useServices();
  const errorMessage = useFieldError(item);
  const { field, answer, flag } = item;
  return (
    <Labeled
      label={field.type === 'checkbox' ? undefined : field.label}
      isRequired={isFieldRequired(field)}
      helpText={field.helpText}
      errorMessage={errorMessage}
    >
      <FieldControl item={item} hasError={errorMessage !== undefined} focusChain={focusChain} />
      {isTemporalField(field) && answer?.source === 'copied' && (
        <InlineMessage tone="warning" icon="copy-outline" message="From last form" />
      )}
      {flag !== null && flag !== 'fail' && (
        <InlineMessage tone="warning" icon="flag" message={describeFlag(item, locale)} />
      )}
    </Labeled>
  );
}

/** Subscribes to its own field, so a keystroke renders one FieldItem. */
export const FieldItem = memo(function FieldItem({
  fieldKey,
  isFirst,
  isLast,
  focusChain,
}: FieldItemProps): ReactElement | null {
  const item = useEvaluatedField(fieldKey);
  if (!item) return null;
  const { type, label, helpText } = item.field;
  return (
    <CardSegment
      isFirst={isFirst}
      isLast={isLast}
      hasDivider={false}
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
    >
      {type === 'heading' ? (
        <>
          <Text role="heading" variant="rowTitle" color="accentText">
            {label}
          </Text>
          {helpText ? (
            <Text variant="caption" color="mutedText">
              {helpText}
            </Text>
          ) : null}
        </>
      ) : (
        <LabeledField item={item} focusChain={focusChain} />
      )}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  segment: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  first: { paddingTop: SPACING.lg },
  last: { paddingBottom: SPACING.lg },
});
