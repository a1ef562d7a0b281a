import { z } from 'zod';

import type { Environment } from '@/lib/domain/environment';
import { instantSchema, templateSchema, type Template } from '@/lib/domain/template/template';
import { assertTemplateValid } from '@/lib/domain/template/templateIssues';
import type { DevicePorts } from '@/lib/ports/dependencies';

import { loadTemplateBundle, type TemplateBundle } from './bundle';
import { isSupportedImage } from './contentType';
import { SHARED_FORMAT, type FileFormat } from './fileFormat';
import { decodeJsonDocument, encodeJsonDocument } from './jsonDocument';

const LOGO_URL_PREFIX = 'data:image/png;base64,';

const logoCodec = z.codec(z.string(), z.custom<Uint8Array>().refine(isSupportedImage), {
  decode: (dataUrl) => z.util.base64ToUint8Array(dataUrl.slice(dataUrl.indexOf(',') + 1)),
  encode: (bytes) => LOGO_URL_PREFIX + z.util.uint8ArrayToBase64(bytes),
});

export const serializedTemplateSchema = templateSchema.extend({
  isBuiltIn: z.boolean().default(false),
  header: templateSchema.shape.header
    .omit({ logoPath: true })
    .extend({ logoDataUrl: z.string().optional() }),
  createdAt: instantSchema.optional(),
  updatedAt: instantSchema.optional(),
});
type SerializedTemplate = z.infer<typeof serializedTemplateSchema>;

const templateFileSchema = z.object({ template: serializedTemplateSchema });

export function serializeTemplate(template: Template, logo: Uint8Array | null): SerializedTemplate {
  const { title, subtitle } = template.header;
  const logoDataUrl = logo ? logoCodec.encode(logo) : undefined;
  return { ...template, header: { title, subtitle, logoDataUrl } };
}

export function deserializeTemplate(
  environment: Environment,
  serializedTemplate: SerializedTemplate
): TemplateBundle {
  const now = environment.getCurrentTime().toISOString();
  const { header, createdAt = now, updatedAt = now } = serializedTemplate;
  const template: Template = {
    ...serializedTemplate,
    header: { title: header.title, subtitle: header.subtitle, logoPath: null },
    createdAt,
    updatedAt,
  };
  assertTemplateValid(template);
  const logo = header.logoDataUrl ? logoCodec.decode(header.logoDataUrl) : null;
  return { kind: 'template', template, logo };
}

export function encodeTemplateBundle(
  { template, logo }: TemplateBundle,
  format: FileFormat
): Uint8Array {
  const body = { template: serializeTemplate(template, logo) };
  return encodeJsonDocument(body, format.templateKind, format);
}

/** Encodes `template` and its logo for sharing. */
export async function encodeTemplateFile(
  device: DevicePorts,
  template: Template
): Promise<Uint8Array> {
  return encodeTemplateBundle(await loadTemplateBundle(device, template), SHARED_FORMAT);
}

export function decodeTemplateFile(
  environment: Environment,
  bytes: Uint8Array,
  format: FileFormat
): TemplateBundle {
  const document = decodeJsonDocument(bytes, format.templateKind, format);
  return deserializeTemplate(environment, templateFileSchema.parse(document).template);
}
