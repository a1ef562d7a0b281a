import { getErrorCode } from '@/lib/domain/errors';
import { addAttachment, countFreeAttachments } from '@/lib/domain/form/attachments';
import type { FieldAddress, Form, FormContent } from '@/lib/domain/form/form';

import type { ServiceContext } from './context';
import { deleteSourceImage, storeImage } from './images';
import { deleteUnreferencedFiles } from './storedFiles';

export type ImageTarget = FieldAddress & { kind: 'photo' | 'scan' };

/** The form that receives images. It can change while one is being converted. */
export type FormAccess = { getForm(): Form; setContent(content: FormContent): Promise<unknown> };

async function attachImage(
  context: ServiceContext,
  formAccess: FormAccess,
  target: ImageTarget,
  sourceUri: string
): Promise<'attached' | 'overLimit' | 'rowRemoved'> {
  const image = await storeImage(context, sourceUri, target.kind);
  const form = formAccess.getForm();
  const isRowRemoved =
    target.rowId !== null && !form.content.rows.some(({ id }) => id === target.rowId);
  if (isRowRemoved || countFreeAttachments(form, target) <= 0) {
    await deleteUnreferencedFiles(context, [image.filePath]);
    return isRowRemoved ? 'rowRemoved' : 'overLimit';
  }
  await formAccess.setContent(addAttachment(context, form, { ...target, ...image }));
  return 'attached';
}

/**
 * Stores the images in order, deletes all of `sourceUris`, and returns how many did not fit. If one
 * is unreadable, it stores the others before it rejects.
 */
export async function attachImages(
  context: ServiceContext,
  formAccess: FormAccess,
  target: ImageTarget,
  sourceUris: string[]
): Promise<number> {
  let skippedCount = 0;
  let unreadableError: unknown;
  try {
    for (const sourceUri of sourceUris) {
      const outcome = await attachImage(context, formAccess, target, sourceUri).catch(
        (error: unknown) => {
          if (getErrorCode(error) !== 'imageUnreadable') throw error;
          unreadableError = error;
        }
      );
      if (outcome === 'overLimit') skippedCount += 1;
    }
  } finally {
    for (const sourceUri of sourceUris) await deleteSourceImage(context, sourceUri);
  }
  if (unreadableError) throw unreadableError;
  return skippedCount;
}
