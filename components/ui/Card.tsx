import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { BORDER_WIDTH, RADIUS, SHADOW, SPACING } from '@/constants/layout';

import { useColors } from './theme';

type CardProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

function useCardSurface(gradientDegrees: number): ViewStyle {
  const colors = useColors();
  const gradient = `linear-gradient(${gradientDegrees}deg, ${colors.card}, ${colors.cardEnd})`;
  // The standard name of the style, and the one that React Native 0.86 still uses.
  const gradientStyle = { backgroundImage: gradient, experimental_backgroundImage: gradient };
  return { backgroundColor: colors.card, borderColor: colors.outline, ...gradientStyle };
}

/** A padded card that stacks its children. */
export function Card({ children, style }: CardProps): ReactElement {
  return <View style={[styles.card, useCardSurface(155), style]}>{children}</View>;
}

/** A card of full-width rows with dividers between them. */
export function RowCard({ children, style }: CardProps): ReactElement {
  return (
    <Card style={[styles.unpadded, style]}>
      <View style={styles.rows}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <Divider style={styles.divider} />}
              {child}
            </Fragment>
          ))}
      </View>
    </Card>
  );
}

type CardSegmentProps = CardProps & { isFirst: boolean; isLast: boolean; hasDivider?: boolean };

/** One item of a virtualized list. Consecutive segments look like one card. */
export function CardSegment({
  isFirst,
  isLast,
  hasDivider = true,
  children,
  style,
}: CardSegmentProps): ReactElement {
  // A horizontal gradient has no seam between segments.
  return (
    <View
      style={[
        styles.segment,
        useCardSurface(90),
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
        style,
      ]}
    >
      {hasDivider && !isFirst && <Divider style={styles.divider} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.card,
    boxShadow: SHADOW.card,
  },
  unpadded: { padding: 0 },
  rows: { borderRadius: RADIUS.card - BORDER_WIDTH.card, overflow: 'hidden' },
  divider: { height: 1, marginLeft: SPACING.lg },
  segment: {
    // Overlaps the previous segment, because a list rounds item heights and can leave a gap.
    marginTop: -1,
    borderLeftWidth: BORDER_WIDTH.card,
    borderRightWidth: BORDER_WIDTH.card,
    overflow: 'hidden',
  },
  firstSegment: {
    marginTop: 0,
    borderTopWidth: BORDER_WIDTH.card,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastSegment: {
    borderBottomWidth: BORDER_WIDTH.card,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    boxShadow: SHADOW.cardBottom,
  },
});
