import { useSelector } from '@tanstack/react-form';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { useServices } from '@/components/app/contexts';
import { describeFieldError } from '@/lib/domain/form/describeEvaluation';
import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import type { EvaluatedField } from '@/lib/domain/form/evaluation';

import { useFormSelector, useSession } from '../sessionContext';

function isSameState(
  first: EvaluatedField | undefined,
  second: EvaluatedField | undefined
): boolean {
  if (!first || !second) return first === second;
  return (
    first.answer === second.answer &&
    first.value === second.value &&
    first.flag === second.flag &&
    shallow(first.attachments, second.attachments)
  );
}

/** The field with `key`, or undefined while it is hidden. Another field's change causes no render. */
export function useEvaluatedField(key: string): EvaluatedField | undefined {
  return useFormSelector((form) => getEvaluation(form).fieldsByKey.get(key), isSameState);
}

const NUMBER_PREFIX_PATTERN = /^-?[.,]?$/;

/** An invalid number shows its error at once. An empty field shows it once it is left, or after Finish. */
export function useFieldError(item: EvaluatedField): string | undefined {
  const { locale } = useServices();
  const session = useSession();
  const isVisited = useStore(session.status, ({ visitedKeys }) => visitedKeys.has(item.key));
  const isFinishAttempted = useSelector(
    session.formApi.store,
    (state) => state.submissionAttempts > 0
  );
  const isTypedInvalid =
    item.isInvalid && !NUMBER_PREFIX_PATTERN.test(item.answer?.inputText ?? '');
  return isVisited || isFinishAttempted || isTypedInvalid
    ? describeFieldError(item, locale)
    : undefined;
}
