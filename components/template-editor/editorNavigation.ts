import type { Field } from '@/lib/domain/template/field';
import type { Section, Template } from '@/lib/domain/template/template';
import type { TemplateIssue } from '@/lib/domain/template/templateIssues';

export type EditorTab = 'fields' | 'details' | 'page';

/** What is open above the editor. Without `field` or `section`, the sheet adds a new one. */
export type EditorPanel =
  | { type: 'field'; sectionId: string; field?: Field }
  | { type: 'section'; section?: Section }
  | { type: 'paste'; sectionId: string }
  | { type: 'preview' };

/** The tab, and the sheet if there is one, in which `issue` is corrected. */
export function locateIssue(
  template: Template,
  { path }: TemplateIssue
): { tab: EditorTab; panel: EditorPanel | null } {
  const [property, sectionIndex, , fieldIndex] = path;
  if (property === 'header' || property === 'footerItems') return { tab: 'page', panel: null };
  if (property !== 'sections') return { tab: 'details', panel: null };
  const section = template.sections[Number(sectionIndex)];
  if (!section) return { tab: 'fields', panel: null };
  const field = section.fields[Number(fieldIndex)];
  return {
    tab: 'fields',
    panel: field ? { type: 'field', sectionId: section.id, field } : { type: 'section', section },
  };
}
