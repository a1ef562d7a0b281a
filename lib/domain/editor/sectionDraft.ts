import type { Locale } from '../locale';
import { sectionSchema, type Section } from '../template/template';
import { collapseWhitespace } from '../text';
import {
  buildCondition,
  findThresholdIssues,
  toConditionDraft,
  type ConditionDraft,
} from './conditionDraft';
import { indexIssues, type DraftErrors } from './draftErrors';

type SectionSettings = Omit<Section, 'id' | 'fields'>;

/** A section's own settings while they are edited. */
type SectionDraft = Pick<Section, 'title' | 'isRepeatable'> & {
  visibilityCondition?: ConditionDraft;
};

const sectionSettingsSchema = sectionSchema.omit({ id: true, fields: true });

export function toSectionDraft(
  { title, isRepeatable, visibilityCondition }: Section,
  locale: Locale
): SectionDraft {
  return {
    title,
    isRepeatable,
    visibilityCondition: visibilityCondition && toConditionDraft(visibilityCondition, locale),
  };
}

export function buildSectionSettings(
  { title, isRepeatable, visibilityCondition }: SectionDraft,
  locale: Locale
): SectionSettings {
  return {
    title: collapseWhitespace(title),
    isRepeatable,
    visibilityCondition: visibilityCondition && buildCondition(visibilityCondition, locale),
  };
}

export function findSectionErrors(draft: SectionDraft, locale: Locale): DraftErrors<SectionDraft> {
  return indexIssues([
    ...findThresholdIssues(draft.visibilityCondition, locale),
    ...(sectionSettingsSchema.safeParse(buildSectionSettings(draft, locale)).error?.issues ?? []),
  ]);
}
