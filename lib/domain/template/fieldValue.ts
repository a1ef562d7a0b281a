import { isWallClock } from '../dates';
import { LIMITS } from '../limits';
import type { Locale } from '../locale';
import { formatNumber, parseNumberText, type NumberParseResult } from '../numbers';
import { isBlank } from '../text';
import type { Field, FieldOfType } from './field';

export type FieldValue = string | number | boolean | string[] | null;

export const PASS_FAIL_VALUES = ['pass', 'fail', 'notApplicable'] as const;
export type PassFailValue = (typeof PASS_FAIL_VALUES)[number];

export function isPassFailValue(value: FieldValue): value is PassFailValue {
  return PASS_FAIL_VALUES.some((passFailValue) => passFailValue === value);
}

/** Whitespace, an empty list and an unchecked checkbox are empty. `0` is an answer. */
export function isValueEmpty(value: FieldValue): boolean {
  if (typeof value === 'string') return isBlank(value);
  if (Array.isArray(value)) return value.length === 0;
  return value === null || value === false;
}

export function areValuesEqual(first: FieldValue, second: FieldValue): boolean {
  if (first === second) return true;
  if (Array.isArray(first) && Array.isArray(second)) {
    return first.length === second.length && first.every((option) => second.includes(option));
  }
  return isValueEmpty(first) && isValueEmpty(second);
}

export function isInRange(value: number, min = -Infinity, max = Infinity): boolean {
  return value >= min && value <= max;
}

/** Whether `field` can store `value`: its type, options and range all match. */
export function isValueValid(field: Field, value: FieldValue): boolean {
  if (value === null) return true;
  switch (field.type) {
    case 'text':
    case 'multiline':
      return typeof value === 'string' && value.length <= LIMITS.answerLength;
    case 'number':
      return (
        typeof value === 'number' &&
        Number.isFinite(value) &&
        isInRange(value, field.min, field.max)
      );
    case 'date':
    case 'time':
    case 'datetime':
      return typeof value === 'string' && isWallClock(value, field.type);
    case 'checkbox':
      return typeof value === 'boolean';
    case 'singleChoice':
      return typeof value === 'string' && field.options.includes(value);
    case 'multiChoice':
      return (
        Array.isArray(value) &&
        new Set(value).size === value.length &&
        value.every((option) => field.options.includes(option))
      );
    case 'passFail':
      return isPassFailValue(value);
    case 'photo':
    case 'signature':
    case 'calculation':
    case 'heading':
      return false;
  }
}

/** Returns "0 to 5", "0 or more" or "5 or less", and an empty string for an unbounded range. */
export function formatRange(
  min: number | undefined,
  max: number | undefined,
  locale: Locale
): string {
  if (min === undefined) return max === undefined ? '' : `${formatNumber(max, locale)} or less`;
  if (max === undefined) return `${formatNumber(min, locale)} or more`;
  if (min === max) return formatNumber(min, locale);
  return `${formatNumber(min, locale)} to ${formatNumber(max, locale)}`;
}

/** Parses `text` for `field`. Invalid or out-of-range text gives a null value and a message. */
export function parseNumberInput(
  field: FieldOfType<'number'>,
  text: string,
  locale: Locale
): NumberParseResult {
  const result = parseNumberText(text, locale);
  if (result.value === null || isInRange(result.value, field.min, field.max)) return result;
  return { value: null, errorMessage: `Enter ${formatRange(field.min, field.max, locale)}` };
}
