import { hasRecord } from '@/lib/database/recordRepository';
import { getBundleRecord, type Bundle } from '@/lib/transfer/bundle';
import { decodeFile } from '@/lib/transfer/decodeFile';
import { SHARED_FORMAT } from '@/lib/transfer/fileFormat';

import { copyBundle, insertMissingTemplate, storeBundle } from './bundles';
import type { ServiceContext } from './context';

export type ImportPreview = {
  bundle: Bundle;
  /** The id is in use on this device, so the import is a copy. */
  isCopy: boolean;
  /** The file is a form whose template is not on this device. */
  isTemplateMissing: boolean;
};

export type ImportResult = { kind: Bundle['kind']; id: string };

function isIdInUse(context: ServiceContext, kind: Bundle['kind'], id: string): Promise<boolean> {
  return context.database.read((connection) => hasRecord(connection, kind, id));
}

function markImported(bundle: Bundle): Bundle {
  if (bundle.kind === 'template') return bundle;
  const { form } = bundle;
  return { ...bundle, form: { ...form, isImported: true, templateId: form.template.id } };
}

/** Decodes and validates a shared file. Stores nothing. */
export async function previewImport(
  context: ServiceContext,
  bytes: Uint8Array
): Promise<ImportPreview> {
  const bundle = markImported(await decodeFile(context, bytes, SHARED_FORMAT));
  return {
    bundle,
    isCopy: await isIdInUse(context, bundle.kind, getBundleRecord(bundle).id),
    isTemplateMissing:
      bundle.kind === 'form' && !(await isIdInUse(context, 'template', bundle.form.template.id)),
  };
}

/**
 * Stores the previewed file, all or nothing, and as a copy if its id is in use. With
 * `shouldAddTemplate`, the snapshot of a form whose template is missing becomes a user's template.
 */
export async function commitImport(
  context: ServiceContext,
  preview: ImportPreview,
  { shouldAddTemplate = false } = {}
): Promise<ImportResult> {
  // `preview.isCopy` is out of date if the same file was opened and imported in the meantime.
  const isCopy = await isIdInUse(context, preview.bundle.kind, getBundleRecord(preview.bundle).id);
  const bundle = isCopy ? copyBundle(context, preview.bundle) : preview.bundle;
  await storeBundle(context, bundle, shouldAddTemplate ? insertMissingTemplate : undefined);
  return { kind: bundle.kind, id: getBundleRecord(bundle).id };
}
