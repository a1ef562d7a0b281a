import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { useExportAnswers } from '@/components/export/useExportAnswers';
import { useShareAction } from '@/components/sharing/useShareAction';
import { MenuButton } from '@/components/ui/MenuButton';
import type { TemplateSummary } from '@/lib/domain/template/template';
import { prepareTemplateFile } from '@/lib/services/sharedFiles';

import { useTemplateActions } from './useTemplateActions';

export function TemplateMenu({ template }: { template: TemplateSummary }): ReactElement {
  const { id, name, isBuiltIn } = template;
  const { startForm, copy, copyToEdit, deleteAfterConfirmation } = useTemplateActions('push');
  const context = useServices();
  const share = useShareAction('shareTemplate', () => prepareTemplateFile(context, id));
  const exportAnswers = useExportAnswers();
  return (
    <MenuButton
      label={`${name} actions`}
      title={name}
      color="mutedText"
      items={[
        { label: 'Use template', icon: 'add-circle-outline', onPress: () => startForm.run(id) },
        isBuiltIn
          ? { label: 'Copy to edit', icon: 'create-outline', onPress: () => copyToEdit.run(id) }
          : {
              label: 'Edit',
              icon: 'create-outline',
              onPress: () => router.push(`/template/${id}/edit`),
            },
        { label: 'Copy', icon: 'copy-outline', onPress: () => copy.run(id) },
        { label: 'Share template', icon: 'share-outline', onPress: share.run },
        {
          label: 'Export answers',
          icon: 'grid-outline',
          onPress: () => exportAnswers.run(template),
        },
        !isBuiltIn && {
          label: 'Delete',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => deleteAfterConfirmation.run(template),
        },
      ]}
    />
  );
}
