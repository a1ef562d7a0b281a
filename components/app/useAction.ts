import { useRef, useState } from 'react';

import { getErrorMessage } from '@/lib/domain/errorMessages';
import type { ServiceContext } from '@/lib/services/context';
import { recordError } from '@/lib/services/diagnostics';
import { showToast } from '@/store/toastStore';

import { useServices } from './contexts';

export type Action<Parameters extends unknown[] = []> = {
  run: (...parameters: Parameters) => void;
  isRunning: boolean;
};

/** Shows `error` in a toast and records it under the name `operation`. */
export function reportError(context: ServiceContext, operation: string, error: unknown): void {
  const { title, advice } = getErrorMessage(error);
  showToast({ message: title, detail: advice, isError: true });
  void recordError(context, operation, error);
}

/** Wraps a user action: a call is ignored while one is running, and a failure is reported. */
export function useAction<Parameters extends unknown[]>(
  operation: string,
  perform: (...parameters: Parameters) => unknown
): Action<Parameters> {
  const context = useServices();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would admit a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function runExclusively(parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await perform(...parameters);
    } catch (error) {
      reportError(context, operation, error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: (...parameters) => void runExclusively(parameters), isRunning };
}
