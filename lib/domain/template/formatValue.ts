import { formatWallClock } from '../dates';
import type { Locale } from '../locale';
import { formatNumber } from '../numbers';
import { isNumericField, isTemporalField, type Field, type FieldOfType } from './field';
import { isPassFailValue, isValueEmpty, type FieldValue, type PassFailValue } from './fieldValue';

export const EMPTY_VALUE_TEXT = '—';

export const PASS_FAIL_LABELS: Record<PassFailValue, string> = {
  pass: 'Pass',
  fail: 'Fail',
  notApplicable: 'N/A',
};

const DEFAULT_CALCULATION_DECIMAL_PLACES = 2;

export function getDecimalPlaces(field: FieldOfType<'number' | 'calculation'>): number {
  return (
    field.decimalPlaces ?? (field.type === 'calculation' ? DEFAULT_CALCULATION_DECIMAL_PLACES : 0)
  );
}

function formatQuantity(
  field: FieldOfType<'number' | 'calculation'>,
  value: number,
  locale: Locale
): string {
  const decimalPlaces = getDecimalPlaces(field);
  if (!field.unit) return formatNumber(value, locale, decimalPlaces);
  if (field.unitPosition !== 'before') {
    return [formatNumber(value, locale, decimalPlaces), field.unit].join(
      field.unit === '%' ? '' : ' '
    );
  }
  const sign = value < 0 ? '-' : '';
  const separator = /[a-z]$/i.test(field.unit) ? ' ' : '';
  return `${sign}${field.unit}${separator}${formatNumber(Math.abs(value), locale, decimalPlaces)}`;
}

/** The text of a value on screen and in the PDF. An empty value gives an empty string. */
export function formatValue(field: Field, value: FieldValue, locale: Locale): string {
  if (isValueEmpty(value)) return '';
  if (Array.isArray(value)) return value.join(', ');
  if (value === true) return 'Yes';
  if (isNumericField(field) && typeof value === 'number') {
    return formatQuantity(field, value, locale);
  }
  if (isTemporalField(field)) return formatWallClock(String(value), field.type, locale);
  if (field.type === 'passFail' && isPassFailValue(value)) return PASS_FAIL_LABELS[value];
  return String(value);
}
