import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { BAR_OVERLAP } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { SPACING } from '@/constants/layout';
import type { Form } from '@/lib/domain/form/form';
import type { Section } from '@/lib/domain/template/template';

import { FieldItem } from '../field/FieldItem';
import { useFocusChain } from '../field/useFocusChain';
import { useFormSelector } from '../sessionContext';
import type { NavigationTarget } from '../useSectionNavigation';
import { AddRowButton } from './AddRowButton';
import { buildPageItems, findEvaluatedSection, haveSameLayout, type PageItem } from './pageItems';
import { RowHeader } from './RowHeader';
import { SectionHeader } from './SectionHeader';

// Keeps the inputs below the viewport mounted, so that Return can move the focus to them.
const DRAW_DISTANCE = 900;

type SectionPageProps = {
  section: Section;
  lastForm: Form | null;
  /** The navigation target, if it is in this section. */
  target: NavigationTarget | null;
  goTo: (target: NavigationTarget) => void;
  onScrollableChange?: (isScrollable: boolean) => void;
};

export function SectionPage({
  section,
  lastForm,
  target,
  goTo,
  onScrollableChange,
}: SectionPageProps): ReactElement {
  const focusChain = useFocusChain(goTo);
  const listRef = useRef<FlashListRef<PageItem>>(null);
  const sectionIndex = useFormSelector((form) => form.template.sections.indexOf(section));
  const rows = useFormSelector(
    (form) => findEvaluatedSection(form, section)?.rows ?? [],
    haveSameLayout
  );
  // A row is expanded while it is the navigation target, or the only row.
  const expandedRowId = (rows.length === 1 ? rows[0]?.id : target?.rowId) ?? null;
  const items = useMemo(() => buildPageItems(rows, expandedRowId), [rows, expandedRowId]);

  const [isLoaded, setIsLoaded] = useState(false);
  const scrollToItem = useEffectEvent(async (key: string) => {
    const index = items.findIndex((item) => item.key === key);
    if (index >= 0) {
      await listRef.current?.scrollToIndex({ index, viewOffset: -BAR_OVERLAP - SPACING.xxxl });
    }
  });
  const focusTarget = useEffectEvent(() => {
    if (target?.focusKey) focusChain.focusField(target.focusKey);
  });
  useEffect(() => {
    // The list mounts a distant input only once it has scrolled there.
    if (isLoaded && target?.key) void scrollToItem(target.key).then(() => focusTarget());
  }, [isLoaded, target]);

  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(Infinity);
  useEffect(
    () => onScrollableChange?.(contentHeight > viewportHeight),
    [contentHeight, viewportHeight, onScrollableChange]
  );

  const expandRow = (rowId: string | null, focusKey?: string): void =>
    goTo({ sectionIndex, rowId, key: rowId ?? undefined, focusKey });

  // The keys prevent FlashList from recycling an input, with its focus and state, for another field.
  function renderItem({ item }: { item: PageItem }): ReactElement {
    return item.type === 'field' ? (
      <FieldItem
        key={item.key}
        fieldKey={item.key}
        isFirst={item.isFirst}
        isLast={item.isLast}
        isTarget={item.key === target?.key}
        focusChain={focusChain}
      />
    ) : (
      <RowHeader key={item.key} section={section} item={item} onExpand={expandRow} />
    );
  }

  return (
    <View
      style={layoutStyles.fill}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <ScreenList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        drawDistance={DRAW_DISTANCE}
        ListHeaderComponent={<SectionHeader section={section} lastForm={lastForm} goTo={goTo} />}
        ListFooterComponent={
          section.isRepeatable ? (
            <AddRowButton section={section} lastForm={lastForm} onAdded={expandRow} />
          ) : null
        }
        onLoad={() => setIsLoaded(true)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      />
    </View>
  );
}
