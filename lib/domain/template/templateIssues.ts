import { AppError } from '../errors';
import { LIMITS } from '../limits';
import { needsAttachment, type Field } from './field';
import {
  canBeTitleSource,
  isCalculationValid,
  isConditionValid,
  type FieldSource,
} from './references';
import { listFields, templateSchema, type Template } from './template';

/** `path` addresses a property of the template, such as `['sections', 0, 'fields', 2, 'label']`. */
export type TemplateIssue = { path: PropertyKey[]; message: string };

const CONDITION_MESSAGE = 'Choose an earlier field and an answer that it can have';

function isRangeReversed(min = -Infinity, max = Infinity): boolean {
  return min > max;
}

/** Issues that span several properties of `field`, with paths relative to it. */
export function findFieldRuleIssues(
  field: Field,
  earlierSources: Map<string, FieldSource>,
  sectionId: string
): TemplateIssue[] {
  const issues: TemplateIssue[] = [];
  const rangeMessage = "The maximum can't be below the minimum";
  if (field.type === 'number' && isRangeReversed(field.min, field.max)) {
    issues.push({ path: ['max'], message: rangeMessage });
  }
  if ('expectedMax' in field && isRangeReversed(field.expectedMin, field.expectedMax)) {
    issues.push({ path: ['expectedMax'], message: rangeMessage });
  }
  if (
    field.type === 'calculation' &&
    !isCalculationValid(field.calculation, earlierSources, sectionId)
  ) {
    issues.push({ path: ['calculation'], message: 'Choose the earlier fields to calculate with' });
  }
  if (
    field.visibilityCondition &&
    !isConditionValid(field.visibilityCondition, earlierSources, sectionId)
  ) {
    issues.push({ path: ['visibilityCondition'], message: CONDITION_MESSAGE });
  }
  return issues;
}

/** Reversed ranges and invalid references, in display order. */
function findRuleIssues(template: Pick<Template, 'sections' | 'titleFieldId'>): TemplateIssue[] {
  const issues: TemplateIssue[] = [];
  const sources = new Map<string, FieldSource>();
  template.sections.forEach((section, sectionIndex) => {
    if (
      section.visibilityCondition &&
      !isConditionValid(section.visibilityCondition, sources, section.id)
    ) {
      issues.push({
        path: ['sections', sectionIndex, 'visibilityCondition'],
        message: CONDITION_MESSAGE,
      });
    }
    section.fields.forEach((field, fieldIndex) => {
      for (const { path, message } of findFieldRuleIssues(field, sources, section.id)) {
        issues.push({ path: ['sections', sectionIndex, 'fields', fieldIndex, ...path], message });
      }
      sources.set(field.id, { field, section });
    });
  });
  if (template.titleFieldId !== undefined) {
    const titleSource = sources.get(template.titleFieldId);
    if (!titleSource || !canBeTitleSource(titleSource)) {
      issues.push({ path: ['titleFieldId'], message: 'Choose another field to name forms after' });
    }
  }
  return issues;
}

export function findTemplateIssues(template: Template): TemplateIssue[] {
  const schemaIssues = templateSchema.safeParse(template).error?.issues ?? [];
  return [...schemaIssues, ...findRuleIssues(template)];
}

/** Throws the AppError of the first count limit that `template` exceeds. */
export function assertTemplateLimits(template: Pick<Template, 'sections'>): void {
  const sectionCount = template.sections.length;
  if (sectionCount > LIMITS.sectionCount) {
    throw new AppError(
      'sectionLimit',
      `sectionCount=${sectionCount} exceeds ${LIMITS.sectionCount}`
    );
  }
  const fields = listFields(template);
  if (fields.length > LIMITS.fieldCount) {
    throw new AppError('fieldLimit', `fieldCount=${fields.length} exceeds ${LIMITS.fieldCount}`);
  }
  const reservedCount = fields.filter(needsAttachment).length;
  if (reservedCount > LIMITS.attachmentCount) {
    throw new AppError(
      'attachmentFieldLimit',
      `reservedCount=${reservedCount} exceeds ${LIMITS.attachmentCount}`
    );
  }
}

/** The check that every template passes before it is stored, whatever its origin. */
export function assertTemplateValid(template: Template): void {
  assertTemplateLimits(template);
  const ids = [...template.sections, ...listFields(template)].map(({ id }) => id);
  if (new Set(ids).size !== ids.length) {
    throw new AppError(
      'templateInvalid',
      `template id=${template.id} has a duplicate section or field id`
    );
  }
  const [issue] = findTemplateIssues(template);
  if (issue) {
    throw new AppError('templateInvalid', `invalid ${issue.path.join('.')}: ${issue.message}`);
  }
}
