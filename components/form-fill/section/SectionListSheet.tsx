import type { ReactElement } from 'react';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { EvaluatedSection } from '@/lib/domain/form/evaluation';
import { getSectionTitle, type Section } from '@/lib/domain/template/template';
import { formatCount, joinParts } from '@/lib/domain/text';

type SectionListSheetProps = {
  isVisible: boolean;
  sections: EvaluatedSection[];
  currentSection: Section;
  onSelect: (target: { sectionIndex: number }) => void;
  onClose: () => void;
};

export function SectionListSheet({
  isVisible,
  sections,
  currentSection,
  onSelect,
  onClose,
}: SectionListSheetProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} title="Sections" onClose={onClose}>
      <RowCard>
        {sections.map(({ section, sectionIndex, rows }) => {
          const missingCount = rows
            .flatMap((row) => row.fields)
            .filter(({ isMissing }) => isMissing).length;
          const progressText =
            missingCount > 0
              ? `${formatCount(missingCount, 'required item')} left`
              : 'Nothing missing';
          return (
            <ListRow
              key={section.id}
              title={getSectionTitle(section, sectionIndex)}
              subtitle={joinParts([section === currentSection && "You're here", progressText])}
              icon={missingCount > 0 ? 'create-outline' : 'checkmark'}
              tone={missingCount > 0 ? 'warning' : 'success'}
              trailingIcon="chevron-forward"
              onPress={() => {
                onClose();
                onSelect({ sectionIndex });
              }}
            />
          );
        })}
      </RowCard>
    </Sheet>
  );
}
