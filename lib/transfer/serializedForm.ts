import { z } from 'zod';

import type { Environment } from '@/lib/domain/environment';
import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import { listBlockingFields } from '@/lib/domain/form/evaluation';
import { indexAnswers, type Form, type FormContent, type Row } from '@/lib/domain/form/form';
import { LIMITS } from '@/lib/domain/limits';
import { createTextSchema, idSchema } from '@/lib/domain/template/field';
import { instantSchema, type Template } from '@/lib/domain/template/template';
import { isBlank } from '@/lib/domain/text';

import type { FormBundle } from './bundle';

const addressSchema = z.object({ fieldId: idSchema, rowId: idSchema.nullable().default(null) });

const answerSchema = addressSchema.extend({
  value: z
    .union([z.string(), z.number(), z.boolean(), z.array(z.string())])
    .nullable()
    .default(null),
  note: z.string().optional(),
  inputText: z.string().optional(),
  source: z.enum(['default', 'copied', 'user']).default('user'),
  updatedAt: instantSchema,
});

const attachmentSchema = addressSchema.extend({
  id: idSchema,
  kind: z.enum(['photo', 'scan', 'signature']),
  entryName: z.string(),
  /** The image was already missing when the file was written, so `entryName` names no entry. */
  isImageMissing: z.boolean().default(false),
  width: z.int().positive(),
  height: z.int().positive(),
  bytes: z.int().nonnegative().default(0),
  caption: createTextSchema(LIMITS.captionLength).default(''),
  isChangedAfterSigning: z.boolean().default(false),
  createdAt: instantSchema,
});

export const serializedFormSchema = z.object({
  id: idSchema,
  templateId: idSchema.nullable().default(null),
  title: createTextSchema(LIMITS.formTitleLength),
  isTitleCustom: z.boolean().default(false),
  sequenceNumber: z.int().nonnegative().nullable().default(null),
  status: z.enum(['draft', 'complete']),
  isImported: z.boolean().default(false),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  completedAt: instantSchema.nullable().default(null),
  rows: z.array(z.object({ id: idSchema, sectionId: idSchema })).default([]),
  values: z.array(answerSchema),
  attachments: z.array(attachmentSchema),
});
export type SerializedForm = z.infer<typeof serializedFormSchema>;

export function serializeForm({ form, images }: FormBundle): SerializedForm {
  const { template, content, ...properties } = form;
  return {
    ...properties,
    rows: content.rows,
    values: Object.values(content.answers),
    attachments: content.attachments.map(({ filePath, ...attachment }, index) => ({
      ...attachment,
      entryName: `attachments/${index + 1}.${attachment.kind === 'signature' ? 'png' : 'jpg'}`,
      isImageMissing: !images.has(attachment.id),
    })),
  };
}

/** A repeating section always has a row, but a file lists none for a hidden section. */
function createMissingRows(environment: Environment, template: Template, rows: Row[]): Row[] {
  const sectionIdsWithRows = new Set(rows.map((row) => row.sectionId));
  return template.sections
    .filter((section) => section.isRepeatable && !sectionIdsWithRows.has(section.id))
    .map((section) => ({ id: environment.createId(), sectionId: section.id }));
}

/** The result is Complete only if the file says so and no field prevents Finish. */
export function deserializeForm(
  environment: Environment,
  { rows, values, attachments, ...properties }: SerializedForm,
  template: Template
): Form {
  const content: FormContent = {
    rows: [...rows, ...createMissingRows(environment, template, rows)],
    answers: indexAnswers(values),
    attachments: attachments.map(({ entryName, isImageMissing, ...attachment }) => ({
      ...attachment,
      filePath: '',
    })),
  };
  const isComplete =
    properties.status === 'complete' &&
    listBlockingFields(getEvaluation({ template, content })).length === 0;
  return {
    ...properties,
    template,
    content,
    title: isBlank(properties.title) ? template.name : properties.title,
    status: isComplete ? 'complete' : 'draft',
    completedAt: isComplete ? (properties.completedAt ?? properties.updatedAt) : null,
  };
}
