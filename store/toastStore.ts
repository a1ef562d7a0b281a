import { create } from 'zustand';

export type Toast = {
  message: string;
  detail?: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

export const useToastStore = create<{ toast: Toast | null; shownCount: number }>(() => ({
  toast: null,
  shownCount: 0,
}));

/** Replaces the current toast. */
export function showToast(toast: Toast): void {
  useToastStore.setState(({ shownCount }) => ({ toast, shownCount: shownCount + 1 }));
}

/** Does nothing if another toast has replaced `toast`. */
export function dismissToast(toast: Toast): void {
  if (useToastStore.getState().toast === toast) useToastStore.setState({ toast: null });
}
