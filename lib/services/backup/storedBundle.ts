import { findForm } from '@/lib/database/formRepository';
import type { RecordKey } from '@/lib/database/recordRepository';
import { findTemplate } from '@/lib/database/templateRepository';
import { loadFormBundle, loadTemplateBundle, type Bundle } from '@/lib/transfer/bundle';

import type { ServiceContext } from '../context';

/** Loads a stored template or form with its images, hidden content included. */
export async function findStoredBundle(
  context: ServiceContext,
  { kind, id }: RecordKey
): Promise<Bundle | null> {
  if (kind === 'template') {
    const template = await context.database.read((connection) => findTemplate(connection, id));
    return template && loadTemplateBundle(context, template);
  }
  const form = await context.database.read((connection) => findForm(connection, id));
  return form && loadFormBundle(context, form);
}
