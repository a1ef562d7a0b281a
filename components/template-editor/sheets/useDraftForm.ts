import { FormApi, useSelector, type AnyFormApi } from '@tanstack/react-form';
import { useEffect, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useRequiredContext } from '@/components/app/contexts';
import { playHaptic } from '@/components/ui/haptics';
import { omitErrors, type DraftErrors } from '@/lib/domain/editor/draftErrors';
import { dismissToast, showToast, type Toast } from '@/store/toastStore';

import { SetHasChangesContext } from './DraftSheet';

type DraftFormOptions<Draft> = {
  initialDraft: Draft;
  /** A new draft starts incomplete, so the errors that it starts with wait for `validate`. */
  isNew: boolean;
  findErrors: (draft: Draft) => DraftErrors<Draft>;
};

export type DraftForm<Draft> = {
  draft: Draft;
  errors: DraftErrors<Draft>;
  update: (changes: Partial<Draft>) => void;
  /** Shows every error, and resolves with whether there is none. */
  validate: () => Promise<boolean>;
};

/** The state of the form in a DraftSheet. Typing in it does not touch the template. */
export function useDraftForm<Draft>({
  initialDraft,
  isNew,
  findErrors,
}: DraftFormOptions<Draft>): DraftForm<Draft> {
  const [formApi] = useState<AnyFormApi>(
    () =>
      new FormApi({
        defaultValues: { draft: initialDraft },
        canSubmitWhenInvalid: true,
        validators: {
          onSubmit: ({ value }: { value: { draft: Draft } }) =>
            Object.values(findErrors(value.draft))[0],
        },
      })
  );
  const [deferredErrors] = useState<DraftErrors<Draft>>(() =>
    isNew ? findErrors(initialDraft) : {}
  );
  const draft: Draft = useSelector(formApi.store, (state) => state.values.draft);
  const wasSubmitted = useSelector(formApi.store, (state) => state.submissionAttempts > 0);

  const setHasChanges = useRequiredContext(SetHasChangesContext);
  const hasChanges = !shallow(draft, initialDraft);
  useEffect(() => {
    setHasChanges(hasChanges);
    return () => setHasChanges(false);
  }, [hasChanges, setHasChanges]);

  // The toast of a failed validation ends with the next change, or with the form.
  const errorToastRef = useRef<Toast>(null);
  useEffect(
    () => () => {
      if (errorToastRef.current) dismissToast(errorToastRef.current);
    },
    [draft]
  );

  const errors = findErrors(draft);
  return {
    draft,
    errors: wasSubmitted ? errors : omitErrors(errors, deferredErrors),
    update: (changes) =>
      formApi.setFieldValue('draft', (current: Draft) => ({ ...current, ...changes }), {
        dontUpdateMeta: true,
        dontValidate: true,
      }),
    validate: async () => {
      await formApi.handleSubmit();
      if (formApi.state.isValid) return true;
      // The invalid setting can be scrolled out of view.
      const toast = {
        message: 'Fix the marked item first',
        detail: `${formApi.state.errorMap.onSubmit}.`,
        isError: true,
      };
      errorToastRef.current = toast;
      showToast(toast);
      playHaptic('error');
      return false;
    },
  };
}
