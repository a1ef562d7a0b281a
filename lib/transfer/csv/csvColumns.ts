import type { Field } from '@/lib/domain/template/field';
import { getSectionTitle, type Template } from '@/lib/domain/template/template';

type CsvColumn = {
  key: string;
  label: string;
  /** Added to a `label` that several columns share. */
  qualifier?: string;
  /** Omitted when no record has a value for it. */
  isOptional?: boolean;
};

const FORM_COLUMN_LABELS = {
  title: 'Form',
  number: 'Form number',
  template: 'Template',
  status: 'Status',
  createdAt: 'Created',
  completedAt: 'Completed',
  section: 'Section',
  row: 'Row',
};

const OPTIONAL_FORM_COLUMN_KEYS = ['number', 'section', 'row'];

export type FormColumnKey = keyof typeof FORM_COLUMN_LABELS;

/** Includes the template's id, because a copied template keeps its field ids but may repurpose them. */
export function getFieldColumnKey(template: Template, field: Field): string {
  return `${template.id}:${field.id}`;
}

export function getNoteColumnKey(fieldColumnKey: string): string {
  return `${fieldColumnKey}:note`;
}

/** Every possible column. The newest version sets labels and order, and removed fields come after. */
export function listCsvColumns(snapshots: Template[]): CsvColumn[] {
  const hasSeveralTemplates = new Set(snapshots.map(({ id }) => id)).size > 1;
  const columns = new Map<string, CsvColumn>(
    Object.entries(FORM_COLUMN_LABELS).map(([key, label]) => [
      key,
      { key, label, isOptional: OPTIONAL_FORM_COLUMN_KEYS.includes(key) },
    ])
  );
  for (const template of [...snapshots].sort((first, second) => second.version - first.version)) {
    template.sections.forEach((section, sectionIndex) => {
      const qualifier = hasSeveralTemplates
        ? template.name
        : getSectionTitle(section, sectionIndex);
      for (const field of section.fields) {
        const key = getFieldColumnKey(template, field);
        if (field.type === 'heading' || columns.has(key)) continue;
        const noteKey = getNoteColumnKey(key);
        columns.set(key, { key, label: field.label, qualifier });
        columns.set(noteKey, {
          key: noteKey,
          label: `${field.label} (note)`,
          qualifier,
          isOptional: true,
        });
      }
    });
  }
  return Array.from(columns.values());
}

/** Returns a distinct header for each column. */
export function buildCsvHeaders(columns: CsvColumn[]): string[] {
  const labelCounts = new Map<string, number>();
  for (const { label } of columns) labelCounts.set(label, (labelCounts.get(label) ?? 0) + 1);

  const headerCounts = new Map<string, number>();
  return columns.map(({ label, qualifier }) => {
    const header = qualifier && labelCounts.get(label) !== 1 ? `${qualifier}: ${label}` : label;
    const occurrence = (headerCounts.get(header) ?? 0) + 1;
    headerCounts.set(header, occurrence);
    return occurrence === 1 ? header : `${header} (${occurrence})`;
  });
}
