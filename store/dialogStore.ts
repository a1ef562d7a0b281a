import { create } from 'zustand';

type DialogChoice<Value> = { label: string; value: Value; variant: 'primary' | 'tonal' | 'danger' };

type DialogContent<Value> = {
  title: string;
  message?: string;
  choices: DialogChoice<Value>[];
  cancelLabel?: string;
};

type OpenDialog = DialogContent<unknown> & { close: (choiceIndex: number | null) => void };

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Resolves with the chosen value, or with null if the user cancels. */
export function showDialog<const Value>(content: DialogContent<Value>): Promise<Value | null> {
  useDialogStore.getState().dialog?.close(null);
  return new Promise((resolve) => {
    function close(choiceIndex: number | null): void {
      useDialogStore.setState({ dialog: null });
      resolve(choiceIndex === null ? null : (content.choices[choiceIndex]?.value ?? null));
    }
    useDialogStore.setState({ dialog: { ...content, close } });
  });
}

/** Resolves when the user has dismissed the notice. */
export async function showNotice(title: string, message: string): Promise<void> {
  await showDialog({ title, message, choices: [], cancelLabel: 'OK' });
}
