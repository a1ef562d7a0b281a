import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import type { EvaluatedRow, EvaluatedSection } from '@/lib/domain/form/evaluation';
import type { Form } from '@/lib/domain/form/form';
import type { Section } from '@/lib/domain/template/template';

export type PageItem =
  | { type: 'field'; key: string; isFirst: boolean; isLast: boolean }
  | {
      type: 'rowHeader';
      key: string;
      rowIndex: number;
      rowCount: number;
      isExpanded: boolean;
      isLast: boolean;
    };

export function findEvaluatedSection(form: Form, section: Section): EvaluatedSection | undefined {
  return getEvaluation(form).sections.find((item) => item.section === section);
}

/** Whether both have the same rows and visible fields, whatever the answers are. */
export function haveSameLayout(first: EvaluatedRow[], second: EvaluatedRow[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ id, fields }, rowIndex) => {
      const other = second[rowIndex];
      return (
        other?.id === id &&
        other.fields.length === fields.length &&
        fields.every(({ key }, index) => key === other.fields[index]?.key)
      );
    })
  );
}

/** In a repeating section, every row has a header and only `expandedRowId` shows its fields. */
export function buildPageItems(rows: EvaluatedRow[], expandedRowId: string | null): PageItem[] {
  return rows.flatMap(({ id, fields }, rowIndex): PageItem[] => {
    const isExpanded = id === null || id === expandedRowId;
    const fieldItems = (isExpanded ? fields : []).map(({ key }, index): PageItem => ({
      type: 'field',
      key,
      isFirst: id === null && index === 0,
      isLast: index === fields.length - 1,
    }));
    if (id === null) return fieldItems;
    return [
      {
        type: 'rowHeader',
        key: id,
        rowIndex,
        rowCount: rows.length,
        isExpanded,
        isLast: fieldItems.length === 0,
      },
      ...fieldItems,
    ];
  });
}
