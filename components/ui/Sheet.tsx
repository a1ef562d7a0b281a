import { useEffect, useState, type ReactElement } from 'react';

import { DURATION_MS } from '@/constants/layout';

import { Overlay } from './Overlay';
import { SheetPanel, type SheetProps } from './SheetPanel';

/** A bottom sheet that fits and scrolls its content. `children` mount anew each time it opens. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isVisible, title, onClose } = props;
  const [phase, setPhase] = useState<'closed' | 'open' | 'closing'>('closed');
  const [openCount, setOpenCount] = useState(0);
  if (isVisible && phase !== 'open') {
    setPhase('open');
    setOpenCount(openCount + 1);
  }
  if (!isVisible && phase === 'open') setPhase('closing');

  useEffect(() => {
    if (phase !== 'closing') return undefined;
    const timer = setTimeout(() => setPhase('closed'), DURATION_MS.sheetExit);
    return () => clearTimeout(timer);
  }, [phase]);

  if (phase === 'closed') return null;
  return (
    <Overlay key={openCount} label={title} isActive={isVisible} onClose={onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}
