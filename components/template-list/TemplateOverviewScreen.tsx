import { useCallback, type ReactElement } from 'react';

import { goBack } from '@/components/app/navigation';
import { QueryFallbackScreen } from '@/components/app/QueryFallback';
import { useInitialQuery } from '@/components/app/useQuery';
import { Button } from '@/components/ui/Button';
import { ActionBar } from '@/components/ui/FloatingBar';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { ServiceContext } from '@/lib/services/context';
import { loadTemplate } from '@/lib/services/templates';

import { TemplateOutline } from './TemplateOutline';
import { useTemplateActions } from './useTemplateActions';

/** Shows what a ready-made template asks. */
export function TemplateOverviewScreen({ templateId }: { templateId: string }): ReactElement {
  const { startForm, copyToEdit } = useTemplateActions('replace');
  const query = useInitialQuery(
    useCallback((context: ServiceContext) => loadTemplate(context, templateId), [templateId])
  );
  if (query.status !== 'ready') return <QueryFallbackScreen title="Template" query={query} />;
  return (
    <Screen
      header={<Header title={query.data.name} onBack={goBack} />}
      footer={
        <ActionBar>
          <Button
            variant="tonal"
            label="Copy to edit"
            isFlexible
            onPress={() => copyToEdit.run(templateId)}
          />
          <Button label="Use template" isFlexible onPress={() => startForm.run(templateId)} />
        </ActionBar>
      }
    >
      <TemplateOutline template={query.data} />
    </Screen>
  );
}
