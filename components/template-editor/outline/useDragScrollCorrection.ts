import { useRef } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

type ListProps = {
  outerScrollOffset: SharedValue<number>;
  onScrollOffsetChange: (offset: number) => void;
  onDragBegin: () => void;
};

/**
 * In the first frame of a drag, the draggable list counts all scrolling since the previous drag as
 * movement of the row, and starts to autoscroll. It adds `outerScrollOffset` to its own offset, so
 * these props make the sum 0 at the start of every drag.
 */
export function useDragScrollCorrection(onDragBegin: () => void): ListProps {
  const outerScrollOffset = useSharedValue(0);
  const offsetRef = useRef(0);
  return {
    outerScrollOffset,
    onScrollOffsetChange(offset) {
      offsetRef.current = offset;
    },
    onDragBegin() {
      outerScrollOffset.set(-offsetRef.current);
      onDragBegin();
    },
  };
}
