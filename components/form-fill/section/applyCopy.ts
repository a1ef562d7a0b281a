import { describeSkippedItems } from '@/components/form-common/describeSkippedItems';
import type { CopyResult } from '@/lib/domain/form/copyContent';
import { listAttachmentPaths, type Form } from '@/lib/domain/form/form';
import type { ServiceContext } from '@/lib/services/context';
import { copyAttachmentFiles } from '@/lib/services/images';
import { deleteUnreferencedFiles, runWithFileRollback } from '@/lib/services/storedFiles';
import type { FormSession } from '@/store/formSession';

/** Applies `buildCopy` to the open form, with new files for its photos, and offers Undo. */
export async function applyCopy(
  context: ServiceContext,
  session: FormSession,
  message: string,
  buildCopy: (form: Form) => CopyResult
): Promise<void> {
  const form = session.getForm();
  const copy = buildCopy(form);
  const content = await runWithFileRollback(context, (writeFile) =>
    copyAttachmentFiles(context, copy, writeFile)
  );
  if (session.getForm() === form) {
    session.setContentWithUndo(content, {
      message,
      detail: describeSkippedItems(copy.skippedCount),
    });
    return;
  }
  // `content` lacks a change that the user made while the files were copied, so the copy restarts.
  const existingPaths = listAttachmentPaths(copy.content);
  await deleteUnreferencedFiles(
    context,
    listAttachmentPaths(content).filter((path) => !existingPaths.includes(path))
  );
  await applyCopy(context, session, message, buildCopy);
}
