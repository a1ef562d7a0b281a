import { z } from 'zod';

import type { DefaultRule, Field, FieldType } from './field';
import { isValueEmpty, isValueValid, type FieldValue } from './fieldValue';

export function listDefaultRules(type: FieldType): DefaultRule[] {
  switch (type) {
    case 'date':
    case 'time':
    case 'datetime':
      return ['none', 'now', 'lastValue', 'fixed'];
    case 'text':
    case 'multiline':
    case 'number':
    case 'checkbox':
    case 'singleChoice':
    case 'multiChoice':
    case 'passFail':
      return ['none', 'lastValue', 'fixed'];
    case 'photo':
    case 'signature':
    case 'calculation':
    case 'heading':
      return ['none'];
  }
}

/** `Field.defaultValue` is always text: a string as it is, and any other value as JSON. */
export function serializeDefaultValue(value: FieldValue): string | undefined {
  if (isValueEmpty(value)) return undefined;
  return typeof value === 'string' ? value : JSON.stringify(value);
}

const JSON_ENCODED_TYPES: FieldType[] = ['number', 'checkbox', 'multiChoice'];
const jsonValueSchema = z.union([z.number(), z.boolean(), z.array(z.string())]);

function parseJsonValue(text: string): FieldValue {
  try {
    return jsonValueSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Returns the field's fixed default, or null if it has none that the field can store. */
export function parseDefaultValue(field: Field): FieldValue {
  if (field.defaultValue === undefined) return null;
  const value = JSON_ENCODED_TYPES.includes(field.type)
    ? parseJsonValue(field.defaultValue)
    : field.defaultValue;
  return isValueValid(field, value) ? value : null;
}
