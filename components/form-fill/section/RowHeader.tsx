import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { useAction } from '@/components/app/useAction';
import { IssueChips } from '@/components/form-common/FormStatusChips';
import { CardSegment } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListRow } from '@/components/ui/ListRow';
import { MenuButton, type MenuItem } from '@/components/ui/MenuButton';
import { SPACING } from '@/constants/layout';
import { duplicateRow } from '@/lib/domain/form/copyContent';
import { listRowValueTexts } from '@/lib/domain/form/describeEvaluation';
import { listSectionRows, moveRow, removeRow } from '@/lib/domain/form/rows';
import type { Section } from '@/lib/domain/template/template';
import { joinParts } from '@/lib/domain/text';

import { runWithinAttachmentLimit } from '../attachmentLimit';
import { useFormSelector, useIsLocked, useSession } from '../sessionContext';
import { applyCopy } from './applyCopy';
import { findEvaluatedSection, type PageItem } from './pageItems';

type RowHeaderProps = {
  section: Section;
  item: Extract<PageItem, { type: 'rowHeader' }>;
  /** Receives null to collapse the row. */
  onExpand: (rowId: string | null) => void;
};

const SUMMARY_VALUE_COUNT = 5;

function RowMenu({
  section,
  item: { key, rowIndex, rowCount },
  onExpand,
}: RowHeaderProps): ReactElement {
  const context = useServices();
  const session = useSession();
  const row = { id: key, sectionId: section.id };
  const title = `Row ${rowIndex + 1}`;

  const duplicate = useAction('duplicateRow', () =>
    runWithinAttachmentLimit(session, async () => {
      await applyCopy(context, session, `${title} duplicated`, (form) =>
        duplicateRow(context, form, row)
      );
      onExpand(listSectionRows(session.getForm().content, section.id)[rowIndex + 1]?.id ?? null);
    })
  );
  const move = (offset: -1 | 1): void =>
    session.setContentWithUndo(moveRow(session.getForm().content, row, offset), {
      message: `${title} moved`,
    });
  const remove = (): void =>
    session.setContentWithUndo(removeRow(session.getForm().content, row), {
      message: `${title} removed`,
    });

  const items: MenuItem[] = [
    { label: 'Duplicate', icon: 'copy-outline', onPress: duplicate.run },
    { label: 'Move up', icon: 'arrow-up', isDisabled: rowIndex === 0, onPress: () => move(-1) },
    {
      label: 'Move down',
      icon: 'arrow-down',
      isDisabled: rowIndex === rowCount - 1,
      onPress: () => move(1),
    },
    {
      label: 'Remove',
      icon: 'trash-outline',
      isDestructive: true,
      isDisabled: rowCount === 1,
      onPress: remove,
    },
  ];
  return <MenuButton label={`${title} actions`} title={title} color="mutedText" items={items} />;
}

/** The first line of a row's card. While the row is collapsed, it summarizes the answers. */
export function RowHeader(props: RowHeaderProps): ReactElement {
  const { section, item, onExpand } = props;
  const { key, rowIndex, rowCount, isExpanded, isLast } = item;
  const { locale } = useServices();
  const isLocked = useIsLocked();
  const toggleIcon = isExpanded ? 'chevron-down' : 'chevron-forward';
  const summary = useFormSelector((form) => {
    const row = isExpanded ? undefined : findEvaluatedSection(form, section)?.rows[rowIndex];
    return (
      row && {
        text: joinParts(listRowValueTexts(row, locale).slice(0, SUMMARY_VALUE_COUNT)),
        missingCount: row.fields.filter(({ isMissing }) => isMissing).length,
        flaggedCount: row.fields.filter(({ flag }) => flag !== null).length,
      }
    );
  });

  return (
    <CardSegment isFirst isLast={isLast} style={rowIndex > 0 && styles.laterRow}>
      <ListRow
        title={`Row ${rowIndex + 1}`}
        subtitle={summary?.text}
        icon={rowCount > 1 ? toggleIcon : 'list-outline'}
        isExpanded={isExpanded}
        onPress={rowCount > 1 ? () => onExpand(isExpanded ? null : key) : undefined}
        action={!isLocked && <RowMenu {...props} />}
      >
        {summary && summary.missingCount + summary.flaggedCount > 0 && (
          <View style={[layoutStyles.wrap, styles.chips]}>
            <IssueChips missingCount={summary.missingCount} flaggedCount={summary.flaggedCount} />
          </View>
        )}
      </ListRow>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  laterRow: { marginTop: SPACING.md },
  chips: { gap: 6, marginTop: 6 },
});
