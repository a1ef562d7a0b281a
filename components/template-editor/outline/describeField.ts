import { FIELD_TYPES } from '@/components/fields/fieldTypes';
import { describeCalculation, describeCondition } from '@/lib/domain/editor/describeRules';
import type { Locale } from '@/lib/domain/locale';
import { parseDefaultValue } from '@/lib/domain/template/defaultValue';
import { isNumericField, type Field } from '@/lib/domain/template/field';
import { formatRange } from '@/lib/domain/template/fieldValue';
import { formatValue } from '@/lib/domain/template/formatValue';
import type { FieldSource } from '@/lib/domain/template/references';
import { formatCount, joinParts, truncateText } from '@/lib/domain/text';

const DEFAULT_VALUE_LENGTH = 24;

function describeDefault(field: Field, locale: Locale): string {
  switch (field.defaultRule) {
    case 'none':
      return '';
    case 'now':
      return field.type === 'date' ? 'starts as today' : 'starts as now';
    case 'lastValue':
      return 'starts as last answer';
    case 'fixed':
      return `starts as ${truncateText(formatValue(field, parseDefaultValue(field), locale), DEFAULT_VALUE_LENGTH)}`;
  }
}

/** Returns the type and main settings of `field`, such as "Number · bar · 0 to 4". */
export function describeField(
  field: Field,
  sources: Map<string, FieldSource>,
  locale: Locale
): string {
  const expectedRange =
    isNumericField(field) && formatRange(field.expectedMin, field.expectedMax, locale);
  return joinParts([
    field.type === 'calculation'
      ? describeCalculation(field.calculation, sources)
      : FIELD_TYPES[field.type].label,
    'options' in field && formatCount(field.options.length, 'option'),
    isNumericField(field) && field.unit,
    field.type === 'number' && formatRange(field.min, field.max, locale),
    expectedRange && `expected ${expectedRange}`,
    describeDefault(field, locale),
    field.visibilityCondition &&
      `shown if ${describeCondition(field.visibilityCondition, sources, locale)}`,
  ]);
}
