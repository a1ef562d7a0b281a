import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { goBack } from '@/components/app/navigation';
import { useAction } from '@/components/app/useAction';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { createForm } from '@/lib/services/forms';

import { TemplateGroups } from './TemplateGroups';
import { TemplateRow } from './TemplateRow';

export function TemplatePickerScreen(): ReactElement {
  const context = useServices();
  const startForm = useAction('createForm', async (templateId: string) => {
    const form = await createForm(context, templateId);
    router.replace(`/form/${form.id}/fill`);
  });
  return (
    <Screen header={<Header title="Choose a template" onBack={goBack} />}>
      <TemplateGroups
        renderRow={(template) => (
          <TemplateRow
            template={template}
            trailingIcon="chevron-forward"
            onPress={() => startForm.run(template.id)}
          />
        )}
      />
    </Screen>
  );
}
