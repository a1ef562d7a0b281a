import fc from 'fast-check';

import { applyFieldDraft } from '@/lib/domain/editor/applyFieldDraft';
import { repairRules } from '@/lib/domain/editor/dependencies';
import { changeDraftType, toFieldDraft } from '@/lib/domain/editor/fieldDraft';
import {
  duplicateField,
  moveFieldBy,
  removeField,
  upsertField,
} from '@/lib/domain/editor/fieldOperations';
import { listOutlineItems, moveOutlineItem } from '@/lib/domain/editor/outline';
import { parsePastedList } from '@/lib/domain/editor/parsePastedList';
import { insertPastedLines } from '@/lib/domain/editor/pastedLines';
import {
  createSection,
  duplicateSection,
  removeSection,
  upsertSection,
} from '@/lib/domain/editor/sectionOperations';
import { listFields, type Template } from '@/lib/domain/template/template';

import { buildField, buildSection, buildTemplate, environment } from '../../../support/builders';

const count = buildField({ type: 'number' });
const visibilityCondition = { fieldId: count.id, operator: 'isGreaterThan', value: 0 };
const price = buildField({ type: 'number', visibilityCondition });
const total = buildField({
  type: 'calculation',
  calculation: { operation: 'sum', operandFieldIds: [count.id, price.id] },
});
const initialTemplate = buildTemplate({
  sections: [
    buildSection([count, buildField()]),
    buildSection([price, total], { isRepeatable: true }),
    buildSection([buildField()], { visibilityCondition }),
  ],
});

// Each operation returns its result, with the fields that it is expected to add and remove.
const FIELD_OPERATIONS = [
  (template, { field }) => ({ result: moveFieldBy(template, field.id, -1) }),
  (template, { field }) => ({ result: moveFieldBy(template, field.id, 1) }),
  (template, { field }) => ({
    result: duplicateField(environment, template, field.id),
    addedCount: 1,
  }),
  (template, { field }) => ({ result: removeField(template, field.id), removedFields: [field] }),
  (template, { field, section }) => {
    const draft = changeDraftType(toFieldDraft(environment, field), 'date');
    return { result: applyFieldDraft(template, section.id, draft, environment.locale) };
  },
];
const SECTION_OPERATIONS = [
  (template) => ({ result: upsertSection(template, createSection(environment)) }),
  (template, { section }) => ({
    result: upsertField(template, section.id, buildField()),
    addedCount: 1,
  }),
  (template, { section }) => ({
    result: duplicateSection(environment, template, section.id),
    addedCount: section.fields.length,
  }),
  (template, { section }) => ({
    result: removeSection(template, section.id),
    removedFields: section.fields,
  }),
  (template, { section }) => ({
    result: insertPastedLines(
      environment,
      template,
      section.id,
      parsePastedList('Gate\n# Yard\nFence')
    ),
    addedCount: 2,
  }),
];

/** An `operationIndex` past the end of the operations is a drag to `targetIndex`. */
function applyStep(template: Template, { itemIndex, operationIndex, targetIndex }) {
  const items = listOutlineItems(template.sections);
  const item = items[itemIndex % items.length];
  const operation = (item.type === 'field' ? FIELD_OPERATIONS : SECTION_OPERATIONS)[operationIndex];
  return (
    operation?.(template, item) ?? {
      result: moveOutlineItem(template, itemIndex % items.length, targetIndex % items.length),
    }
  );
}

function checkEveryStep(assertStep) {
  const step = fc.record({ itemIndex: fc.nat(), operationIndex: fc.nat(7), targetIndex: fc.nat() });
  const property = fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
    let before = initialTemplate;
    for (const nextStep of steps) {
      if (before.sections.length === 0) return;
      const { result, addedCount = 0, removedFields = [] } = applyStep(before, nextStep);
      const after = repairRules(result).template;
      assertStep({ before, after, addedCount, removedFields });
      before = after;
    }
  });
  fc.assert(property, { seed: 20270108, numRuns: 200 });
}

function listIds(items: { id: string }[]) {
  return items.map(({ id }) => id);
}

it('loses no field in any sequence of operations', () => {
  checkEveryStep(({ before, after, addedCount, removedFields }) => {
    const expectedIds = listIds(
      listFields(before).filter((field) => !removedFields.includes(field))
    );
    const actualIds = listIds(listFields(after));
    expect(expectedIds.filter((id) => !actualIds.includes(id))).toEqual([]);
    expect(actualIds).toHaveLength(expectedIds.length + addedCount);
  });
});

it('repeats no id in any sequence of operations', () => {
  checkEveryStep(({ after }) => {
    const ids = listIds([...after.sections, ...listFields(after)]);
    expect(new Set(ids).size).toBe(ids.length);
  });
});

it('refers only to earlier fields after any sequence of operations', () => {
  checkEveryStep(({ after }) => {
    const owners = after.sections.flatMap((section) => [section, ...section.fields]);
    const danglingIds = owners.flatMap((owner, index) => {
      const earlierIds = listIds(owners.slice(0, index));
      const referencedIds = [
        owner.visibilityCondition?.fieldId ?? [],
        owner.calculation?.operandFieldIds ?? [],
      ].flat();
      return referencedIds.filter((id) => !earlierIds.includes(id));
    });
    expect(danglingIds).toEqual([]);
  });
});
