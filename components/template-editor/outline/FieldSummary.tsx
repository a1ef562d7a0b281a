import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { FIELD_TYPES } from '@/components/fields/fieldTypes';
import { IconBadge } from '@/components/ui/IconBadge';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { RequiredMark } from '@/components/ui/Labeled';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { RuleScope } from '@/lib/domain/editor/ruleScope';
import { isFieldRequired, type Field } from '@/lib/domain/template/field';
import { findFieldRuleIssues } from '@/lib/domain/template/templateIssues';

import { describeField } from './describeField';

export function FieldSummary({ field, scope }: { field: Field; scope: RuleScope }): ReactElement {
  const { locale } = useServices();
  const [issue] = findFieldRuleIssues(field, scope.sources, scope.sectionId);
  return (
    <View style={styles.row}>
      <IconBadge icon={FIELD_TYPES[field.type].icon} tone={issue ? 'error' : 'template'} />
      <View style={layoutStyles.fill}>
        <Text variant="rowTitle">
          {field.label}
          {isFieldRequired(field) && <RequiredMark />}
        </Text>
        <Text variant="caption" color="mutedText" numberOfLines={3}>
          {describeField(field, scope.sources, locale)}
        </Text>
        {issue && <InlineMessage message={issue.message} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: 10,
  },
});
