import { useServices } from '@/components/app/contexts';
import { useAction, type Action } from '@/components/app/useAction';
import { useShareAction } from '@/components/sharing/useShareAction';
import { listFormIds } from '@/lib/database/formSummaryRepository';
import type { Template } from '@/lib/domain/template/template';
import { showNotice } from '@/store/dialogStore';

import { prepareExportFile } from './prepareExportFile';

type TemplateReference = Pick<Template, 'id' | 'name'>;

/** Shares every form of a template as CSV. With no forms, it says so and skips the Paywall. */
export function useExportAnswers(): Action<[template: TemplateReference]> {
  const context = useServices();
  const share = useShareAction('exportAnswers', (name: string, formIds: string[]) =>
    prepareExportFile(context, { format: 'csv', name, formIds })
  );
  const start = useAction('listTemplateForms', async ({ id, name }: TemplateReference) => {
    const formIds = await context.database.read((connection) =>
      listFormIds(connection, { templateId: id })
    );
    if (formIds.length > 0) share.run(name, formIds);
    else await showNotice('No answers to export yet', 'Fill in a form from this template first.');
  });
  return { run: start.run, isRunning: start.isRunning || share.isRunning };
}
