import { Redirect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { QueryFallbackScreen } from '@/components/app/QueryFallback';
import { useInitialQuery } from '@/components/app/useQuery';
import { createBlankTemplate } from '@/lib/domain/editor/templateDraft';
import type { ServiceContext } from '@/lib/services/context';
import { loadTemplate } from '@/lib/services/templates';

import { TemplateEditor } from './TemplateEditor';

export function TemplateEditorScreen({ templateId }: { templateId: string }): ReactElement {
  const query = useInitialQuery(
    useCallback((context: ServiceContext) => loadTemplate(context, templateId), [templateId])
  );
  if (query.status !== 'ready') return <QueryFallbackScreen title="Edit template" query={query} />;
  if (query.data.isBuiltIn) return <Redirect href={`/template/${templateId}`} />;
  return <TemplateEditor initialTemplate={query.data} initialTab="fields" />;
}

export function BlankTemplateScreen(): ReactElement {
  const context = useServices();
  const [template] = useState(() => createBlankTemplate(context));
  return <TemplateEditor initialTemplate={template} initialTab="details" />;
}
