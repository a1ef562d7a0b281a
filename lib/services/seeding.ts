import { BUILT_IN_TEMPLATES } from '@/assets/templates';
import { listTemplateSummaries, upsertTemplate } from '@/lib/database/templateRepository';
import { templateSchema } from '@/lib/domain/template/template';

import type { ServiceContext } from './context';
import { recordError } from './diagnostics';

const SEEDED_VERSIONS_FLAG = 'seededTemplateVersions';

async function upsertOutdatedTemplates(context: ServiceContext): Promise<void> {
  const now = context.getCurrentTime().toISOString();
  await context.database.write(async (connection) => {
    const summaries = await listTemplateSummaries(connection);
    for (const definition of BUILT_IN_TEMPLATES) {
      const stored = summaries.find(({ id }) => id === definition.id);
      // A user's template has this id if it was imported from a release that already bundled it.
      if (stored && (!stored.isBuiltIn || stored.version >= definition.version)) continue;
      await upsertTemplate(
        connection,
        templateSchema.parse({ ...definition, isBuiltIn: true, createdAt: now, updatedAt: now })
      );
    }
  });
}

/** Inserts the bundled templates, and updates those whose bundled version is higher. Idempotent. */
export async function seedBuiltInTemplates(context: ServiceContext): Promise<void> {
  const bundledVersions = BUILT_IN_TEMPLATES.map(({ version }) => version).join();
  // A system backup can restore the flag without the database, so both are checked.
  const isFirstLaunch = (await context.database.read(listTemplateSummaries)).length === 0;
  if (isFirstLaunch) await upsertOutdatedTemplates(context);
  try {
    if ((await context.flags.getItem(SEEDED_VERSIONS_FLAG)) === bundledVersions) return;
    await upsertOutdatedTemplates(context);
    await context.flags.setItem(SEEDED_VERSIONS_FLAG, bundledVersions);
  } catch (error) {
    // A full disk after an app update must not block access to forms. The next launch retries.
    await recordError(context, 'seedBuiltInTemplates', error);
  }
}
