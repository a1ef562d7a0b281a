import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useViews } from '@/components/app/contexts';
import { playHaptic } from '@/components/ui/haptics';

export type FormSelection = {
  /** Null outside selection mode. */
  ids: ReadonlySet<string> | null;
  /** Enters selection mode if it is off. */
  select: (ids: string[]) => void;
  toggle: (id: string) => void;
  exit: () => void;
};

export function useFormSelection(): FormSelection {
  const { interceptBackPress } = useViews();
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = ids !== null;

  useFocusEffect(
    useCallback(
      () => (isSelecting ? interceptBackPress(() => setIds(null)) : undefined),
      [isSelecting, interceptBackPress]
    )
  );

  function toggle(id: string): void {
    playHaptic('selection');
    const nextIds = new Set(ids);
    if (nextIds.has(id)) nextIds.delete(id);
    else nextIds.add(id);
    setIds(nextIds);
  }

  return { ids, select: (nextIds) => setIds(new Set(nextIds)), toggle, exit: () => setIds(null) };
}
