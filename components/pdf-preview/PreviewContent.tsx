import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContentPadding } from '@/components/ui/ScreenScrollView';
import { SPACING } from '@/constants/layout';

/** Pads a Screen's content except at the bottom, where the pages scroll under the action bar. */
export function PreviewContent({ children }: { children: ReactNode }): ReactElement {
  return <View style={[useContentPadding(), styles.content]}>{children}</View>;
}

const styles = StyleSheet.create({ content: { flex: 1, gap: SPACING.md, paddingBottom: 0 } });
