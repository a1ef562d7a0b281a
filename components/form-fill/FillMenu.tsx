import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/components/app/contexts';
import { goBack } from '@/components/app/navigation';
import { useAction } from '@/components/app/useAction';
import { deleteFormAfterConfirmation } from '@/components/form-common/deleteFormAfterConfirmation';
import { RenameSheet } from '@/components/form-common/RenameSheet';
import { MenuButton } from '@/components/ui/MenuButton';
import { renameForm } from '@/lib/domain/form/formLifecycle';

import { useFormSelector, useSession } from './sessionContext';

export function FillMenu({ onOpenDetails }: { onOpenDetails: () => void }): ReactElement {
  const context = useServices();
  const session = useSession();
  const title = useFormSelector((form) => form.title);
  const [isRenaming, setIsRenaming] = useState(false);
  const hasPendingWrites = useStore(
    session.status,
    ({ failure, pendingTaskCount }) => Boolean(failure?.hasUnsavedChanges) || pendingTaskCount > 0
  );
  const remove = useAction('deleteForm', async () => {
    if (await deleteFormAfterConfirmation(context, session.getForm())) goBack();
  });
  return (
    <>
      <MenuButton
        label="More actions"
        title={title}
        items={[
          { label: 'Details', icon: 'reader-outline', onPress: onOpenDetails },
          { label: 'Rename', icon: 'text-outline', onPress: () => setIsRenaming(true) },
          {
            label: 'Delete',
            icon: 'trash-outline',
            isDestructive: true,
            // Leaving the screen completes these writes, which need the form to exist.
            isDisabled: hasPendingWrites,
            onPress: remove.run,
          },
        ]}
      />
      <RenameSheet
        isVisible={isRenaming}
        title={title}
        onClose={() => setIsRenaming(false)}
        onRename={(newTitle) => session.updateForm((form) => renameForm(context, form, newTitle))}
      />
    </>
  );
}
