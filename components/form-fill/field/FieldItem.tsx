import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { CardSegment } from '@/components/ui/Card';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Labeled } from '@/components/ui/Labeled';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { RADIUS, SPACING } from '@/constants/layout';
import { describeFlag } from '@/lib/domain/form/describeEvaluation';
import type { EvaluatedField } from '@/lib/domain/form/evaluation';
import { isFieldRequired, isTemporalField } from '@/lib/domain/template/field';

import { FieldControl } from './FieldControl';
import { useEvaluatedField, useFieldError } from './useFieldState';
import type { FocusChain } from './useFocusChain';

const FLAG_APPEARANCES = {
  outsideExpectedRange: { tone: 'warning', icon: 'flag' },
  // Every calculation is incomplete while the user is still entering its operands.
  incompleteCalculation: { tone: 'neutral', icon: 'information-circle-outline' },
} as const;

type FieldItemProps = {
  fieldKey: string;
  isFirst: boolean;
  isLast: boolean;
  /** Whether the user was just brought to this field. */
  isTarget: boolean;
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
        <InlineMessage {...FLAG_APPEARANCES[flag]} message={describeFlag(item, locale)} />
      )}
    </Labeled>
  );
}

/** Sets the target apart from the other fields with an error, until it is corrected. */
function TargetHighlight({ item }: { item: EvaluatedField }): ReactElement | null {
  const colors = useColors();
  if (useFieldError(item) === undefined) return null;
  return <View style={[styles.highlight, { backgroundColor: colors.errorContainer }]} />;
}

/** Subscribes to its own field, so a keystroke renders one FieldItem. */
export const FieldItem = memo(function FieldItem({
  fieldKey,
  isFirst,
  isLast,
  isTarget,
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
        <View>
          {isTarget && <TargetHighlight item={item} />}
          <LabeledField item={item} focusChain={focusChain} />
        </View>
      )}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  // iOS re-parents the children of a clipping view when its shadow changes, which blurs an input.
  segment: { overflow: 'visible', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  first: { paddingTop: SPACING.lg },
  highlight: { position: 'absolute', inset: 1 - SPACING.sm, borderRadius: RADIUS.input },
  last: { paddingBottom: SPACING.lg },
});
