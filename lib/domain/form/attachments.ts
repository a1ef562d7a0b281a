import type { Environment } from '../environment';
import { AppError } from '../errors';
import { LIMITS } from '../limits';
import { getEvaluation, listRowIds } from './evaluateForm';
import {
  getAddressKey,
  getFieldKey,
  type Attachment,
  type FieldAddress,
  type FormBody,
  type FormContent,
  type StoredImage,
} from './form';
import { needsAttachment } from '../template/field';

/** Keys of the empty signature and required photo fields. Hidden ones count, as they can appear. */
function listReservedKeys({ template, content }: FormBody): string[] {
  const filledKeys = new Set(content.attachments.map(getAddressKey));
  return template.sections
    .flatMap((section) =>
      section.fields
        .filter(needsAttachment)
        .flatMap((field) =>
          listRowIds(content, section).map((rowId) => getFieldKey(field.id, rowId))
        )
    )
    .filter((key) => !filledKeys.has(key));
}

/**
 * How many more attachments fit; negative when the limit is exceeded. With `address`, the one that
 * is reserved for that field counts as free.
 */
export function countFreeAttachments(form: FormBody, address?: FieldAddress): number {
  const ownKey = address && getAddressKey(address);
  const reservedCount = listReservedKeys(form).filter((key) => key !== ownKey).length;
  return LIMITS.attachmentCount - form.content.attachments.length - reservedCount;
}

export function assertAttachmentLimit(form: FormBody): void {
  const freeCount = countFreeAttachments(form);
  if (freeCount < 0) throw new AppError('attachmentLimit', `attachment freeCount=${freeCount}`);
}

export function listHiddenAttachments(form: FormBody): Attachment[] {
  const { fieldsByKey } = getEvaluation(form);
  return form.content.attachments.filter(
    (attachment) => !fieldsByKey.get(getAddressKey(attachment))?.attachments.includes(attachment)
  );
}

/** Appends a photo or scan to its field. A signature replaces the field's previous one. */
export function addAttachment(
  environment: Environment,
  { template, content }: FormBody,
  properties: FieldAddress & StoredImage & Pick<Attachment, 'kind'>
): FormContent {
  const attachment: Attachment = {
    ...properties,
    id: environment.createId(),
    caption: '',
    isChangedAfterSigning: false,
    createdAt: environment.getCurrentTime().toISOString(),
  };
  const keptAttachments = content.attachments.filter(
    ({ kind, fieldId, rowId }) =>
      kind !== 'signature' || fieldId !== attachment.fieldId || rowId !== attachment.rowId
  );
  const updatedContent = { ...content, attachments: [...keptAttachments, attachment] };
  assertAttachmentLimit({ template, content: updatedContent });
  return updatedContent;
}

export function removeAttachments(content: FormContent, attachmentIds: string[]): FormContent {
  return {
    ...content,
    attachments: content.attachments.filter(({ id }) => !attachmentIds.includes(id)),
  };
}

export function setCaption(
  content: FormContent,
  attachmentId: string,
  caption: string
): FormContent {
  return {
    ...content,
    attachments: content.attachments.map((attachment) =>
      attachment.id === attachmentId ? { ...attachment, caption } : attachment
    ),
  };
}
