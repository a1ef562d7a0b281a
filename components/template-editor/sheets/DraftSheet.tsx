import { createContext, type ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';

import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';

/** How the form inside a DraftSheet reports that it has changes. */
export const SetHasChangesContext = createContext<DiscardGuard['setHasChanges'] | null>(null);

type DraftSheetProps = { title: string; onClose: () => void; children: ReactElement | null };

/** A sheet that is open while it has content, and asks before it discards that content's changes. */
export function DraftSheet({ title, onClose, children }: DraftSheetProps): ReactElement {
  const { setHasChanges, requestClose } = useDiscardGuard(onClose);
  return (
    <Sheet isSwipeDisabled isVisible={children !== null} title={title} onClose={requestClose}>
      <SetHasChangesContext value={setHasChanges}>{children}</SetHasChangesContext>
    </Sheet>
  );
}
