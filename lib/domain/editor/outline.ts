import { moveField } from './fieldOperations';
import { moveSection } from './sectionOperations';
import type { Field } from '../template/field';
import type { Section, Template } from '../template/template';

/** One row of a template that is shown as a flat list. */
export type OutlineItem = { key: string; section: Section; sectionIndex: number } & (
  | { type: 'sectionStart' }
  | { type: 'field'; field: Field; fieldIndex: number }
  | { type: 'sectionEnd' }
);

export function listOutlineItems(sections: Section[]): OutlineItem[] {
  return sections.flatMap((section, sectionIndex): OutlineItem[] => [
    { type: 'sectionStart', key: section.id, section, sectionIndex },
    ...section.fields.map((field, fieldIndex): OutlineItem => ({
      type: 'field',
      key: field.id,
      section,
      sectionIndex,
      field,
      fieldIndex,
    })),
    { type: 'sectionEnd', key: `${section.id}:end`, section, sectionIndex },
  ]);
}

/**
 * Applies a drag between two indexes of `listOutlineItems`. A section moves with its fields and
 * takes the index of the section on which it was dropped.
 */
export function moveOutlineItem(template: Template, fromIndex: number, toIndex: number): Template {
  const items = listOutlineItems(template.sections);
  const movedItem = items[fromIndex];
  const targetItem = items[toIndex];
  if (!movedItem || !targetItem || fromIndex === toIndex) return template;
  if (movedItem.type !== 'field') {
    return moveSection(template, movedItem.sectionIndex, targetItem.sectionIndex);
  }

  const precedingItems = items.toSpliced(fromIndex, 1).slice(0, toIndex);
  const { section } = precedingItems.at(-1) ?? targetItem;
  const precedingFields = precedingItems.filter(
    (item) => item.type === 'field' && item.section === section
  );
  return moveField(template, movedItem.field.id, {
    sectionId: section.id,
    fieldIndex: precedingFields.length,
  });
}
