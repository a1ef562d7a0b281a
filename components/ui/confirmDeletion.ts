import { showDialog } from '@/store/dialogStore';

import { playHaptic } from './haptics';

/** Asks before an action that cannot be undone. */
export async function confirmDeletion(
  title: string,
  message: string,
  confirmLabel = 'Delete'
): Promise<boolean> {
  playHaptic('warning');
  const choice = await showDialog({
    title,
    message,
    choices: [{ label: confirmLabel, value: true, variant: 'danger' }],
  });
  return choice === true;
}
