import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';

import { useColors } from './theme';

/** How far the content extends under each floating bar. */
export const BAR_OVERLAP = RADIUS.bar;

type ScreenProps = { header?: ReactNode; footer?: ReactNode; children: ReactNode };

function Backdrop(): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  return (
    <Svg aria-hidden style={StyleSheet.absoluteFill} width="100%" height="100%">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.backdropTop} />
          <Stop offset={0.5} stopColor={colors.backdrop} />
          <Stop offset={1} stopColor={colors.backdropBottom} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** The backdrop and a centered column. Pad `children` with ScreenScrollView or `useContentPadding`. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.backdrop }]}>
      <Backdrop />
      <View
        style={[
          styles.column,
          {
            paddingTop: Math.max(insets.top, SPACING.sm),
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <View style={styles.header}>{header}</View>
        <View style={[styles.content, Boolean(footer) && styles.aboveFooter]}>{children}</View>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: SIZE.contentMaxWidth },
  header: { zIndex: 1 },
  content: { flex: 1, marginTop: -BAR_OVERLAP },
  aboveFooter: { marginBottom: -BAR_OVERLAP },
});
