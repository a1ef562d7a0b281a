import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Text } from '@/components/ui/Text';
import { SIZE, SPACING } from '@/constants/layout';
import { describeCondition } from '@/lib/domain/editor/describeRules';
import type { FieldSource } from '@/lib/domain/template/references';
import { getSectionTitle, type Section } from '@/lib/domain/template/template';

type SectionSummaryProps = {
  section: Section;
  sectionIndex: number;
  sources: Map<string, FieldSource>;
};

export function SectionSummary({
  section,
  sectionIndex,
  sources,
}: SectionSummaryProps): ReactElement {
  const { locale } = useServices();
  const condition = section.visibilityCondition;
  return (
    <View style={styles.container}>
      <Text variant="heading">{getSectionTitle(section, sectionIndex)}</Text>
      {section.isRepeatable && (
        <InlineMessage tone="template" icon="repeat" message="Repeating section" />
      )}
      {condition && (
        <InlineMessage
          tone="template"
          icon="eye-outline"
          message={`Shown if ${describeCondition(condition, sources, locale)}`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    justifyContent: 'center',
    minHeight: SIZE.header,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
});
