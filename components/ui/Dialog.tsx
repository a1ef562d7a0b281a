import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';

import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/layout';

import { layoutStyles } from './layoutStyles';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

type DialogProps = {
  title: string;
  message?: string;
  /** Ignores a tap outside the dialog. */
  isBackdropDisabled?: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** Open while it is mounted. For a question with buttons, call `showDialog` instead. */
export function Dialog({
  title,
  message,
  isBackdropDisabled,
  onClose,
  children,
}: DialogProps): ReactElement {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  // On iOS, Paper splits these between two views, so a percentage would refer to the dialog itself.
  const size = { width: Math.min(width * 0.88, 400), maxHeight: height * 0.8 };
  useAnnouncement(title);
  return (
    <Overlay label={title} onClose={onClose}>
      <PaperDialog
        visible
        dismissable={!isBackdropDisabled}
        dismissableBackButton
        onDismiss={onClose}
        style={[styles.dialog, size, { backgroundColor: colors.bar, borderColor: colors.outline }]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={layoutStyles.stack}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text color="mutedText">{message}</Text> : null}
          </View>
          <View style={layoutStyles.stack}>{children}</View>
        </ScrollView>
      </PaperDialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    borderRadius: RADIUS.bar,
    borderWidth: BORDER_WIDTH.card,
  },
  content: { gap: SPACING.xl, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
});
