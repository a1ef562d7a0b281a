import {
  duplicateField,
  moveFieldBy,
  removeField,
  upsertField,
} from '@/lib/domain/editor/fieldOperations';
import { moveOutlineItem } from '@/lib/domain/editor/outline';
import { duplicateSection, removeSection } from '@/lib/domain/editor/sectionOperations';
import type { Template } from '@/lib/domain/template/template';

import { buildField, buildSection, buildTemplate, environment } from '../../../support/builders';

const [fieldA, fieldB, fieldC, fieldD] = ['A', 'B', 'C', 'D'].map((label) => buildField({ label }));
const firstSection = buildSection([fieldA, fieldB], { title: 'First' });
const template = buildTemplate({ sections: [firstSection, buildSection([fieldC, fieldD])] });

/** Returns "A, B | C, D" for two sections of two fields. */
function formatLayout({ sections }: Template) {
  return sections.map(({ fields }) => fields.map(({ label }) => label).join(', ')).join(' | ');
}

describe('field operations', () => {
  it('appends a field with a new id to its section', () => {
    expect(formatLayout(upsertField(template, firstSection.id, buildField({ label: 'E' })))).toBe(
      'A, B, E | C, D'
    );
  });

  it('replaces a field with a known id at its index', () => {
    expect(formatLayout(upsertField(template, firstSection.id, { ...fieldA, label: 'E' }))).toBe(
      'E, B | C, D'
    );
  });

  it('removes only the given field', () => {
    expect(formatLayout(removeField(template, fieldC.id))).toBe('A, B | D');
  });

  it('inserts a duplicate after its original', () => {
    expect(formatLayout(duplicateField(environment, template, fieldA.id))).toBe(
      'A, A (copy), B | C, D'
    );
  });

  it.each([
    ['down within its section', fieldA, 1, 'B, A | C, D'],
    ['down to the start of the next section', fieldB, 1, 'A | B, C, D'],
    ['up to the end of the previous section', fieldC, -1, 'A, B, C | D'],
    ['nowhere above the first row', fieldA, -1, 'A, B | C, D'],
    ['nowhere below the last row', fieldD, 1, 'A, B | C, D'],
  ])('moves a field %s', (_name, field, offset, expected) => {
    expect(formatLayout(moveFieldBy(template, field.id, offset))).toBe(expected);
  });
});

describe('section operations', () => {
  it('removes a section with its fields', () => {
    expect(formatLayout(removeSection(template, firstSection.id))).toBe('C, D');
  });

  it('inserts a duplicate, with its fields, after its original', () => {
    const result = duplicateSection(environment, template, firstSection.id);
    expect(formatLayout(result)).toBe('A, B | A, B | C, D');
    expect(result.sections[1].title).toBe('First (copy)');
  });
});

// Outline indexes: 0 start, 1 A, 2 B, 3 end, 4 start, 5 C, 6 D, 7 end.
describe('moveOutlineItem', () => {
  it.each([
    ['a field within its section', 1, 2, 'B, A | C, D'],
    ['a field below the next section title', 1, 4, 'B | A, C, D'],
    ['a field between fields of another section', 6, 2, 'A, D, B | C'],
    ['a field from between two sections into the earlier one', 5, 4, 'A, B, C | D'],
    ['a field from above the first title into the first section', 6, 0, 'D, A, B | C'],
    ['a field from below the last row into the last section', 1, 7, 'B | C, D, A'],
    ['a section down with its fields', 0, 5, 'C, D | A, B'],
    ['a section up with its fields', 4, 2, 'C, D | A, B'],
  ])('moves %s', (_name, fromIndex, toIndex, expected) => {
    expect(formatLayout(moveOutlineItem(template, fromIndex, toIndex))).toBe(expected);
  });

  it('returns the same template for a section dropped among its own fields', () => {
    expect(moveOutlineItem(template, 0, 2)).toBe(template);
  });
});
