import type { Environment } from '../environment';
import { LIMITS } from '../limits';
import type { Condition, Field } from '../template/field';
import type { Section, Template } from '../template/template';
import { buildCopyName } from '../text';
import { moveItem, upsertItem } from './lists';

export function createSection(environment: Environment, title = ''): Section {
  return { id: environment.createId(), title, isRepeatable: false, fields: [] };
}

export function upsertSection(template: Template, section: Section): Template {
  return { ...template, sections: upsertItem(template.sections, section) };
}

/** Puts the sections that `getReplacements` returns in the position of one section. */
export function replaceSection(
  template: Template,
  sectionId: string,
  getReplacements: (section: Section) => Section[]
): Template {
  const sections = template.sections.flatMap((section) =>
    section.id === sectionId ? getReplacements(section) : [section]
  );
  return { ...template, sections };
}

export function removeSection(template: Template, sectionId: string): Template {
  return replaceSection(template, sectionId, () => []);
}

export function moveSection(template: Template, fromIndex: number, toIndex: number): Template {
  if (fromIndex === toIndex) return template;
  return { ...template, sections: moveItem(template.sections, fromIndex, toIndex) };
}

function copySection(environment: Environment, section: Section): Section {
  const copyIds = new Map(section.fields.map(({ id }) => [id, environment.createId()]));
  const mapId = (fieldId: string): string => copyIds.get(fieldId) ?? fieldId;
  const mapCondition = (condition: Condition | undefined): Condition | undefined =>
    condition && { ...condition, fieldId: mapId(condition.fieldId) };

  function copyField(field: Field): Field {
    const copy = {
      ...field,
      id: mapId(field.id),
      visibilityCondition: mapCondition(field.visibilityCondition),
    };
    if (copy.type !== 'calculation') return copy;
    const { operation, operandFieldIds } = copy.calculation;
    return { ...copy, calculation: { operation, operandFieldIds: operandFieldIds.map(mapId) } };
  }

  return {
    ...section,
    id: environment.createId(),
    title: section.title && buildCopyName(section.title, LIMITS.sectionTitleLength),
    fields: section.fields.map(copyField),
  };
}

/** In the copy, a rule that referred to a field of the same section refers to that field's copy. */
export function duplicateSection(
  environment: Environment,
  template: Template,
  sectionId: string
): Template {
  return replaceSection(template, sectionId, (section) => [
    section,
    copySection(environment, section),
  ]);
}
