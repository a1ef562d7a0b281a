import { useMemo } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import { isInputField } from '@/lib/domain/template/field';

import { useSession } from '../sessionContext';
import type { NavigationTarget } from '../useSectionNavigation';

export type FocusChain = {
  registerInput: (key: string, input: TextInput | null) => void;
  /** Does nothing if the field has no text input, or the user has already focused one. */
  focusField: (key: string) => void;
  /** Focuses the field after `key` if it is a text input on this page, and otherwise scrolls to it. */
  moveToNextField: (key: string) => void;
};

export function useFocusChain(goTo: (target: NavigationTarget) => void): FocusChain {
  const session = useSession();
  return useMemo(() => {
    const inputs = new Map<string, TextInput | null>();
    return {
      registerInput: (key, input) => void inputs.set(key, input),
      focusField(key) {
        const hasFocus = Array.from(inputs.values()).some((input) => input?.isFocused());
        if (!hasFocus) inputs.get(key)?.focus();
      },
      moveToNextField(key) {
        const fields = getEvaluation(session.getForm()).fields.filter(({ field }) =>
          isInputField(field)
        );
        const nextField = fields[fields.findIndex((item) => item.key === key) + 1];
        const nextInput = nextField && inputs.get(nextField.key);
        if (nextInput) nextInput.focus();
        else if (nextField) goTo(nextField);
        else Keyboard.dismiss();
      },
    };
  }, [session, goTo]);
}
