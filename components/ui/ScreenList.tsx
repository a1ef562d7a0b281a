import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { KeyboardScrollView, useContentPadding } from './ScreenScrollView';

// With FlashList's default, an item that is inserted first lands above the viewport.
const MAINTAIN_POSITION = { disabled: true };

/** The virtualized counterpart of ScreenScrollView. */
export function ScreenList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }
): ReactElement {
  return (
    <FlashList
      renderScrollComponent={KeyboardScrollView}
      contentContainerStyle={useContentPadding()}
      maintainVisibleContentPosition={MAINTAIN_POSITION}
      {...props}
    />
  );
}
