import { useState } from 'react';

import { showDialog } from '@/store/dialogStore';

export type DiscardGuard = {
  setHasChanges: (hasChanges: boolean) => void;
  requestClose: () => void;
};

/** Asks before a panel with unapplied changes closes. */
export function useDiscardGuard(onClose: () => void): DiscardGuard {
  const [hasChanges, setHasChanges] = useState(false);

  async function closeAfterConfirmation(): Promise<void> {
    const isDiscarded = await showDialog({
      title: 'Discard what you entered?',
      message: "It isn't in the template yet.",
      choices: [{ label: 'Discard', value: true, variant: 'danger' }],
      cancelLabel: 'Keep editing',
    });
    if (isDiscarded) onClose();
  }

  return {
    setHasChanges,
    requestClose: hasChanges ? () => void closeAfterConfirmation() : onClose,
  };
}
