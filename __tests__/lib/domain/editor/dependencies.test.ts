import { applyFieldDraft } from '@/lib/domain/editor/applyFieldDraft';
import { repairRules } from '@/lib/domain/editor/dependencies';
import { changeDraftType, toFieldDraft } from '@/lib/domain/editor/fieldDraft';
import { moveFieldBy, removeField } from '@/lib/domain/editor/fieldOperations';
import {
  getRuleScope,
  listConditionSources,
  listOperandSources,
} from '@/lib/domain/editor/ruleScope';
import {
  duplicateSection,
  moveSection,
  upsertSection,
} from '@/lib/domain/editor/sectionOperations';
import { findFirstIssue } from '@/lib/domain/editor/templateDraft';
import { listFields } from '@/lib/domain/template/template';

import { buildField, buildSection, buildTemplate, environment } from '../../../support/builders';

const weather = buildField({
  label: 'Weather',
  type: 'singleChoice',
  options: ['Dry', 'Rain', 'Snow'],
});
const wetCondition = { fieldId: weather.id, operator: 'isAnyOf', values: ['Rain', 'Snow'] };
const delay = buildField({ label: 'Delay', visibilityCondition: wetCondition });
const quantity = buildField({ label: 'Quantity', type: 'number' });
const price = buildField({
  label: 'Price',
  type: 'number',
  visibilityCondition: { fieldId: quantity.id, operator: 'isAnswered' },
});
const amount = buildField({
  label: 'Amount',
  type: 'calculation',
  calculation: { operation: 'product', operandFieldIds: [quantity.id, price.id] },
});
const total = buildField({
  label: 'Total',
  type: 'calculation',
  calculation: { operation: 'sum', operandFieldIds: [amount.id] },
});
const siteSection = buildSection([weather, delay], { title: 'Site' });
const itemSection = buildSection([quantity, price, amount], {
  title: 'Items',
  isRepeatable: true,
  visibilityCondition: wetCondition,
});
const totalSection = buildSection([total]);
const template = buildTemplate({
  name: 'Log',
  sections: [siteSection, itemSection, totalSection],
  titleFieldId: delay.id,
});

function listRepairs(editedTemplate) {
  return repairRules(editedTemplate).repairs.map(
    ({ ownerName, effect }) => `${ownerName}: ${effect}`
  );
}

/** Types `texts` over the options of Weather. A blank text removes its option. */
function retypeOptions(texts: string[]) {
  const draft = toFieldDraft(environment, weather);
  const options = draft.options.map((option, index) => ({ ...option, text: texts[index] }));
  return applyFieldDraft(template, siteSection.id, { ...draft, options }, environment.locale);
}

describe('repairRules', () => {
  it('changes nothing in a valid template', () => {
    expect(repairRules(template)).toEqual({ template, repairs: [] });
  });

  it('names the field and the section that depend on a deleted field', () => {
    expect(listRepairs(removeField(template, weather.id))).toEqual([
      'Delay: conditionRemoved',
      'Items: conditionRemoved',
    ]);
  });

  it('removes the conditions that a retyped source cannot satisfy', () => {
    const draft = changeDraftType(toFieldDraft(environment, weather), 'text');
    expect(
      listRepairs(applyFieldDraft(template, siteSection.id, draft, environment.locale))
    ).toEqual(['Delay: conditionRemoved', 'Items: conditionRemoved']);
  });

  it('removes a condition whose source moves below it', () => {
    expect(listRepairs(moveFieldBy(template, weather.id, 1))).toEqual(['Delay: conditionRemoved']);
  });

  it('removes an operand whose section moves below the calculation', () => {
    expect(listRepairs(moveSection(template, 2, 1))).toEqual(['Total: operandRemoved']);
  });

  it('removes the outside references to a section that starts to repeat', () => {
    expect(listRepairs(upsertSection(template, { ...siteSection, isRepeatable: true }))).toEqual([
      'Items: conditionRemoved',
      'Log: titleFieldRemoved',
    ]);
  });

  it('clears a deleted title field', () => {
    expect(repairRules(removeField(template, delay.id)).template.titleFieldId).toBeUndefined();
  });

  it('keeps the remaining values of a condition when one option is removed', () => {
    const { sections } = repairRules(retypeOptions(['Dry', 'Rain', ''])).template;
    expect(sections[1].visibilityCondition.values).toEqual(['Rain']);
  });

  it('leaves a calculation with too few operands as an issue that prevents saving', () => {
    const result = repairRules(removeField(template, price.id)).template;
    expect(findFirstIssue(result).path).toEqual(['sections', 1, 'fields', 1, 'calculation']);
  });
});

describe('renaming an option', () => {
  it('updates the conditions of fields and sections', () => {
    const result = retypeOptions(['Dry', 'Heavy rain', 'Snow']);
    expect(listFields(result)[1].visibilityCondition.values).toEqual(['Heavy rain', 'Snow']);
    expect(result.sections[1].visibilityCondition.values).toEqual(['Heavy rain', 'Snow']);
  });

  it("does not pass a removed option's rules to the option that takes its text", () => {
    const draft = toFieldDraft(environment, weather);
    const [dry, , snow] = draft.options;
    const editedTemplate = applyFieldDraft(
      template,
      siteSection.id,
      { ...draft, options: [{ ...dry, text: 'Rain' }, snow] },
      environment.locale
    );

    expect(repairRules(editedTemplate).template.sections[1].visibilityCondition.values).toEqual([
      'Snow',
    ]);
  });

  it('follows each option when two exchange their text', () => {
    expect(retypeOptions(['Rain', 'Dry', 'Snow']).sections[1].visibilityCondition.values).toEqual([
      'Dry',
      'Snow',
    ]);
  });
});

describe('duplicating a section', () => {
  const copy = duplicateSection(environment, template, itemSection.id).sections[2];

  it('points its inner rules at the copies', () => {
    const [quantityCopy, priceCopy, amountCopy] = copy.fields;
    expect(priceCopy.visibilityCondition.fieldId).toBe(quantityCopy.id);
    expect(amountCopy.calculation.operandFieldIds).toEqual([quantityCopy.id, priceCopy.id]);
  });

  it('keeps its references to other sections', () => {
    expect(copy.visibilityCondition).toEqual(wetCondition);
  });
});

describe('the fields that a rule can choose', () => {
  const totalScope = getRuleScope(template.sections, totalSection.id, total.id);

  it('are those before the field, in its own row too', () => {
    expect(listConditionSources(getRuleScope(template.sections, itemSection.id, price.id))).toEqual(
      [weather, delay, quantity]
    );
  });

  it("exclude the section's own fields for a section's condition", () => {
    expect(
      listConditionSources(getRuleScope(template.sections, itemSection.id, itemSection.id))
    ).toEqual([weather, delay]);
  });

  it('include another repeating section for a sum, and not for a product', () => {
    expect(listOperandSources(totalScope, 'sum')).toEqual([quantity, price, amount]);
    expect(listOperandSources(totalScope, 'product')).toEqual([]);
  });
});
