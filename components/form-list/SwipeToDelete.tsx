import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { RADIUS, SPACING } from '@/constants/layout';

type SwipeToDeleteProps = {
  isEnabled: boolean;
  onDelete: () => void;
  /** The row disables itself while `isSwiping`, so that the end of a swipe does not press it. */
  children: (isSwiping: boolean) => ReactNode;
};

/** Calls `onDelete` after a swipe to the left and closes again, so a recycled row is never open. */
export function SwipeToDelete({ isEnabled, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={() => swipeableRef.current?.close()}
      onSwipeableWillOpen={() => onDelete()}
      renderRightActions={() => (
        <View aria-hidden style={styles.actionArea}>
          <View
            style={[layoutStyles.center, styles.action, { backgroundColor: colors.errorContainer }]}
          >
            <Icon name="trash-outline" color="error" />
            <Text variant="captionBold" color="error">
              Delete
            </Text>
          </View>
        </View>
      )}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  actionArea: { width: 104, paddingLeft: SPACING.sm },
  action: { flex: 1, borderRadius: RADIUS.card },
});
