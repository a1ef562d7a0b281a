import type { Environment } from '../environment';
import {
  DEFAULT_ACCENT_COLOR,
  DEFAULT_TEMPLATE_ICON,
  templateSchema,
  type Template,
} from '../template/template';
import { findTemplateIssues, type TemplateIssue } from '../template/templateIssues';
import { collapseWhitespace, isBlank } from '../text';
import { createSection } from './sectionOperations';

export function createBlankTemplate(environment: Environment): Template {
  const createdAt = environment.getCurrentTime().toISOString();
  return {
    id: environment.createId(),
    name: '',
    description: '',
    icon: DEFAULT_TEMPLATE_ICON,
    isBuiltIn: false,
    version: 0,
    header: { title: '', subtitle: '', logoPath: null },
    footerItems: [{ text: '{page}/{pages}', align: 'right' }],
    accentColor: DEFAULT_ACCENT_COLOR,
    sections: [createSection(environment)],
    createdAt,
    updatedAt: createdAt,
  };
}

/** Returns the template's name, or "New template" until it has one. */
export function getDraftName({ name }: Template): string {
  return name.trim() || 'New template';
}

export function hasFields({ sections }: Pick<Template, 'sections'>): boolean {
  return sections.some(({ fields }) => fields.length > 0);
}

/** Removes stray whitespace from the name, and the footer items that have no text. */
export function normalizeTemplate(template: Template): Template {
  return {
    ...template,
    name: collapseWhitespace(template.name),
    footerItems: template.footerItems.filter(({ text }) => !isBlank(text)),
  };
}

const templateSettingsSchema = templateSchema.omit({ sections: true });

/** The messages for everything but the sections, by dotted path, such as `header.title`. */
export function findSettingErrors(template: Template): Record<string, string> {
  const issues = templateSettingsSchema.safeParse(template).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}

/** The first issue that prevents saving or previewing `template`. */
export function findFirstIssue(template: Template): TemplateIssue | undefined {
  const [issue] = findTemplateIssues(template);
  if (issue || hasFields(template)) return issue;
  return { path: ['sections'], message: 'Add at least one field' };
}

/** A template can be previewed before it has a name. */
export function toPreviewTemplate(template: Template): Template {
  return { ...template, name: getDraftName(template) };
}
