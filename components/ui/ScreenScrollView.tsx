import { useMemo, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';

import { BAR_OVERLAP } from './Screen';

// Leaves room below a focused input for its error message or suggestions.
const KEYBOARD_CLEARANCE = 96;

/** Padding that keeps both ends of a Screen's content clear of the bars and the safe area. */
export function useContentPadding(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({
      paddingTop: BAR_OVERLAP + SPACING.md,
      paddingBottom: Math.max(BAR_OVERLAP, bottom) + SPACING.md,
      paddingHorizontal: SPACING.lg,
    }),
    [bottom]
  );
}

/** Keeps the focused input above the keyboard. Lists take it as their scroll component. */
export function KeyboardScrollView(
  props: ComponentProps<typeof KeyboardAwareScrollView>
): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      // Lets a hardware keyboard scroll content that has no control.
      tabIndex={0}
      {...props}
    />
  );
}

/** The scrolling content of a Screen, with the standard gap between its children. */
export function ScreenScrollView({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardScrollView contentContainerStyle={[styles.content, useContentPadding()]}>
      {children}
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.md } });
