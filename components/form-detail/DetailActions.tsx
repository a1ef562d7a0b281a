import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { useServices } from '@/components/app/contexts';
import { goBack } from '@/components/app/navigation';
import { useAction } from '@/components/app/useAction';
import { deleteFormAfterConfirmation } from '@/components/form-common/deleteFormAfterConfirmation';
import { describeSkippedItems } from '@/components/form-common/describeSkippedItems';
import { RenameSheet } from '@/components/form-common/RenameSheet';
import { useShareAction } from '@/components/sharing/useShareAction';
import { IconButton } from '@/components/ui/IconButton';
import { MenuButton } from '@/components/ui/MenuButton';
import type { Form } from '@/lib/domain/form/form';
import { renameForm, reopenForm } from '@/lib/domain/form/formLifecycle';
import { duplicateForm, updateStoredForm } from '@/lib/services/forms';
import { prepareFormFile } from '@/lib/services/sharedFiles';
import { showToast } from '@/store/toastStore';

/** The header buttons of Form detail. */
export function DetailActions({ form }: { form: Form }): ReactElement {
  const context = useServices();
  const [isRenaming, setIsRenaming] = useState(false);

  const edit = useAction('reopenForm', async () => {
    if (form.status === 'complete') {
      await updateStoredForm(context, form.id, (stored) => reopenForm(context, stored));
    }
    router.replace(`/form/${form.id}/fill`);
  });
  const share = useShareAction('shareForm', () => prepareFormFile(context, form.id));
  const duplicate = useAction('duplicateForm', async () => {
    const { form: copy, skippedCount } = await duplicateForm(context, form.id);
    router.replace(`/form/${copy.id}/fill`);
    showToast({ message: 'Duplicated as a new draft', detail: describeSkippedItems(skippedCount) });
  });
  const remove = useAction('deleteForm', async () => {
    if (await deleteFormAfterConfirmation(context, form)) goBack();
  });

  return (
    <>
      {share.isRunning && <ActivityIndicator aria-label="Preparing the form" size={20} />}
      <IconButton icon="create-outline" label="Edit" onPress={edit.run} />
      <MenuButton
        label="More actions"
        title={form.title}
        items={[
          {
            label: 'Share form',
            icon: 'share-outline',
            isDisabled: share.isRunning,
            onPress: share.run,
          },
          { label: 'Rename', icon: 'text-outline', onPress: () => setIsRenaming(true) },
          { label: 'Duplicate', icon: 'copy-outline', onPress: duplicate.run },
          { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: remove.run },
        ]}
      />
      <RenameSheet
        isVisible={isRenaming}
        title={form.title}
        onClose={() => setIsRenaming(false)}
        onRename={(title) =>
          updateStoredForm(context, form.id, (stored) => renameForm(context, stored, title))
        }
      />
    </>
  );
}
