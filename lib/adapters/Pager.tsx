import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from '@/lib/ports/views';

export function Pager({
  pageIndex,
  isSwipeEnabled,
  onPageChange,
  children,
}: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  const isSwipingRef = useRef(false);
  const [initialPageIndex] = useState(pageIndex);
  const [nativePageIndex, setNativePageIndex] = useState(pageIndex);

  useEffect(() => {
    // The animated setPage can stop on the wrong page in a vertical pager.
    if (nativePageIndex !== pageIndex) pagerRef.current?.setPageWithoutAnimation(pageIndex);
  }, [nativePageIndex, pageIndex]);

  return (
    <PagerView
      ref={pagerRef}
      testID="pager"
      style={styles.pager}
      orientation="vertical"
      initialPage={initialPageIndex}
      scrollEnabled={isSwipeEnabled}
      onPageScrollStateChanged={({ nativeEvent: { pageScrollState } }) => {
        if (pageScrollState === 'dragging') isSwipingRef.current = true;
      }}
      onPageSelected={({ nativeEvent: { position } }) => {
        setNativePageIndex(position);
        // The event also follows setPage, possibly after pageIndex has changed again.
        if (isSwipingRef.current && position !== pageIndex) onPageChange(position);
        isSwipingRef.current = false;
      }}
    >
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
