import { addAttachment, countFreeAttachments } from '@/lib/domain/form/attachments';
import type { FieldAddress, Form, FormContent } from '@/lib/domain/form/form';
import { replaceContent } from '@/lib/domain/form/formLifecycle';

import type { ServiceContext } from './context';
import { recordError } from './diagnostics';
import { loadForm, updateStoredForm } from './forms';
import { storeImage } from './images';
import { deleteUnreferencedFiles } from './storedFiles';

export type ImageTarget = FieldAddress & { kind: 'photo' | 'scan' };

/** The form that receives images. It can change between two of them. */
type FormAccess = { getForm(): Form; setContent(content: FormContent): Promise<unknown> };

const PENDING_TARGET_FLAG = 'pendingImageTarget';

/** Stores the images that fit, in order, and deletes all of `sourceUris`. Returns how many did not fit. */
export async function attachImages(
  context: ServiceContext,
  formAccess: FormAccess,
  target: ImageTarget,
  sourceUris: string[]
): Promise<number> {
  try {
    for (const [index, sourceUri] of sourceUris.entries()) {
      const image = await storeImage(context, sourceUri, target.kind);
      const form = formAccess.getForm();
      if (countFreeAttachments(form, target) <= 0) {
        await deleteUnreferencedFiles(context, [image.filePath]);
        return sourceUris.length - index;
      }
      await formAccess.setContent(addAttachment(context, form, { ...target, ...image }));
    }
    return 0;
  } finally {
    for (const sourceUri of sourceUris) {
      await context.imageSources
        .deleteTemporaryImage(sourceUri)
        .catch((error: unknown) => recordError(context, 'deleteTemporaryImage', error));
    }
  }
}

/** Records `target` while a system picker is open, because Android can end the app meanwhile. */
export async function runSystemPicker(
  context: ServiceContext,
  formId: string,
  target: ImageTarget,
  pickImages: () => Promise<string[]>
): Promise<string[]> {
  await context.flags.setItem(PENDING_TARGET_FLAG, JSON.stringify({ formId, target }));
  try {
    return await pickImages();
  } finally {
    await context.flags.removeItem(PENDING_TARGET_FLAG);
  }
}

/** Attaches the result of a picker that outlived the previous launch. Never rejects. */
export async function recoverPendingImages(context: ServiceContext): Promise<void> {
  try {
    const pendingJson = await context.flags.getItem(PENDING_TARGET_FLAG);
    if (pendingJson === null) return;
    await context.flags.removeItem(PENDING_TARGET_FLAG);
    const { formId, target }: { formId: string; target: ImageTarget } = JSON.parse(pendingJson);
    let form = await loadForm(context, formId);
    const formAccess: FormAccess = {
      getForm: () => form,
      async setContent(content) {
        form = await updateStoredForm(context, formId, () =>
          replaceContent(context, form, content)
        );
      },
    };
    await attachImages(context, formAccess, target, await context.imageSources.takePendingImages());
  } catch (error) {
    await recordError(context, 'recoverPendingImages', error);
  }
}
