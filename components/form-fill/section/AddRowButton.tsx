import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { useAction } from '@/components/app/useAction';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import type { Form } from '@/lib/domain/form/form';
import { addRow } from '@/lib/domain/form/rows';
import { isInputField } from '@/lib/domain/template/field';
import type { Section } from '@/lib/domain/template/template';

import { runWithinAttachmentLimit } from '../attachmentLimit';
import { useIsLocked, useSession } from '../sessionContext';
import { findEvaluatedSection } from './pageItems';

type AddRowButtonProps = {
  section: Section;
  lastForm: Form | null;
  /** `focusKey` is the key of the row's first unanswered field. */
  onAdded: (rowId: string | null, focusKey?: string) => void;
};

export function AddRowButton({
  section,
  lastForm,
  onAdded,
}: AddRowButtonProps): ReactElement | null {
  const context = useServices();
  const session = useSession();
  const isLocked = useIsLocked();
  const add = useAction('addRow', () =>
    runWithinAttachmentLimit(session, () => {
      void session.setContent(addRow(context, session.getForm(), section, lastForm));
      const row = findEvaluatedSection(session.getForm(), section)?.rows.at(-1);
      const emptyField = row?.fields.find(
        ({ field, isAnswered }) => isInputField(field) && !isAnswered
      );
      onAdded(row?.id ?? null, emptyField?.key);
    })
  );
  return isLocked ? null : (
    <Button variant="tonal" icon="add" label="Add row" style={styles.button} onPress={add.run} />
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACING.md } });
