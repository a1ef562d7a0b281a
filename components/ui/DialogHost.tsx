import type { ReactElement } from 'react';

import { useDialogStore } from '@/store/dialogStore';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { ProgressDialog } from './ProgressDialog';

/** Renders the dialog that `showDialog` or `runWithProgress` opened. */
export function DialogHost(): ReactElement {
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return <ProgressDialog />;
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
