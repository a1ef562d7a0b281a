import { z } from 'zod';

import { LIMITS } from '../limits';
import { isBlank } from '../text';

export const idSchema = z.guid();

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().max(maxLength, `Use at most ${maxLength} characters`);
}

export function createRequiredTextSchema(maxLength: number, blankMessage: string): z.ZodString {
  return createTextSchema(maxLength).refine((text) => !isBlank(text), blankMessage);
}

export const conditionSchema = z.discriminatedUnion('operator', [
  z.object({
    fieldId: idSchema,
    operator: z.enum(['isAnyOf', 'isNoneOf']),
    values: z.array(z.string()).min(1, 'Choose at least one answer'),
  }),
  z.object({
    fieldId: idSchema,
    operator: z.enum(['isGreaterThan', 'isLessThan']),
    value: z.number('Enter a number'),
  }),
  z.object({ fieldId: idSchema, operator: z.enum(['isAnswered', 'isEmpty']) }),
]);
export type Condition = z.infer<typeof conditionSchema>;

const calculationSchema = z.object({
  operation: z.enum(['sum', 'average', 'product', 'difference', 'percentage', 'hoursBetween']),
  operandFieldIds: z.array(idSchema).max(LIMITS.fieldCount),
});
export type Calculation = z.infer<typeof calculationSchema>;

const optionsSchema = z
  .array(createRequiredTextSchema(LIMITS.optionLength, 'Enter an option'))
  .min(LIMITS.minOptionCount, `Add at least ${LIMITS.minOptionCount} options`)
  .max(LIMITS.optionCount, `Use at most ${LIMITS.optionCount} options`)
  .refine((options) => new Set(options).size === options.length, 'Each option must be different');

const baseFieldSchema = z.object({
  id: idSchema,
  label: createRequiredTextSchema(LIMITS.fieldLabelLength, 'Enter a label'),
  required: z.boolean().default(false),
  placeholder: createTextSchema(LIMITS.placeholderLength).optional(),
  helpText: createTextSchema(LIMITS.helpTextLength).optional(),
  defaultRule: z.enum(['none', 'now', 'lastValue', 'fixed']).default('none'),
  defaultValue: createTextSchema(LIMITS.answerLength).optional(),
  visibilityCondition: conditionSchema.optional(),
});

const numericFieldSchema = baseFieldSchema.extend({
  unit: createTextSchema(LIMITS.unitLength).optional(),
  unitPosition: z.enum(['before', 'after']).optional(),
  decimalPlaces: z.int().min(0).max(LIMITS.decimalPlaces).optional(),
  expectedMin: z.number().optional(),
  expectedMax: z.number().optional(),
});

export const fieldSchema = z.discriminatedUnion('type', [
  baseFieldSchema.extend({
    type: z.literal('text'),
    inputMode: z.enum(['text', 'email', 'tel', 'numeric']).optional(),
  }),
  baseFieldSchema.extend({ type: z.literal('multiline') }),
  numericFieldSchema.extend({
    type: z.literal('number'),
    min: z.number().optional(),
    max: z.number().optional(),
  }),
  baseFieldSchema.extend({ type: z.literal('date') }),
  baseFieldSchema.extend({ type: z.literal('time') }),
  baseFieldSchema.extend({ type: z.literal('datetime') }),
  baseFieldSchema.extend({ type: z.literal('checkbox') }),
  baseFieldSchema.extend({ type: z.literal('singleChoice'), options: optionsSchema }),
  baseFieldSchema.extend({ type: z.literal('multiChoice'), options: optionsSchema }),
  baseFieldSchema.extend({ type: z.literal('passFail') }),
  baseFieldSchema.extend({ type: z.literal('photo') }),
  baseFieldSchema.extend({ type: z.literal('signature') }),
  numericFieldSchema.extend({ type: z.literal('calculation'), calculation: calculationSchema }),
  baseFieldSchema.extend({ type: z.literal('heading') }),
]);

export type Field = z.infer<typeof fieldSchema>;
export type FieldType = Field['type'];
export type FieldOfType<Type extends FieldType> = Extract<Field, { type: Type }>;
export type DefaultRule = Field['defaultRule'];

export function isTemporalField(field: Field): field is FieldOfType<'date' | 'time' | 'datetime'> {
  return field.type === 'date' || field.type === 'time' || field.type === 'datetime';
}

export function isNumericField(field: Field): field is FieldOfType<'number' | 'calculation'> {
  return field.type === 'number' || field.type === 'calculation';
}

/** False for the types that the user does not answer. */
export function isInputField(field: Field): boolean {
  return field.type !== 'heading' && field.type !== 'calculation';
}

export function isFieldRequired(field: Field): boolean {
  return field.required && isInputField(field);
}

/** True for the fields that have one of the form's attachments reserved. */
export function needsAttachment(field: Field): boolean {
  return field.type === 'signature' || (field.type === 'photo' && field.required);
}

/** The help text of a statement that the user reads, ticks or signs is part of the record. */
export function getStatementText({ type, helpText = '' }: Field): string {
  return type === 'heading' || type === 'checkbox' || type === 'signature' ? helpText.trim() : '';
}
