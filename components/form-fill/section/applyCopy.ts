import { describeSkippedItems } from '@/components/form-common/describeSkippedItems';
import type { CopyResult } from '@/lib/domain/form/copyContent';
import { listAttachmentPaths, type Form } from '@/lib/domain/form/form';
import type { ServiceContext } from '@/lib/services/context';
import { copyAttachmentFiles } from '@/lib/services/images';
import { deleteUnreferencedFiles, runWithFileRollback } from '@/lib/services/storedFiles';
import type { FormSession } from '@/store/formSession';

/** Applies `buildCopy` to the open form, with new files for its photos, and offers Undo. */
export function applyCopy(
  context: ServiceContext,
  session: FormSession,
  message: string,
  buildCopy: (form: Form) => CopyResult
): Promise<void> {
  /** Returns false, and discards the copy, if the user changed the form while files were copied. */
  async function tryApplyCopy(): Promise<boolean> {
    const form = session.getForm();
    const copy = buildCopy(form);
    const content = await runWithFileRollback(context, (writeFile) =>
      copyAttachmentFiles(context, copy, writeFile)
    );
    if (session.getForm() !== form) {
      const existingPaths = listAttachmentPaths(copy.content);
      await deleteUnreferencedFiles(
        context,
        listAttachmentPaths(content).filter((path) => !existingPaths.includes(path))
      );
      return false;
    }
    session.setContentWithUndo(content, {
      message,
      detail: describeSkippedItems(copy.skippedCount),
    });
    return true;
  }

  return session.runTask(async () => {
    let isApplied = false;
    while (!isApplied) isApplied = await tryApplyCopy();
  });
}
