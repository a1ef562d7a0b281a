import { useRef } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

type ListProps = {
  outerScrollOffset: SharedValue<number>;
  onScrollOffsetChange: (offset: number) => void;
  onDragBegin: () => void;
  onRelease: () => void;
};

/**
 * In the first frame of a drag, the draggable list counts all scrolling since the previous drag as
 * movement of the row, and starts to autoscroll. It adds `outerScrollOffset` to that distance, so
 * these props keep the sum at 0 between drags.
 */
export function useDragScrollCorrection(): ListProps {
  const outerScrollOffset = useSharedValue(0);
  const offsetRef = useRef(0);
  const isDraggingRef = useRef(false);
  return {
    outerScrollOffset,
    onScrollOffsetChange(offset) {
      offsetRef.current = offset;
      if (!isDraggingRef.current) outerScrollOffset.set(-offset);
    },
    onDragBegin() {
      isDraggingRef.current = true;
    },
    onRelease() {
      isDraggingRef.current = false;
      outerScrollOffset.set(-offsetRef.current);
    },
  };
}
