import { useSelector } from '@tanstack/react-form';
import { createContext } from 'react';
import { shallow } from 'zustand/shallow';

import { useRequiredContext } from '@/components/app/contexts';
import type { Form } from '@/lib/domain/form/form';
import type { FormSession } from '@/store/formSession';

export const SessionContext = createContext<FormSession | null>(null);

export function useSession(): FormSession {
  return useRequiredContext(SessionContext);
}

/** Re-renders only when the selected part of the open form changes, by `isEqual`. */
export function useFormSelector<Selected>(
  select: (form: Form) => Selected,
  isEqual: (first: Selected, second: Selected) => boolean = shallow
): Selected {
  return useSelector(useSession().formApi.store, (state) => select(state.values.form), {
    compare: isEqual,
  });
}

/** The inputs of a Complete form are locked. */
export function useIsLocked(): boolean {
  return useFormSelector((form) => form.status === 'complete');
}
