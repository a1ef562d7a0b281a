import type { ReactElement } from 'react';

import { useDialogStore } from '@/store/dialogStore';

import { Button } from './Button';
import { Dialog } from './Dialog';

/** Renders the dialog that `showDialog` opened. */
export function DialogHost(): ReactElement | null {
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;
  const { title, message, choices, cancelLabel = 'Cancel', close } = dialog;
  return (
    <Dialog title={title} message={message} onClose={() => close(null)}>
      {choices.map(({ label, variant }, index) => (
        <Button key={label} label={label} variant={variant} onPress={() => close(index)} />
      ))}
      <Button label={cancelLabel} variant="neutral" onPress={() => close(null)} />
    </Dialog>
  );
}
