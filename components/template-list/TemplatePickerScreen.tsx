import type { ReactElement } from 'react';

import { goBack } from '@/components/app/navigation';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

import { TemplateGroups } from './TemplateGroups';
import { TemplateRow } from './TemplateRow';
import { useTemplateActions } from './useTemplateActions';

export function TemplatePickerScreen(): ReactElement {
  const { startForm } = useTemplateActions('replace');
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
