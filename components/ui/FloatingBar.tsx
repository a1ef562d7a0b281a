import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_WIDTH, RADIUS, SHADOW, SPACING } from '@/constants/layout';

import { useColors } from './theme';

export function FloatingBar({ style, ...props }: ViewProps): ReactElement {
  const colors = useColors();
  return (
    <View
      {...props}
      style={[styles.bar, { backgroundColor: colors.bar, borderColor: colors.outline }, style]}
    />
  );
}

/** The distance from a bottom bar to the bottom of the display. */
export function useBottomBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.sm);
}

/** A Screen footer that holds the screen's main actions in a row. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <FloatingBar style={[styles.actionBar, { marginBottom: useBottomBarOffset() }]}>
      {children}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: SPACING.sm,
    borderRadius: RADIUS.bar,
    borderWidth: BORDER_WIDTH.card,
    boxShadow: SHADOW.bar,
  },
  actionBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.bar + SPACING.sm,
  },
});
