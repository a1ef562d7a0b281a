import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  conditionSchema,
  createRequiredTextSchema,
  createTextSchema,
  fieldSchema,
  idSchema,
  type Field,
} from './field';

export const TEMPLATE_ICONS = [
  'document-text',
  'clipboard',
  'car',
  'construct',
  'home',
  'medkit',
  'shield-checkmark',
  'thermometer',
  'today',
  'cube',
  'time',
  'receipt',
  'sparkles',
  'person',
  'flame',
  'flash',
  'water',
  'leaf',
] as const;
export type TemplateIcon = (typeof TEMPLATE_ICONS)[number];

export const DEFAULT_TEMPLATE_ICON: TemplateIcon = 'document-text';
export const DEFAULT_ACCENT_COLOR = '#235EE0';

export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((instant) => new Date(instant).toISOString());

export const sectionSchema = z.object({
  id: idSchema,
  title: createTextSchema(LIMITS.sectionTitleLength),
  isRepeatable: z.boolean().default(false),
  visibilityCondition: conditionSchema.optional(),
  fields: z.array(fieldSchema),
});
export type Section = z.infer<typeof sectionSchema>;

const footerItemSchema = z.object({
  text: createTextSchema(LIMITS.footerTextLength),
  align: z.enum(['left', 'center', 'right']),
});
export type FooterItem = z.infer<typeof footerItemSchema>;

/** The shape of a template. `findTemplateIssues` adds the rules that span several properties. */
export const templateSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(LIMITS.templateNameLength, 'Enter a name'),
  description: createTextSchema(LIMITS.templateDescriptionLength).default(''),
  icon: z.enum(TEMPLATE_ICONS).catch(DEFAULT_TEMPLATE_ICON),
  isBuiltIn: z.boolean(),
  version: z.int().nonnegative(),
  header: z.object({
    title: createTextSchema(LIMITS.headerTextLength),
    subtitle: createTextSchema(LIMITS.headerTextLength),
    logoPath: z.string().nullable().default(null),
  }),
  footerItems: z.array(footerItemSchema).max(LIMITS.footerItemCount),
  accentColor: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i)
    .default(DEFAULT_ACCENT_COLOR),
  titleFieldId: idSchema.optional(),
  /** When present, even as an empty string, the template's forms are numbered. */
  numberPrefix: createTextSchema(LIMITS.numberPrefixLength).optional(),
  sections: z.array(sectionSchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Template = z.infer<typeof templateSchema>;

export type TemplateSummary = Pick<
  Template,
  'id' | 'name' | 'description' | 'icon' | 'isBuiltIn' | 'version'
> & {
  sectionCount: number;
  fieldCount: number;
};

export function listFields(template: Pick<Template, 'sections'>): Field[] {
  return template.sections.flatMap((section) => section.fields);
}

/** Returns the section's title, or "Section 2" for an untitled one. */
export function getSectionTitle(section: Section, sectionIndex: number): string {
  return section.title.trim() || `Section ${sectionIndex + 1}`;
}
