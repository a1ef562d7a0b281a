import { replaceContent } from '@/lib/domain/form/formLifecycle';

import type { ServiceContext } from './context';
import { recordError } from './diagnostics';
import { loadForm, updateStoredForm } from './forms';
import { attachImages, type FormAccess, type ImageTarget } from './imageCapture';

const PENDING_TARGET_FLAG = 'pendingImageTarget';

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
