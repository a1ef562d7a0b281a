import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

/** Flexbox arrangements that most components need. */
export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  stack: { gap: SPACING.sm },
  cardStack: { gap: SPACING.md },
});
