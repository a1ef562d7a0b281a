import type { Environment } from '../environment';
import { areValuesEqual, isValueEmpty } from '../template/fieldValue';
import type { Section } from '../template/template';
import { isBlank } from '../text';
import { countFreeAttachments } from './attachments';
import { copyFields, isCopyable, type CopyResult, type FieldCopy } from './copyContent';
import { adaptValue } from './defaults';
import { getEvaluation } from './evaluateForm';
import type { EvaluatedRow } from './evaluation';
import {
  getAddressKey,
  getFieldKey,
  type Answer,
  type Attachment,
  type FormBody,
  type FormContent,
} from './form';
import { deleteRows, listSectionRows } from './rows';

export type ConflictResolution = 'keepMine' | 'replace';

/** A repeating section of the target, and the source rows that replace its rows. */
type SectionCopy = { section: Section; sourceRows: EvaluatedRow[] };

function listRowCopies(
  section: Section,
  sourceRow: EvaluatedRow,
  rowId: string | null
): FieldCopy[] {
  const sourcesById = new Map(sourceRow.fields.map((source) => [source.field.id, source]));
  return section.fields
    .flatMap((field) => {
      const source = sourcesById.get(field.id);
      return source ? [{ source, field, rowId }] : [];
    })
    .filter(isCopyable);
}

/** Matches fields by id, so a value follows a field that was renamed or moved to another section. */
function listFieldCopies(target: FormBody, sourceForm: FormBody): FieldCopy[] {
  const { fieldsByKey } = getEvaluation(sourceForm);
  return target.template.sections
    .flatMap((section) => (section.isRepeatable ? [] : section.fields))
    .flatMap((field) => {
      const source = fieldsByKey.get(field.id);
      return source ? [{ source, field, rowId: null }] : [];
    })
    .filter(isCopyable);
}

function listSectionCopies(target: FormBody, sourceForm: FormBody): SectionCopy[] {
  const { sections } = getEvaluation(sourceForm);
  return target.template.sections
    .filter((section) => section.isRepeatable)
    .map((section) => ({
      section,
      sourceRows: sections.find((item) => item.section.id === section.id)?.rows ?? [],
    }))
    .filter(({ section, sourceRows }) =>
      sourceRows.some((row) => listRowCopies(section, row, null).length > 0)
    );
}

/** Unchecking a checkbox is input. Clearing a text is not. */
function isEnteredByUser(answer: Answer | undefined): answer is Answer {
  if (answer?.source !== 'user') return false;
  return answer.value === false || !isValueEmpty(answer.value) || !isBlank(answer.inputText);
}

function isSamePhoto(first: Attachment, second: Attachment): boolean {
  return (
    first.createdAt === second.createdAt &&
    first.bytes === second.bytes &&
    first.caption === second.caption
  );
}

/** Whether the user's input at this address is lost when `copy`, or nothing, replaces it. */
function isUserInputLost(content: FormContent, key: string, copy: FieldCopy | undefined): boolean {
  const isPhotoLost = content.attachments.some(
    (photo) =>
      getAddressKey(photo) === key &&
      !copy?.source.attachments.some((source) => isSamePhoto(photo, source))
  );
  if (isPhotoLost) return true;
  const answer = content.answers[key];
  if (!isEnteredByUser(answer)) return false;
  if (!copy || !areValuesEqual(answer.value, adaptValue(copy.source, copy.field))) return true;
  return answer.value === 'fail' && !isBlank(answer.note) && answer.note !== copy.source.note;
}

function isFieldConflict(content: FormContent, copy: FieldCopy): boolean {
  return isUserInputLost(content, copy.field.id, copy);
}

function isSectionConflict(content: FormContent, { section, sourceRows }: SectionCopy): boolean {
  return listSectionRows(content, section.id).some((row, rowIndex) => {
    const sourceRow = sourceRows[rowIndex];
    const copies = sourceRow ? listRowCopies(section, sourceRow, row.id) : [];
    return section.fields.some((field) =>
      isUserInputLost(
        content,
        getFieldKey(field.id, row.id),
        copies.find((copy) => copy.field === field)
      )
    );
  });
}

/** How many fields and repeating sections hold input that `copyForm` would replace. */
export function countCopyConflicts(target: FormBody, sourceForm: FormBody): number {
  const { content } = target;
  return (
    listFieldCopies(target, sourceForm).filter((copy) => isFieldConflict(content, copy)).length +
    listSectionCopies(target, sourceForm).filter((copy) => isSectionConflict(content, copy)).length
  );
}

/** Copies the visible answers and photos of `sourceForm`, without signatures, into `target`. */
export function copyForm(
  environment: Environment,
  target: FormBody,
  sourceForm: FormBody,
  resolution: ConflictResolution
): CopyResult {
  const { template } = target;
  const isReplacing = resolution === 'replace';
  const copies = listFieldCopies(target, sourceForm).filter(
    (copy) => isReplacing || !isFieldConflict(target.content, copy)
  );
  const sectionCopies = listSectionCopies(target, sourceForm).filter(
    (copy) => isReplacing || !isSectionConflict(target.content, copy)
  );

  let { content } = target;
  let skippedRowCount = 0;
  for (const { section, sourceRows } of sectionCopies) {
    content = deleteRows(content, listSectionRows(content, section.id));
    for (const sourceRow of sourceRows) {
      const row = { id: environment.createId(), sectionId: section.id };
      const extendedContent = { ...content, rows: [...content.rows, row] };
      if (countFreeAttachments({ template, content: extendedContent }) < 0) {
        skippedRowCount += 1;
        continue;
      }
      content = extendedContent;
      copies.push(...listRowCopies(section, sourceRow, row.id));
    }
  }
  const result = copyFields(environment, { template, content }, copies);
  return { ...result, skippedCount: result.skippedCount + skippedRowCount };
}
