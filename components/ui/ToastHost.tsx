import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { dismissToast, useToastStore } from '@/store/toastStore';

import { useBottomBarOffset } from './FloatingBar';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const useClearanceStore = create(() => ({ height: 0 }));

/** Raises toasts by `height` while the calling screen, which has a floating button, has the focus. */
export function useToastClearance(height: number): void {
  useFocusEffect(
    useCallback(() => {
      useClearanceStore.setState({ height });
      return () => useClearanceStore.setState({ height: 0 });
    }, [height])
  );
}

/** Renders the toast that `showToast` opened, above the bottom bar or the keyboard. */
export function ToastHost(): ReactElement | null {
  const { toast, shownCount } = useToastStore();
  const bottom = useBottomBarOffset() + SIZE.tabBar + SPACING.sm + useClearanceStore().height;
  useAnnouncement(toast?.message);
  if (!toast) return null;

  const { message, detail, isError, action } = toast;
  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={[styles.container, { bottom }]}>
      <Snackbar
        key={shownCount}
        visible
        role="alert"
        duration={action || detail ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
        onDismiss={() => dismissToast(toast)}
        action={action && { ...action, labelStyle: TEXT_STYLES.label, contentStyle: styles.action }}
        wrapperStyle={styles.wrapper}
        style={styles.toast}
      >
        <View style={layoutStyles.row}>
          <Icon
            name={isError ? 'alert-circle' : 'checkmark-circle'}
            size={20}
            color="onInverseSurface"
          />
          <View style={layoutStyles.fill}>
            <Text variant="label" color="onInverseSurface" numberOfLines={3}>
              {message}
            </Text>
            {detail ? (
              <Text variant="caption" color="onInverseSurface">
                {detail}
              </Text>
            ) : null}
          </View>
        </View>
      </Snackbar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.contentMaxWidth,
  },
  wrapper: { position: 'relative', paddingBottom: 0, paddingHorizontal: SPACING.sm },
  toast: { borderRadius: RADIUS.card },
  action: { minHeight: SIZE.touchTarget },
});
