import { create } from 'zustand';

import type { ProgressOptions } from '@/lib/domain/concurrency';

type Progress = { title: string; doneCount: number; totalCount: number; cancel: () => void };

export const useProgressStore = create<{ progress: Progress | null }>(() => ({ progress: null }));

/** Shows a dialog with a progress bar and Cancel while `operation` runs. */
export async function runWithProgress<Result>(
  title: string,
  totalCount: number,
  operation: (options: Required<ProgressOptions>) => Promise<Result>
): Promise<Result> {
  const controller = new AbortController();
  const { signal } = controller;

  function cancel(): void {
    if (!signal.aborted) useProgressStore.setState({ progress: null });
    controller.abort();
  }

  function onProgress(doneCount: number): void {
    if (!signal.aborted) {
      useProgressStore.setState({ progress: { title, doneCount, totalCount, cancel } });
    }
  }

  onProgress(0);
  try {
    return await operation({ onProgress, signal });
  } finally {
    cancel();
  }
}
