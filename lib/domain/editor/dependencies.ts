import { removeInvalidOperands, type RuleScope } from './ruleScope';
import type { Condition, Field } from '../template/field';
import {
  canBeTitleSource,
  isConditionValid,
  listConditionValues,
  type FieldSource,
} from '../template/references';
import { getSectionTitle, type Section, type Template } from '../template/template';

/** What `repairRules` did to one rule. `ownerName` names the field, section or template that has it. */
export type RuleRepair = {
  effect: 'conditionRemoved' | 'conditionValueRemoved' | 'operandRemoved' | 'titleFieldRemoved';
  ownerName: string;
};

function removeUnknownValues(condition: Condition, { sources }: RuleScope): Condition {
  const source = sources.get(condition.fieldId);
  if (!source || !('values' in condition)) return condition;
  const values = condition.values.filter((value) =>
    listConditionValues(source.field).includes(value)
  );
  const isPartlyKnown = values.length > 0 && values.length < condition.values.length;
  return isPartlyKnown ? { ...condition, values } : condition;
}

/**
 * Removes every reference that an edit has invalidated, and lists what it removed. A calculation
 * can be left with too few operands, which `findTemplateIssues` reports.
 */
export function repairRules(template: Template): { template: Template; repairs: RuleRepair[] } {
  const repairs: RuleRepair[] = [];
  const sources = new Map<string, FieldSource>();

  function repairCondition<Owner extends Field | Section>(
    owner: Owner,
    ownerName: string,
    scope: RuleScope
  ): Owner {
    if (!owner.visibilityCondition) return owner;
    const condition = removeUnknownValues(owner.visibilityCondition, scope);
    const isValid = isConditionValid(condition, scope.sources, scope.sectionId);
    if (isValid && condition === owner.visibilityCondition) return owner;
    repairs.push({ effect: isValid ? 'conditionValueRemoved' : 'conditionRemoved', ownerName });
    return { ...owner, visibilityCondition: isValid ? condition : undefined };
  }

  function repairCalculation(field: Field, scope: RuleScope): Field {
    if (field.type !== 'calculation') return field;
    const calculation = removeInvalidOperands(field.calculation, scope);
    if (calculation.operandFieldIds.length === field.calculation.operandFieldIds.length) {
      return field;
    }
    repairs.push({ effect: 'operandRemoved', ownerName: field.label });
    return { ...field, calculation };
  }

  const sections = template.sections.map((section, sectionIndex) => {
    const scope = { sectionId: section.id, sources };
    const repairedSection = repairCondition(section, getSectionTitle(section, sectionIndex), scope);
    const fields = section.fields.map((field) => {
      const repairedField = repairCalculation(repairCondition(field, field.label, scope), scope);
      sources.set(field.id, { field, section });
      return repairedField;
    });
    return { ...repairedSection, fields };
  });

  const titleSource = sources.get(template.titleFieldId ?? '');
  const titleFieldId =
    titleSource && canBeTitleSource(titleSource) ? titleSource.field.id : undefined;
  if (titleFieldId !== template.titleFieldId) {
    repairs.push({ effect: 'titleFieldRemoved', ownerName: template.name });
  }
  return { template: { ...template, sections, titleFieldId }, repairs };
}

/** Updates the conditions on the field `fieldId`. `renamedOptions` maps old text to new text. */
export function renameConditionValues(
  template: Template,
  fieldId: string,
  renamedOptions: Map<string, string>
): Template {
  const newTexts = new Set(renamedOptions.values());
  // A removed option must not match the option that took its text. No option is empty.
  const renameValue = (value: string): string =>
    renamedOptions.get(value) ?? (newTexts.has(value) ? '' : value);

  function renameValues<Owner extends Field | Section>(owner: Owner): Owner {
    const condition = owner.visibilityCondition;
    if (condition?.fieldId !== fieldId || !('values' in condition)) return owner;
    const values = new Set(condition.values.map(renameValue));
    return { ...owner, visibilityCondition: { ...condition, values: Array.from(values) } };
  }
  const sections = template.sections.map((section) => ({
    ...renameValues(section),
    fields: section.fields.map(renameValues),
  }));
  return { ...template, sections };
}
