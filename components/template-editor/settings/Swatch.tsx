import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { playHaptic } from '@/components/ui/haptics';
import { Labeled } from '@/components/ui/Labeled';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';

type SwatchProps = { label: string; isSelected: boolean; onPress: () => void; children: ReactNode };

/** A round radio button that shows an icon or a color, with a ring while it is selected. */
export function Swatch({ label, isSelected, onPress, children }: SwatchProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.cell}>
      <Touchable
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        style={[
          layoutStyles.center,
          styles.swatch,
          { borderColor: isSelected ? colors.accent : colors.transparent },
        ]}
        onPress={() => {
          playHaptic('selection');
          onPress();
        }}
      >
        {children}
      </Touchable>
    </View>
  );
}

export function SwatchGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Labeled label={label}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {children}
      </View>
    </Labeled>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  cell: { width: '16.66%', minWidth: SIZE.touchTarget, alignItems: 'center' },
  swatch: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: RADIUS.pill,
    borderWidth: 2.5,
  },
});
