import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { ViewToken } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';

import type { OutlineItem } from '@/lib/domain/editor/outline';
import type { Section } from '@/lib/domain/template/template';

type ListProps = {
  ref: RefObject<FlatList<OutlineItem> | null>;
  onContentSizeChange: (width: number, height: number) => void;
  onViewableItemsChanged: (change: { viewableItems: ViewToken[] }) => void;
};

/**
 * Returns the list props that bring an appended section into view. A virtualized list grows as it
 * scrolls, so the scroll repeats until that section is visible.
 */
export function useScrollToNewSection(sections: Section[]): ListProps {
  const listRef = useRef<FlatList<OutlineItem>>(null);
  const previousSectionsRef = useRef(sections);
  const targetIdRef = useRef<string>(undefined);

  useLayoutEffect(() => {
    const lastId = sections.at(-1)?.id;
    const isNew = !previousSectionsRef.current.some(({ id }) => id === lastId);
    targetIdRef.current = isNew && sections.at(-1)?.fields.length === 0 ? lastId : undefined;
    previousSectionsRef.current = sections;
    if (targetIdRef.current) listRef.current?.scrollToEnd({ animated: false });
  }, [sections]);

  return {
    ref: listRef,
    onContentSizeChange: (_width, height) => {
      if (targetIdRef.current) listRef.current?.scrollToOffset({ offset: height, animated: false });
    },
    onViewableItemsChanged: ({ viewableItems }) => {
      if (viewableItems.some(({ key }) => key === targetIdRef.current)) {
        targetIdRef.current = undefined;
      }
    },
  };
}
