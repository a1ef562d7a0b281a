import type { Calculation, Field } from '../template/field';
import {
  canBeConditionSource,
  canBeOperand,
  canBeTitleSource,
  getOperandCountRange,
  type FieldSource,
} from '../template/references';
import type { Section } from '../template/template';

/** What a rule in the section `sectionId` can refer to: the earlier fields, by id. */
export type RuleScope = { sectionId: string; sources: Map<string, FieldSource> };

/**
 * `ownerId` is the id of the field that has the rule, or `sectionId` for the section's own rule.
 * An owner that has not been added yet counts as the last of its section or template.
 */
export function getRuleScope(sections: Section[], sectionId: string, ownerId: string): RuleScope {
  const scope: RuleScope = { sectionId, sources: new Map() };
  for (const section of sections) {
    if (section.id === ownerId) return scope;
    for (const field of section.fields) {
      if (field.id === ownerId) return scope;
      scope.sources.set(field.id, { field, section });
    }
    if (section.id === sectionId) return scope;
  }
  return scope;
}

function filterSources(
  { sources }: RuleScope,
  isIncluded: (source: FieldSource) => boolean
): Field[] {
  return Array.from(sources.values())
    .filter(isIncluded)
    .map(({ field }) => field);
}

export function listConditionSources(scope: RuleScope): Field[] {
  return filterSources(scope, (source) => canBeConditionSource(source, scope.sectionId));
}

export function listOperandSources(scope: RuleScope, operation: Calculation['operation']): Field[] {
  return filterSources(scope, (source) => canBeOperand(source, operation, scope.sectionId));
}

export function listTitleSources(sections: Section[]): Field[] {
  return sections.flatMap((section) =>
    section.fields.filter((field) => canBeTitleSource({ field, section }))
  );
}

/** Returns `calculation` without the operands that its operation cannot use in `scope`. */
export function removeInvalidOperands(
  { operation, operandFieldIds }: Calculation,
  scope: RuleScope
): Calculation {
  const validIds = operandFieldIds.filter((fieldId) => {
    const source = scope.sources.get(fieldId);
    return source !== undefined && canBeOperand(source, operation, scope.sectionId);
  });
  return { operation, operandFieldIds: validIds.slice(-getOperandCountRange(operation).max) };
}
