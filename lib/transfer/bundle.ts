import type { Form } from '@/lib/domain/form/form';
import type { Template } from '@/lib/domain/template/template';
import type { DevicePorts } from '@/lib/ports/dependencies';

import { isSupportedImage } from './contentType';

export type TemplateBundle = { kind: 'template'; template: Template; logo: Uint8Array | null };

export type FormBundle = {
  kind: 'form';
  form: Form;
  logo: Uint8Array | null;
  /** By attachment id. An attachment whose file is missing has no entry. */
  images: Map<string, Uint8Array>;
};

/** A template or a form with its images in memory. Its file paths have no meaning. */
export type Bundle = TemplateBundle | FormBundle;

/** A stored file that is no longer an image counts as missing, because decoders refuse it. */
async function readImage(device: DevicePorts, path: string | null): Promise<Uint8Array | null> {
  const bytes = path === null ? null : await device.documentFiles.readFile(path);
  return bytes && isSupportedImage(bytes) ? bytes : null;
}

export async function loadTemplateBundle(
  device: DevicePorts,
  template: Template
): Promise<TemplateBundle> {
  return { kind: 'template', template, logo: await readImage(device, template.header.logoPath) };
}

export async function loadFormBundle(device: DevicePorts, form: Form): Promise<FormBundle> {
  const images: FormBundle['images'] = new Map();
  for (const { id, filePath } of form.content.attachments) {
    const image = await readImage(device, filePath);
    if (image) images.set(id, image);
  }
  const logo = await readImage(device, form.template.header.logoPath);
  return { kind: 'form', form, logo, images };
}

export function getBundleRecord(bundle: Bundle): Template | Form {
  return bundle.kind === 'template' ? bundle.template : bundle.form;
}
