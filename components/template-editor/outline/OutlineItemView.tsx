import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { CardSegment } from '@/components/ui/Card';
import { useColors } from '@/components/ui/theme';
import { SHADOW } from '@/constants/layout';
import { duplicateField, moveFieldBy, removeField } from '@/lib/domain/editor/fieldOperations';
import type { OutlineItem } from '@/lib/domain/editor/outline';
import {
  duplicateSection,
  moveSection,
  removeSection,
} from '@/lib/domain/editor/sectionOperations';
import type { FieldSource } from '@/lib/domain/template/references';
import { getSectionTitle } from '@/lib/domain/template/template';

import type { Edit } from '../applyEdit';
import type { EditorPanel } from '../editorNavigation';
import { AddFieldRow } from './AddFieldRow';
import { FieldSummary } from './FieldSummary';
import { OutlineRow } from './OutlineRow';
import { SectionSummary } from './SectionSummary';

type OutlineItemViewProps = {
  item: OutlineItem;
  sources: Map<string, FieldSource>;
  sectionCount: number;
  isDragged: boolean;
  onOpenPanel: (panel: EditorPanel) => void;
  onEdit: (edit: Edit) => void;
  onDragStart: () => void;
};

export function OutlineItemView({
  item,
  sources,
  sectionCount,
  isDragged,
  onOpenPanel,
  ...rowProps
}: OutlineItemViewProps): ReactElement {
  const context = useServices();
  const colors = useColors();
  const { section, sectionIndex } = item;
  const sectionId = section.id;
  const sectionTitle = getSectionTitle(section, sectionIndex);
  const isLastSection = sectionIndex === sectionCount - 1;

  if (item.type === 'sectionEnd') {
    return (
      <AddFieldRow
        sectionTitle={sectionTitle}
        onPress={() => onOpenPanel({ type: 'field', sectionId })}
      />
    );
  }
  return (
    <CardSegment
      isFirst={isDragged || item.type === 'sectionStart'}
      isLast={isDragged}
      style={isDragged && [styles.dragged, { borderColor: colors.accent }]}
    >
      {item.type === 'field' ? (
        <OutlineRow
          {...rowProps}
          name={item.field.label}
          isFirst={sectionIndex === 0 && item.fieldIndex === 0}
          isLast={isLastSection && item.fieldIndex === section.fields.length - 1}
          operations={{
            move: (template, offset) => moveFieldBy(template, item.field.id, offset),
            duplicate: (template) => duplicateField(context, template, item.field.id),
            remove: (template) => removeField(template, item.field.id),
          }}
          onOpen={() => onOpenPanel({ type: 'field', sectionId, field: item.field })}
        >
          <FieldSummary field={item.field} scope={{ sectionId, sources }} />
        </OutlineRow>
      ) : (
        <OutlineRow
          {...rowProps}
          name={sectionTitle}
          isFirst={sectionIndex === 0}
          isLast={isLastSection}
          operations={{
            move: (template, offset) => moveSection(template, sectionIndex, sectionIndex + offset),
            duplicate: (template) => duplicateSection(context, template, sectionId),
            remove: (template) => removeSection(template, sectionId),
          }}
          onOpen={() => onOpenPanel({ type: 'section', section })}
        >
          <SectionSummary section={section} sectionIndex={sectionIndex} sources={sources} />
        </OutlineRow>
      )}
    </CardSegment>
  );
}

const styles = StyleSheet.create({ dragged: { boxShadow: SHADOW.primaryButton } });
