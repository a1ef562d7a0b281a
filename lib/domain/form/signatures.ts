import { getEvaluation } from './evaluateForm';
import type { EvaluatedField, FormEvaluation } from './evaluation';
import { getAddressKey, type Attachment, type Form, type FormContent } from './form';
import { areValuesEqual } from '../template/fieldValue';

export const CHANGED_AFTER_SIGNING_TEXT = 'Changed after signing';

/**
 * The answers above `signature`, or null while it is hidden. Other signatures and the other rows of
 * its own section are not part of what was signed.
 */
function listSignedFields(
  evaluation: FormEvaluation,
  signature: Attachment
): EvaluatedField[] | null {
  const signatureField = evaluation.fieldsByKey.get(getAddressKey(signature));
  if (!signatureField) return null;
  const isInOtherRow = ({ section, rowId }: EvaluatedField): boolean =>
    section === signatureField.section && rowId !== signatureField.rowId;
  return evaluation.fields
    .slice(0, evaluation.fields.indexOf(signatureField))
    .filter((item) => item.isAnswered && item.field.type !== 'signature' && !isInOtherRow(item));
}

function isSameAnswer(first: EvaluatedField, second: EvaluatedField | undefined): boolean {
  return (
    first.field === second?.field &&
    first.note === second.note &&
    areValuesEqual(first.value, second.value) &&
    first.attachments.length === second.attachments.length &&
    first.attachments.every((attachment, index) => attachment === second.attachments[index])
  );
}

function isSignedContentChanged(form: Form, content: FormContent, signature: Attachment): boolean {
  const before = listSignedFields(getEvaluation(form), signature);
  const after = listSignedFields(getEvaluation({ template: form.template, content }), signature);
  // Only a change to an earlier answer can hide a signature.
  if (!before || !after) return true;
  return (
    before.length !== after.length ||
    !before.every((item, index) => isSameAnswer(item, after[index]))
  );
}

/** Marks each signature of `form` above which `content` has a different answer. */
export function markChangedSignatures(form: Form, content: FormContent): FormContent {
  const changedSignatures = content.attachments.filter(
    (attachment) =>
      attachment.kind === 'signature' &&
      !attachment.isChangedAfterSigning &&
      form.content.attachments.includes(attachment) &&
      isSignedContentChanged(form, content, attachment)
  );
  if (changedSignatures.length === 0) return content;
  return {
    ...content,
    attachments: content.attachments.map((attachment) =>
      changedSignatures.includes(attachment)
        ? { ...attachment, isChangedAfterSigning: true }
        : attachment
    ),
  };
}
