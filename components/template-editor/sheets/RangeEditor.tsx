import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { FieldDraft } from '@/lib/domain/editor/fieldDraft';

import type { DraftForm } from './useDraftForm';
import { NumberTextField } from '../controls/NumberTextField';

const RANGES = {
  allowed: {
    bounds: [
      { property: 'min', label: 'Minimum' },
      { property: 'max', label: 'Maximum' },
    ],
    helpText: "A number outside this range can't be entered.",
  },
  expected: {
    bounds: [
      { property: 'expectedMin', label: 'Expected from' },
      { property: 'expectedMax', label: 'Expected up to' },
    ],
    helpText: 'A number outside this range is accepted and flagged.',
  },
} as const;

type RangeEditorProps = { form: DraftForm<FieldDraft>; range: keyof typeof RANGES };

export function RangeEditor({ form, range }: RangeEditorProps): ReactElement {
  const { bounds, helpText } = RANGES[range];
  return (
    <View style={styles.container}>
      <View style={styles.bounds}>
        {bounds.map(({ property, label }) => (
          <View key={property} style={layoutStyles.fill}>
            <NumberTextField
              label={label}
              text={form.draft[property]}
              errorMessage={form.errors[property]}
              onChangeText={(text) => form.update({ [property]: text })}
            />
          </View>
        ))}
      </View>
      <Text variant="caption" color="mutedText">
        {helpText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  bounds: { flexDirection: 'row', gap: SPACING.md },
});
