import { FIELD_TYPES } from '@/components/fields/fieldTypes';
import { buildSummaryItems } from '@/components/form-detail/summaryItems';
import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import type { EvaluatedField } from '@/lib/domain/form/evaluation';
import type { Form } from '@/lib/domain/form/form';
import type { Locale } from '@/lib/domain/locale';
import { isFieldRequired, type Field } from '@/lib/domain/template/field';
import { EMPTY_VALUE_TEXT, formatValue } from '@/lib/domain/template/formatValue';
import { getSectionTitle, type Template } from '@/lib/domain/template/template';
import { formatCount, joinParts } from '@/lib/domain/text';
import type { Bundle } from '@/lib/transfer/bundle';

export type PreviewItem =
  | { type: 'heading'; key: string; title: string }
  | { type: 'field'; key: string; field: Field; detail: string; isFirst: boolean; isLast: boolean };

function describeAnswer(item: EvaluatedField, locale: Locale): string {
  const { field, value, note, attachments } = item;
  if (field.type === 'heading') return '';
  if (!item.isAnswered) return item.isMissing ? 'Missing' : EMPTY_VALUE_TEXT;
  if (field.type === 'signature') return 'Signed';
  return joinParts([
    formatValue(field, value, locale),
    attachments.length > 0 && formatCount(attachments.length, 'photo'),
    note,
  ]);
}

function buildFormItems(form: Form, locale: Locale): PreviewItem[] {
  return buildSummaryItems(getEvaluation(form)).map((item) =>
    item.type === 'heading'
      ? item
      : { ...item, field: item.field.field, detail: describeAnswer(item.field, locale) }
  );
}

function buildTemplateItems(template: Template): PreviewItem[] {
  return template.sections.flatMap((section, sectionIndex): PreviewItem[] => [
    { type: 'heading', key: section.id, title: getSectionTitle(section, sectionIndex) },
    ...section.fields.map((field, index): PreviewItem => ({
      type: 'field',
      key: field.id,
      field,
      detail: joinParts([FIELD_TYPES[field.type].label, isFieldRequired(field) && 'required']),
      isFirst: index === 0,
      isLast: index === section.fields.length - 1,
    })),
  ]);
}

/** A template's fields with their types, or a form's fields with their answers. */
export function buildPreviewItems(bundle: Bundle, locale: Locale): PreviewItem[] {
  return bundle.kind === 'form'
    ? buildFormItems(bundle.form, locale)
    : buildTemplateItems(bundle.template);
}
