import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { getEvaluation } from '@/lib/domain/form/evaluateForm';

import { useFormSelector } from './sessionContext';

/** A section to show, and optionally a field in it to scroll to. */
export type NavigationTarget = {
  sectionIndex: number;
  key?: string;
  rowId?: string | null;
  /** The field to answer next. It takes the focus if it is a text input. */
  focusKey?: string;
};

export type SectionNavigation = {
  target: NavigationTarget;
  /** The template indexes of the sections that no condition hides. */
  visibleIndexes: number[];
  /** The index in `visibleIndexes` of the current section. */
  visibleSectionIndex: number;
  hasPrevious: boolean;
  hasNext: boolean;
  goTo: (target: NavigationTarget) => void;
  moveBy: (offset: number) => void;
};

export function useSectionNavigation(): SectionNavigation {
  const visibleIndexes = useFormSelector((form) =>
    getEvaluation(form).sections.map(({ sectionIndex }) => sectionIndex)
  );
  const [target, setTarget] = useState<NavigationTarget>({ sectionIndex: 0 });
  // If the target section is hidden, the nearest visible section before it is current.
  const visibleSectionIndex = Math.max(
    0,
    visibleIndexes.findLastIndex((index) => index <= target.sectionIndex)
  );

  const goTo = useCallback(({ sectionIndex, key, rowId, focusKey }: NavigationTarget) => {
    // The native pager keeps the focus on a page that was left.
    Keyboard.dismiss();
    setTarget({ sectionIndex, key, rowId, focusKey });
  }, []);

  function moveBy(offset: number): void {
    const sectionIndex = visibleIndexes[visibleSectionIndex + offset];
    if (sectionIndex !== undefined) goTo({ sectionIndex });
  }

  return {
    target,
    visibleIndexes,
    visibleSectionIndex,
    hasPrevious: visibleSectionIndex > 0,
    hasNext: visibleSectionIndex < visibleIndexes.length - 1,
    goTo,
    moveBy,
  };
}
