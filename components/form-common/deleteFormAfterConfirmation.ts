import { confirmDeletion } from '@/components/ui/confirmDeletion';
import type { Form } from '@/lib/domain/form/form';
import type { ServiceContext } from '@/lib/services/context';
import { deleteForms } from '@/lib/services/forms';
import { showToast } from '@/store/toastStore';

/** Resolves with whether the user confirmed and the form was deleted. */
export async function deleteFormAfterConfirmation(
  context: ServiceContext,
  { id, title }: Pick<Form, 'id' | 'title'>
): Promise<boolean> {
  const isConfirmed = await confirmDeletion(
    `Delete “${title}”?`,
    "Its photos, signatures and PDF are deleted too. This can't be undone."
  );
  if (!isConfirmed) return false;
  await deleteForms(context, [id]);
  showToast({ message: 'Form deleted' });
  return true;
}
