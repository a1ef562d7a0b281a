import { router } from 'expo-router';

import { useServices } from '@/components/app/contexts';
import { useAction, type Action } from '@/components/app/useAction';
import { confirmDeletion } from '@/components/ui/confirmDeletion';
import { countTemplateForms } from '@/lib/database/templateUsageRepository';
import type { TemplateSummary } from '@/lib/domain/template/template';
import { createForm } from '@/lib/services/forms';
import { copyTemplate, deleteTemplate } from '@/lib/services/templates';
import { showToast } from '@/store/toastStore';

type TemplateActions = {
  startForm: Action<[templateId: string]>;
  copy: Action<[templateId: string]>;
  copyToEdit: Action<[templateId: string]>;
  deleteAfterConfirmation: Action<[template: TemplateSummary]>;
};

function describeUsage(formCount: number): string {
  if (formCount === 0) return "No forms use this template. This can't be undone.";
  return formCount === 1
    ? '1 form uses this template. It stays, and still opens and prints.'
    : `${formCount} forms use this template. They stay, and still open and print.`;
}

/** `navigationMethod` says whether the screen that an action opens replaces the current one. */
export function useTemplateActions(navigationMethod: 'push' | 'replace'): TemplateActions {
  const context = useServices();
  return {
    startForm: useAction('createForm', async (templateId: string) => {
      const form = await createForm(context, templateId);
      router[navigationMethod](`/form/${form.id}/fill`);
    }),
    copy: useAction('copyTemplate', async (templateId: string) => {
      const { name } = await copyTemplate(context, templateId);
      showToast({ message: `Added “${name}” to My templates` });
    }),
    copyToEdit: useAction('copyTemplate', async (templateId: string) => {
      const { id } = await copyTemplate(context, templateId);
      router[navigationMethod](`/template/${id}/edit`);
    }),
    deleteAfterConfirmation: useAction('deleteTemplate', async ({ id, name }: TemplateSummary) => {
      const formCount = await context.database.read((connection) =>
        countTemplateForms(connection, id)
      );
      if (await confirmDeletion(`Delete “${name}”?`, describeUsage(formCount))) {
        await deleteTemplate(context, id);
      }
    }),
  };
}
