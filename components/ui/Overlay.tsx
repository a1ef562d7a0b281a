import { useIsFocused } from 'expo-router';
import { useEffectEvent, useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { create } from 'zustand';

import { useViews } from '@/components/app/contexts';
import { useToastStore } from '@/store/toastStore';

import { layoutStyles } from './layoutStyles';

/** The ids of the open overlays, bottom first. */
const useOverlayStack = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Renders overlays above `children`, which screen readers skip while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOverlayStack(({ ids }) => ids.length > 0);
  return (
    <Portal.Host>
      <View aria-hidden={isCovered} collapsable={false} style={layoutStyles.fill}>
        {children}
      </View>
    </Portal.Host>
  );
}

type OverlayProps = {
  /** The accessible name. */
  label: string;
  /** False during an exit animation, when the overlay is drawn but takes no input. */
  isActive?: boolean;
  /** Called for Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
};

/**
 * A modal layer over the whole app. It is not a native modal, during whose dismissal iOS drops a
 * share sheet or picker. `children` see the app's root contexts only, so pass the rest as props,
 * and keep the state of a text input inside them: the portal updates one render late.
 */
export function Overlay({ label, isActive = true, onClose, children }: OverlayProps): ReactElement {
  const { interceptBackPress } = useViews();
  const id = useId();
  // A file from another app can open a screen over this one. The overlay then waits, with its state.
  const isScreenFocused = useIsFocused();
  const isOnTop = useOverlayStack(({ ids }) => ids.at(-1) === id);
  const handleBackPress = useEffectEvent(onClose);

  // A layout effect runs before the portal mounts `children`, so an autoFocus input keeps its keyboard.
  useLayoutEffect(() => {
    if (!isActive || !isScreenFocused) return undefined;
    Keyboard.dismiss();
    // An earlier toast would cover the overlay's controls.
    useToastStore.setState({ toast: null });
    useOverlayStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    const unsubscribe = interceptBackPress(() => handleBackPress());
    return () => {
      unsubscribe();
      useOverlayStack.setState(({ ids }) => ({ ids: ids.filter((openId) => openId !== id) }));
    };
  }, [id, isActive, isScreenFocused, interceptBackPress]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-label={label}
        aria-hidden={!isOnTop}
        // Without it, each change of aria-hidden re-parents the native children, which blurs an input.
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[
          StyleSheet.absoluteFill,
          !isActive && styles.inactive,
          !isScreenFocused && styles.hidden,
        ]}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  inactive: { pointerEvents: 'none' },
  hidden: { display: 'none' },
});
