import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { useAction } from '@/components/app/useAction';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import type { Form } from '@/lib/domain/form/form';
import { addRow } from '@/lib/domain/form/rows';
import type { Section } from '@/lib/domain/template/template';

import { runWithinAttachmentLimit } from '../attachmentLimit';
import { useIsLocked, useSession } from '../sessionContext';

type AddRowButtonProps = {
  section: Section;
  lastForm: Form | null;
  onAdded: (rowId: string | null) => void;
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
      const content = addRow(context, session.getForm(), section, lastForm);
      void session.setContent(content);
      onAdded(content.rows.at(-1)?.id ?? null);
    })
  );
  return isLocked ? null : (
    <Button variant="tonal" icon="add" label="Add row" style={styles.button} onPress={add.run} />
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACING.md } });
