import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  memo,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useViews } from '@/components/app/contexts';
import { DURATION_MS, RADIUS, SIZE, SPACING } from '@/constants/layout';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { InputComponentContext } from './TextBox';
import { useColors } from './theme';
import { SetSheetActionContext, type SheetAction } from './useSheetAction';

export type SheetProps = {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** For content with its own vertical gestures, or an `onClose` that may keep the sheet open. */
  isSwipeDisabled?: boolean;
  onClose: () => void;
  children: ReactNode;
};

const ENTER_ANIMATION = { duration: DURATION_MS.sheetEnter };

/** Keeps its last children while `isFrozen`, so a closing sheet does not change or go blank. */
const Freezable = memo(
  function Freezable({ children }: { isFrozen: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isFrozen
);

// The library's own background and handle are announced as sliders.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background, { backgroundColor: useColors().bar }]} />;
}

function SheetHandle(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: useColors().outline }]} />;
}

export function SheetPanel({
  isVisible,
  title,
  subtitle,
  isSwipeDisabled,
  onClose,
  children,
}: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { SheetTextInput } = useViews();
  const inputComponent = useMemo(() => ({ Input: SheetTextInput }), [SheetTextInput]);
  const [action, setAction] = useState<SheetAction | null>(null);
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  useEffect(() => {
    if (isVisible) return;
    Keyboard.dismiss();
    sheetRef.current?.forceClose({ duration: DURATION_MS.sheetExit });
  }, [isVisible]);

  return (
    <>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      >
        <Pressable tabIndex={-1} style={layoutStyles.fill} onPress={onClose} />
      </Animated.View>
      <View style={styles.column}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          animationConfigs={ENTER_ANIMATION}
          topInset={insets.top + SPACING.xl}
          enablePanDownToClose={!isSwipeDisabled}
          enableContentPanningGesture={!isSwipeDisabled}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          keyboardBlurBehavior="restore"
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={() => isVisible && onClose()}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            stickyHeaderIndices={[0]}
            contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
          >
            <View style={[styles.headingBar, { backgroundColor: colors.bar }]}>
              <Freezable isFrozen={!isVisible}>
                <View style={styles.heading}>
                  <View style={layoutStyles.fill}>
                    <Text role="heading" variant="heading" numberOfLines={3}>
                      {title}
                    </Text>
                    {subtitle ? <Text color="mutedText">{subtitle}</Text> : null}
                  </View>
                  {action && <Button {...action} style={styles.action} />}
                  <IconButton icon="close" label="Close" color="mutedText" onPress={onClose} />
                </View>
              </Freezable>
            </View>
            <Freezable isFrozen={!isVisible}>
              <SetSheetActionContext value={setAction}>
                <InputComponentContext value={inputComponent}>
                  <View style={styles.content}>{children}</View>
                </InputComponentContext>
              </SetSheetActionContext>
            </Freezable>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.contentMaxWidth,
    pointerEvents: 'box-none',
  },
  background: { borderTopLeftRadius: RADIUS.bar, borderTopRightRadius: RADIUS.bar },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: SPACING.sm,
    borderRadius: 2,
  },
  content: { gap: SPACING.md, paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
  headingBar: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  // The scroll view would clip the button's shadow.
  action: { minWidth: 84, boxShadow: 'none' },
  heading: { flexDirection: 'row', alignItems: 'center' },
});
