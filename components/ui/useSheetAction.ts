import { createContext, useEffect, useEffectEvent } from 'react';

import { useRequiredContext } from '@/components/app/contexts';

export type SheetAction = { label: string; onPress: () => void };

export const SetSheetActionContext = createContext<((action: SheetAction | null) => void) | null>(
  null
);

/** Puts the main button of the enclosing Sheet in its heading, which stays above the keyboard. */
export function useSheetAction({ label, onPress }: SheetAction): void {
  const setAction = useRequiredContext(SetSheetActionContext);
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    setAction({ label, onPress: () => handlePress() });
    return () => setAction(null);
  }, [label, setAction]);
}
