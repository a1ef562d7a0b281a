import { z } from 'zod';

import type { Environment } from '@/lib/domain/environment';
import type { Form } from '@/lib/domain/form/form';
import type { DevicePorts } from '@/lib/ports/dependencies';

import { loadFormBundle, type FormBundle } from './bundle';
import { isSupportedImage } from './contentType';
import { SHARED_FORMAT, type FileFormat } from './fileFormat';
import { assertFormValid } from './formValidation';
import { decodeJsonDocument, encodeJsonDocument } from './jsonDocument';
import {
  deserializeForm,
  serializedFormSchema,
  serializeForm,
  type SerializedForm,
} from './serializedForm';
import { deserializeTemplate, serializedTemplateSchema, serializeTemplate } from './templateFile';
import { omitHiddenContent } from './visibleContent';
import { readZipEntries, writeZipEntries, type ZipEntries } from './zipArchive';

const JSON_ENTRY_NAME = 'form.json';

const formFileSchema = z.object({ template: serializedTemplateSchema, form: serializedFormSchema });

export async function encodeFormBundle(
  bundle: FormBundle,
  format: FileFormat
): Promise<Uint8Array> {
  const template = serializeTemplate(bundle.form.template, bundle.logo);
  const form = serializeForm(bundle);
  const json = encodeJsonDocument({ template, form }, format.formKind, format);
  const entries: ZipEntries = new Map([[JSON_ENTRY_NAME, json]]);
  for (const { id, entryName } of form.attachments) {
    const image = bundle.images.get(id);
    if (image) entries.set(entryName, image);
  }
  return writeZipEntries(entries, format);
}

/** Encodes `form` for sharing, with its snapshot and images and without anything that is hidden. */
export async function encodeFormArchive(device: DevicePorts, form: Form): Promise<Uint8Array> {
  return encodeFormBundle(await loadFormBundle(device, omitHiddenContent(form)), SHARED_FORMAT);
}

function extractImages(entries: ZipEntries, form: SerializedForm): FormBundle['images'] {
  const images: FormBundle['images'] = new Map();
  for (const { id, entryName, isImageMissing } of form.attachments) {
    if (isImageMissing) continue;
    const image = entries.get(entryName);
    if (!image || !isSupportedImage(image)) throw new Error(`no image for attachment id=${id}`);
    images.set(id, image);
  }
  return images;
}

export async function decodeFormArchive(
  environment: Environment,
  bytes: Uint8Array,
  format: FileFormat
): Promise<FormBundle> {
  const entries = await readZipEntries(bytes, format);
  const json = entries.get(JSON_ENTRY_NAME);
  if (!json) throw new Error(`archive has no entry ${JSON_ENTRY_NAME}`);
  const file = formFileSchema.parse(decodeJsonDocument(json, format.formKind, format));
  const { template, logo } = deserializeTemplate(environment, file.template);
  assertFormValid(file.form, template);
  const form = deserializeForm(environment, file.form, template);
  return { kind: 'form', form, logo, images: extractImages(entries, file.form) };
}
