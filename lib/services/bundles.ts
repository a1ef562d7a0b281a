import { insertForm, linkFormsToTemplate } from '@/lib/database/formRepository';
import { hasRecord } from '@/lib/database/recordRepository';
import { findTemplate, upsertTemplate } from '@/lib/database/templateRepository';
import type { Environment } from '@/lib/domain/environment';
import type { Attachment, Form } from '@/lib/domain/form/form';
import { LIMITS } from '@/lib/domain/limits';
import type { Template } from '@/lib/domain/template/template';
import { buildCopyName } from '@/lib/domain/text';
import type { SqlConnection } from '@/lib/ports/database';
import type { Bundle, FormBundle, TemplateBundle } from '@/lib/transfer/bundle';
import { areBytesEqual } from '@/lib/transfer/bundleEquality';

import type { ServiceContext } from './context';
import { getImageExtension } from './images';
import { createFilePath, runWithFileRollback, type WriteFile } from './storedFiles';

/** Returns `bundle` under a new id, with "(copy)" after its name. */
export function copyBundle(environment: Environment, bundle: Bundle): Bundle {
  const id = environment.createId();
  if (bundle.kind === 'template') {
    const name = buildCopyName(bundle.template.name, LIMITS.templateNameLength);
    return { ...bundle, template: { ...bundle.template, id, name } };
  }
  const title = buildCopyName(bundle.form.title, LIMITS.formTitleLength);
  return { ...bundle, form: { ...bundle.form, id, title } };
}

/** Returns the path of the logo of the stored template `templateId`, if it equals `logo`. */
async function findLogoPath(
  context: ServiceContext,
  templateId: string,
  logo: Uint8Array
): Promise<string | null> {
  const template = await context.database.read((connection) =>
    findTemplate(connection, templateId)
  );
  if (!template?.header.logoPath) return null;
  const { logoPath } = template.header;
  return areBytesEqual(logo, await context.documentFiles.readFile(logoPath)) ? logoPath : null;
}

/** Forms share the logo file of their template, so restoring 500 forms does not store 500 logos. */
async function writeLogo(
  context: ServiceContext,
  { template, logo }: Pick<TemplateBundle, 'template' | 'logo'>,
  writeFile: WriteFile
): Promise<Template> {
  const logoPath =
    logo &&
    ((await findLogoPath(context, template.id, logo)) ??
      (await writeFile(getImageExtension('logo'), logo)));
  return { ...template, header: { ...template.header, logoPath } };
}

/** An attachment without an image gets a path that has no file, so it stays missing. */
async function writeFormImages(
  context: ServiceContext,
  { form, logo, images }: FormBundle,
  writeFile: WriteFile
): Promise<Form> {
  const attachments: Attachment[] = [];
  for (const attachment of form.content.attachments) {
    const extension = getImageExtension(attachment.kind);
    const image = images.get(attachment.id);
    const filePath = image ? await writeFile(extension, image) : createFilePath(context, extension);
    attachments.push({ ...attachment, filePath, bytes: image?.length ?? attachment.bytes });
  }
  const template = await writeLogo(context, { template: form.template, logo }, writeFile);
  return { ...form, template, content: { ...form.content, attachments } };
}

/** Stores `template` as one of the user's, unless its id is in use. */
export async function insertMissingTemplate(
  connection: SqlConnection,
  template: Template
): Promise<void> {
  if (await hasRecord(connection, 'template', template.id)) return;
  await upsertTemplate(connection, { ...template, isBuiltIn: false });
  await linkFormsToTemplate(connection, template.id);
}

async function insertLinkedForm(connection: SqlConnection, form: Form): Promise<void> {
  const { templateId } = form;
  const hasTemplate = templateId !== null && (await hasRecord(connection, 'template', templateId));
  await insertForm(connection, { ...form, templateId: hasTemplate ? templateId : null });
}

/**
 * Writes the images of `bundle` and then its rows, all or nothing. `writeRelatedRows` runs first in
 * the same transaction, and receives the template or snapshot with the path of its stored logo.
 */
export function storeBundle(
  context: ServiceContext,
  bundle: Bundle,
  writeRelatedRows?: (connection: SqlConnection, template: Template) => Promise<void>
): Promise<void> {
  return runWithFileRollback(context, async (writeFile) => {
    if (bundle.kind === 'template') {
      const template = await writeLogo(context, bundle, writeFile);
      return context.database.write(async (connection) => {
        await writeRelatedRows?.(connection, template);
        await insertMissingTemplate(connection, template);
      });
    }
    const form = await writeFormImages(context, bundle, writeFile);
    return context.database.write(async (connection) => {
      await writeRelatedRows?.(connection, form.template);
      await insertLinkedForm(connection, form);
    });
  });
}
