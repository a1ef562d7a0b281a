import { insertForm } from '@/lib/database/formRepository';
import { upsertTemplate } from '@/lib/database/templateRepository';
import type { Template } from '@/lib/domain/template/template';
import type { ServiceContext } from '@/lib/services/context';

import { generateForm } from './generatedData';

/** Stores a generated `template` with `formCount` answered forms, and returns their ids. */
export function storeGeneratedForms(
  context: ServiceContext,
  template: Template,
  formCount: number
): Promise<string[]> {
  return context.database.write(async (connection) => {
    await upsertTemplate(connection, template);
    const formIds: string[] = [];
    while (formIds.length < formCount) {
      const form = generateForm(context, template);
      await insertForm(connection, form);
      formIds.push(form.id);
    }
    return formIds;
  });
}
