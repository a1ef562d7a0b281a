import JSZip from 'jszip';

import { listUserRecords } from '@/lib/database/recordRepository';
import type { Form } from '@/lib/domain/form/form';
import type { Template } from '@/lib/domain/template/template';
import type { ServiceContext } from '@/lib/services/context';
import { loadForm } from '@/lib/services/forms';
import { commitImport, previewImport } from '@/lib/services/importFile';
import { loadTemplate } from '@/lib/services/templates';

import { answerField, attachImage, buildField, buildForm, buildTemplate } from './builders';
import { storeForm } from './services';

const IMAGE_SIGNATURES = { jpeg: [0xff, 0xd8, 0xff], png: [0x89, 0x50, 0x4e, 0x47] };

/** An image signature followed by `content`. Files are transferred without being decoded. */
export function buildImageBytes(content: string, format = 'jpeg') {
  return Uint8Array.from([...IMAGE_SIGNATURES[format], ...Buffer.from(content)]);
}

/** A form with a text answer, a photo and a logo, and the files of both images by path. */
export function buildFormWithFiles({ title = 'Van 12', ...templateProperties } = {}) {
  const fields = [
    buildField({ label: 'Site', required: true }),
    buildField({ type: 'photo', label: 'Damage' }),
  ];
  const template = buildTemplate({ fields, ...templateProperties });
  template.header.logoPath = `images/${template.id}.png`;
  const photo = buildImageBytes('photo');
  const answeredForm = answerField(buildForm(template), fields[0], 'North depot');
  const form = attachImage(answeredForm, fields[1], { bytes: photo.length });
  return {
    form: { ...form, title, isTitleCustom: true },
    files: {
      [template.header.logoPath]: buildImageBytes('logo', 'png'),
      [form.content.attachments[0].filePath]: photo,
    },
  };
}

export async function storeFormWithFiles(
  context: ServiceContext,
  { form, files } = buildFormWithFiles()
) {
  for (const [path, bytes] of Object.entries(files)) {
    await context.documentFiles.writeFile(path, bytes);
  }
  return storeForm(context, form);
}

export async function importBytes(context: ServiceContext, bytes: Uint8Array, options = {}) {
  return commitImport(context, await previewImport(context, bytes), options);
}

export function encodeJson(document) {
  return new TextEncoder().encode(JSON.stringify(document));
}

/** Returns a form archive after `edit` has mutated its parsed form.json or its JSZip. */
export async function editArchive(bytes: Uint8Array, edit) {
  const zip = await JSZip.loadAsync(bytes);
  const document = JSON.parse(await zip.file('form.json').async('string'));
  edit(document, zip);
  zip.file('form.json', encodeJson(document));
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

async function inlineLogo({ documentFiles }: ServiceContext, template: Template) {
  const { logoPath, ...header } = template.header;
  return { ...template, header, logo: logoPath && (await documentFiles.readFile(logoPath)) };
}

/** Replaces each path in `form` with the file's bytes, so forms of two devices can be compared. */
async function inlineFormFiles(context: ServiceContext, form: Form) {
  const attachments = await Promise.all(
    form.content.attachments.map(async ({ filePath, ...attachment }) => ({
      ...attachment,
      image: await context.documentFiles.readFile(filePath),
    }))
  );
  return {
    ...form,
    template: await inlineLogo(context, form.template),
    content: { ...form.content, attachments },
  };
}

/** The user's templates and forms with the bytes of their images. */
export async function readLibrary(context: ServiceContext) {
  const library = { templates: [], forms: [] };
  for (const { kind, id } of await context.database.read(listUserRecords)) {
    if (kind === 'form') {
      library.forms.push(await inlineFormFiles(context, await loadForm(context, id)));
    } else library.templates.push(await inlineLogo(context, await loadTemplate(context, id)));
  }
  return library;
}
