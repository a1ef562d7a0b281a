import { useState, type ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { RenameSheet } from '@/components/form-common/RenameSheet';
import { MenuButton } from '@/components/ui/MenuButton';
import { renameForm } from '@/lib/domain/form/formLifecycle';

import { useFormSelector, useSession } from './sessionContext';

export function FillMenu({ onOpenDetails }: { onOpenDetails: () => void }): ReactElement {
  const context = useServices();
  const session = useSession();
  const title = useFormSelector((form) => form.title);
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <MenuButton
        label="More actions"
        title={title}
        items={[
          { label: 'Details', icon: 'reader-outline', onPress: onOpenDetails },
          { label: 'Rename', icon: 'text-outline', onPress: () => setIsRenaming(true) },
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
