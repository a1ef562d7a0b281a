import { memo, useMemo, useState, type ReactElement } from 'react';
import DraggableFlatList, { type DragEndParams } from 'react-native-draggable-flatlist';

import { useAction } from '@/components/app/useAction';
import { EmptyState } from '@/components/ui/EmptyState';
import { playHaptic } from '@/components/ui/haptics';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useContentPadding } from '@/components/ui/ScreenScrollView';
import { SIZE, SPACING } from '@/constants/layout';
import { listOutlineItems, moveOutlineItem, type OutlineItem } from '@/lib/domain/editor/outline';
import { hasFields } from '@/lib/domain/editor/templateDraft';
import { indexSources } from '@/lib/domain/template/references';
import type { EditorSession } from '@/store/editorSession';

import { applyEdit, type Edit } from '../applyEdit';
import type { EditorPanel } from '../editorNavigation';
import { useTemplateSelector } from '../useTemplateSelector';
import { OutlineItemView } from './OutlineItemView';
import { useDragScrollCorrection } from './useDragScrollCorrection';
import { useScrollToNewSection } from './useScrollToNewSection';

// The drag gesture covers only the column of handles, so it does not compete with scrolling.
const DRAG_AREA = { right: 0, width: SIZE.touchTarget + SPACING.xl };
const DRAG_ACTIVATION_DISTANCE = 4;
// The floating bars cover both ends of the list.
const AUTOSCROLL_THRESHOLD = 72;

type FieldsTabProps = { session: EditorSession; onOpenPanel: (panel: EditorPanel) => void };

function NoFieldsHint({
  sectionId,
  onOpenPanel,
}: Pick<FieldsTabProps, 'onOpenPanel'> & { sectionId?: string }): ReactElement {
  if (sectionId === undefined) {
    return <EmptyState title="No sections" message="Add a section, then add its fields." />;
  }
  return (
    <EmptyState
      title="Already have the questions?"
      message="Copy them from a document, a spreadsheet or an email. Each line becomes a field."
      action={{
        variant: 'tonal',
        icon: 'clipboard-outline',
        label: 'Paste a list',
        onPress: () => onOpenPanel({ type: 'paste', sectionId }),
      }}
    />
  );
}

/** The template's sections and fields as one draggable list. */
export const FieldsTab = memo(function FieldsTab({
  session,
  onOpenPanel,
}: FieldsTabProps): ReactElement {
  const sections = useTemplateSelector(session, (template) => template.sections);
  const items = useMemo(() => listOutlineItems(sections), [sections]);
  const sources = useMemo(() => indexSources(sections), [sections]);
  const [droppedItems, setDroppedItems] = useState<OutlineItem[] | null>(null);
  const scrollProps = useScrollToNewSection(sections);
  const correctionProps = useDragScrollCorrection(() => playHaptic('drag'));

  const editTemplate = useAction('editTemplate', (edit: Edit) => applyEdit(session, edit));
  const dropItem = useAction(
    'editTemplate',
    async ({ data, from, to }: DragEndParams<OutlineItem>) => {
      // The list resets its rows only when their order changes, so even a refused drop is rendered once.
      setDroppedItems(data);
      await applyEdit(session, {
        update: (template) => moveOutlineItem(template, from, to),
        confirmLabel: 'Move anyway',
      });
      requestAnimationFrame(() => setDroppedItems(null));
    }
  );

  return (
    <DraggableFlatList
      {...scrollProps}
      {...correctionProps}
      testID="draggable-list"
      data={droppedItems ?? items}
      keyExtractor={(item) => item.key}
      renderItem={({ item, drag, isActive }) => (
        <OutlineItemView
          item={item}
          sources={sources}
          sectionCount={sections.length}
          isDragged={isActive}
          onOpenPanel={onOpenPanel}
          onEdit={editTemplate.run}
          onDragStart={drag}
        />
      )}
      ListFooterComponent={
        hasFields({ sections }) ? null : (
          <NoFieldsHint sectionId={sections[0]?.id} onOpenPanel={onOpenPanel} />
        )
      }
      containerStyle={layoutStyles.fill}
      contentContainerStyle={useContentPadding()}
      initialNumToRender={14}
      windowSize={7}
      dragHitSlop={DRAG_AREA}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      autoscrollThreshold={AUTOSCROLL_THRESHOLD}
      onPlaceholderIndexChange={() => playHaptic('selection')}
      onDragEnd={dropItem.run}
    />
  );
});
