import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';

import { playHaptic } from './haptics';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { useColors } from './theme';
import { Touchable } from './Touchable';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch, so its target is the row's size. Place it in a RowCard. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={subtitle}
      style={styles.row}
      onPress={() => {
        playHaptic('selection');
        onChange(!isOn);
      }}
    >
      <View style={layoutStyles.fill}>
        <Text variant="input">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="mutedText">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View
        style={[
          styles.track,
          isOn
            ? { alignItems: 'flex-end', backgroundColor: colors.accent, borderColor: colors.accent }
            : { backgroundColor: colors.mutedSurface, borderColor: colors.border },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: isOn ? colors.onAccent : colors.border }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  track: { width: 50, padding: 3, borderWidth: 1, borderRadius: RADIUS.pill },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
