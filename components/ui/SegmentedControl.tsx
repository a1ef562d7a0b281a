import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SIZE, SPACING } from '@/constants/layout';

import { playHaptic } from './haptics';
import { Text } from './Text';
import { useColors } from './theme';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.mutedSurface }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors.card, borderColor: colors.border },
            ]}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
          >
            <Text variant="label" align="center" color={isSelected ? 'text' : 'mutedText'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 2, borderRadius: RADIUS.input + 2 },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.input,
    borderWidth: BORDER_WIDTH.chip,
    borderColor: 'transparent',
  },
});
