import { AppError } from '@/lib/domain/errors';
import { assertAnswerLength } from '@/lib/domain/form/answers';
import { getAddressKey, type FieldAddress, type Row } from '@/lib/domain/form/form';
import { LIMITS } from '@/lib/domain/limits';
import type { Field, FieldType } from '@/lib/domain/template/field';
import { isValueValid } from '@/lib/domain/template/fieldValue';
import { indexSources } from '@/lib/domain/template/references';
import type { Template } from '@/lib/domain/template/template';

import type { SerializedForm } from './serializedForm';

type ResolveField = (address: FieldAddress) => Field;

const FIELD_TYPES_BY_ATTACHMENT_KIND: Record<'photo' | 'scan' | 'signature', FieldType[]> = {
  photo: ['photo', 'passFail'],
  scan: ['photo', 'passFail'],
  signature: ['signature'],
};

function assertUnique(keys: string[], keyName: string): void {
  if (new Set(keys).size !== keys.length) throw new Error(`duplicate ${keyName}`);
}

function assertRowsValid(template: Template, rows: Row[]): void {
  assertUnique(
    rows.map((row) => row.id),
    'row id'
  );
  const repeatingSections = template.sections.filter((section) => section.isRepeatable);
  const rowCounts = new Map(repeatingSections.map((section) => [section.id, 0]));
  for (const { sectionId } of rows) {
    const rowCount = rowCounts.get(sectionId);
    if (rowCount === undefined) throw new Error(`no repeating section with id=${sectionId}`);
    if (rowCount === LIMITS.rowCount) {
      throw new AppError('rowLimit', `sectionId=${sectionId} exceeds rowCount=${LIMITS.rowCount}`);
    }
    rowCounts.set(sectionId, rowCount + 1);
  }
}

/** The resolver throws for an unknown field, and for a row that is not of the field's section. */
function createFieldResolver(template: Template, rows: Row[]): ResolveField {
  const sectionIdsByRowId = new Map<string | null, string>(
    rows.map((row) => [row.id, row.sectionId])
  );
  const sources = indexSources(template.sections);
  return ({ fieldId, rowId }) => {
    const source = sources.get(fieldId);
    if (!source) throw new Error(`no field with id=${fieldId}`);
    const { field, section } = source;
    const isRowValid = section.isRepeatable
      ? sectionIdsByRowId.get(rowId) === section.id
      : rowId === null;
    if (!isRowValid) throw new Error(`invalid rowId=${rowId} for fieldId=${fieldId}`);
    return field;
  };
}

function assertAnswersValid(answers: SerializedForm['values'], resolveField: ResolveField): void {
  assertUnique(answers.map(getAddressKey), 'answer address');
  for (const answer of answers) {
    assertAnswerLength(answer);
    // An empty string is an empty answer of any type.
    if (!isValueValid(resolveField(answer), answer.value === '' ? null : answer.value)) {
      throw new Error(`invalid value for fieldId=${answer.fieldId}`);
    }
  }
}

function assertAttachmentsValid(
  attachments: SerializedForm['attachments'],
  resolveField: ResolveField
): void {
  if (attachments.length > LIMITS.attachmentCount) {
    throw new AppError(
      'attachmentLimit',
      `attachmentCount=${attachments.length} exceeds ${LIMITS.attachmentCount}`
    );
  }
  const signatures = attachments.filter(({ kind }) => kind === 'signature');
  assertUnique(signatures.map(getAddressKey), 'signature address');
  assertUnique(
    attachments.map(({ id }) => id),
    'attachment id'
  );
  // Each attachment becomes its own file, so a shared entry would multiply the size limit.
  assertUnique(
    attachments.map(({ entryName }) => entryName),
    'entryName'
  );
  for (const attachment of attachments) {
    const { type } = resolveField(attachment);
    if (!FIELD_TYPES_BY_ATTACHMENT_KIND[attachment.kind].includes(type)) {
      throw new Error(`attachment kind=${attachment.kind} in a field of type=${type}`);
    }
  }
}

/** Throws unless every row, answer and attachment of `form` fits `template` and the limits. */
export function assertFormValid(form: SerializedForm, template: Template): void {
  assertRowsValid(template, form.rows);
  const resolveField = createFieldResolver(template, form.rows);
  assertAnswersValid(form.values, resolveField);
  assertAttachmentsValid(form.attachments, resolveField);
}
