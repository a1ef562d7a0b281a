import { ERROR_MESSAGES } from '@/lib/domain/errorMessages';
import { getErrorCode } from '@/lib/domain/errors';
import { listHiddenAttachments, removeAttachments } from '@/lib/domain/form/attachments';
import { formatCount } from '@/lib/domain/text';
import { showDialog, showNotice } from '@/store/dialogStore';
import type { FormSession } from '@/store/formSession';

/** Explains the limit, and offers to remove the attachments of hidden fields, which count toward it. */
export async function showAttachmentLimit(session: FormSession): Promise<void> {
  const { title, advice } = ERROR_MESSAGES.attachmentLimit;
  const hiddenIds = listHiddenAttachments(session.getForm()).map(({ id }) => id);
  if (hiddenIds.length === 0) {
    await showNotice(title, advice);
    return;
  }
  const hiddenText = formatCount(hiddenIds.length, 'hidden image');
  const isConfirmed = await showDialog({
    title,
    message: 'Images in fields that are now hidden count too. Remove them to make room.',
    choices: [{ label: `Remove ${hiddenText}`, value: true, variant: 'danger' }],
  });
  if (isConfirmed) {
    session.setContentWithUndo(removeAttachments(session.getForm().content, hiddenIds), {
      message: `${hiddenText} removed`,
    });
  }
}

export async function runWithinAttachmentLimit(
  session: FormSession,
  operation: () => unknown
): Promise<void> {
  try {
    await operation();
  } catch (error) {
    if (getErrorCode(error) !== 'attachmentLimit') throw error;
    await showAttachmentLimit(session);
  }
}
