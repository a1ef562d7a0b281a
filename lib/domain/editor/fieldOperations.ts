import type { Environment } from '../environment';
import { LIMITS } from '../limits';
import type { Field } from '../template/field';
import type { Section, Template } from '../template/template';
import { buildCopyName } from '../text';
import { upsertItem } from './lists';

type FieldPosition = { sectionId: string; fieldIndex: number };
type FieldLocation = { field: Field; fieldIndex: number; section: Section; sectionIndex: number };

function locateField(template: Template, fieldId: string): FieldLocation {
  for (const [sectionIndex, section] of template.sections.entries()) {
    const fieldIndex = section.fields.findIndex(({ id }) => id === fieldId);
    const field = section.fields[fieldIndex];
    if (field) return { field, fieldIndex, section, sectionIndex };
  }
  throw new Error(`template id=${template.id} has no field with id=${fieldId}`);
}

function updateFields(
  template: Template,
  sectionId: string,
  update: (fields: Field[]) => Field[]
): Template {
  const sections = template.sections.map((section) =>
    section.id === sectionId ? { ...section, fields: update(section.fields) } : section
  );
  return { ...template, sections };
}

function insertField(
  template: Template,
  { sectionId, fieldIndex }: FieldPosition,
  field: Field
): Template {
  return updateFields(template, sectionId, (fields) => fields.toSpliced(fieldIndex, 0, field));
}

/** Replaces the section's field that has the id of `field`, or appends `field` if there is none. */
export function upsertField(template: Template, sectionId: string, field: Field): Template {
  return updateFields(template, sectionId, (fields) => upsertItem(fields, field));
}

export function removeField(template: Template, fieldId: string): Template {
  const { section, fieldIndex } = locateField(template, fieldId);
  return updateFields(template, section.id, (fields) => fields.toSpliced(fieldIndex, 1));
}

export function duplicateField(
  environment: Environment,
  template: Template,
  fieldId: string
): Template {
  const { field, fieldIndex, section } = locateField(template, fieldId);
  const copy = {
    ...field,
    id: environment.createId(),
    label: buildCopyName(field.label, LIMITS.fieldLabelLength),
  };
  return insertField(template, { sectionId: section.id, fieldIndex: fieldIndex + 1 }, copy);
}

/** `position` is where the field is after the move. */
export function moveField(template: Template, fieldId: string, position: FieldPosition): Template {
  return insertField(
    removeField(template, fieldId),
    position,
    locateField(template, fieldId).field
  );
}

/** Moves a field one step. At either end of its section, it enters the adjacent section. */
export function moveFieldBy(template: Template, fieldId: string, offset: -1 | 1): Template {
  const { fieldIndex, section, sectionIndex } = locateField(template, fieldId);
  if (section.fields[fieldIndex + offset]) {
    return moveField(template, fieldId, { sectionId: section.id, fieldIndex: fieldIndex + offset });
  }
  const adjacentSection = template.sections[sectionIndex + offset];
  if (!adjacentSection) return template;
  return moveField(template, fieldId, {
    sectionId: adjacentSection.id,
    fieldIndex: offset === 1 ? 0 : adjacentSection.fields.length,
  });
}
