import {
  deleteTemplateRow,
  findTemplate,
  getTemplate,
  upsertTemplate,
} from '@/lib/database/templateRepository';
import { LIMITS } from '@/lib/domain/limits';
import type { Template } from '@/lib/domain/template/template';
import { assertTemplateValid } from '@/lib/domain/template/templateIssues';
import { buildCopyName } from '@/lib/domain/text';

import type { ServiceContext } from './context';
import { deleteSourceImage, storeImage } from './images';
import { deleteUnreferencedFiles } from './storedFiles';

export function loadTemplate(context: ServiceContext, templateId: string): Promise<Template> {
  return context.database.read((connection) => getTemplate(connection, templateId));
}

/** Stores `draft` as the next version of the user's template, or as version 1 of a new one. */
export async function saveTemplate(context: ServiceContext, draft: Template): Promise<Template> {
  assertTemplateValid(draft);
  const { template, previousTemplate } = await context.database.write(async (connection) => {
    const previous = await findTemplate(connection, draft.id);
    const next = {
      ...draft,
      isBuiltIn: false,
      version: (previous?.version ?? 0) + 1,
      updatedAt: context.getCurrentTime().toISOString(),
    };
    await upsertTemplate(connection, next);
    return { template: next, previousTemplate: previous };
  });
  await deleteUnreferencedFiles(context, [previousTemplate?.header.logoPath]);
  return template;
}

/** Stores an editable copy. It keeps its section and field ids, so its rules stay valid. */
export async function copyTemplate(context: ServiceContext, templateId: string): Promise<Template> {
  const source = await loadTemplate(context, templateId);
  return saveTemplate(context, {
    ...source,
    id: context.createId(),
    name: buildCopyName(source.name, LIMITS.templateNameLength),
    createdAt: context.getCurrentTime().toISOString(),
  });
}

/** The template's forms keep their snapshot and logo, and their `templateId` becomes null. */
export async function deleteTemplate(context: ServiceContext, templateId: string): Promise<void> {
  const { header } = await loadTemplate(context, templateId);
  await context.database.write((connection) => deleteTemplateRow(connection, templateId));
  await deleteUnreferencedFiles(context, [header.logoPath]);
}

/** Stores the image that the user picks as a logo. Returns its path, or null if the user cancels. */
export async function pickLogo(context: ServiceContext): Promise<string | null> {
  const [sourceUri] = await context.imageSources.pickImages(1);
  if (sourceUri === undefined) return null;
  try {
    return (await storeImage(context, sourceUri, 'logo')).filePath;
  } finally {
    await deleteSourceImage(context, sourceUri);
  }
}
