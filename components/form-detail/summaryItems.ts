import type {
  EvaluatedField,
  EvaluatedSection,
  FormEvaluation,
} from '@/lib/domain/form/evaluation';
import { getSectionTitle } from '@/lib/domain/template/template';
import { joinParts } from '@/lib/domain/text';

export type SummaryItem =
  | { type: 'heading'; key: string; title: string }
  | { type: 'field'; key: string; field: EvaluatedField; isFirst: boolean; isLast: boolean };

function buildSectionItems({ section, sectionIndex, rows }: EvaluatedSection): SummaryItem[] {
  return rows.flatMap(({ id, fields }, rowIndex): SummaryItem[] => [
    {
      type: 'heading',
      key: `${section.id}:${id}`,
      title: joinParts([
        getSectionTitle(section, sectionIndex),
        rows.length > 1 && `Row ${rowIndex + 1}`,
      ]),
    },
    ...fields.map((field, index): SummaryItem => ({
      type: 'field',
      key: field.key,
      field,
      isFirst: index === 0,
      isLast: index === fields.length - 1,
    })),
  ]);
}

/** A heading and a card for each section, and for each row of a repeating section. */
export function buildSummaryItems(evaluation: FormEvaluation): SummaryItem[] {
  return evaluation.sections.flatMap(buildSectionItems);
}
