import { useSelector } from '@tanstack/react-form';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useAction } from '@/components/app/useAction';
import { showDialog } from '@/store/dialogStore';
import type { EditorSession } from '@/store/editorSession';

/** Asks Save or Discard before the screen is left. `save` resolves with whether it succeeded. */
export function useUnsavedTemplateGuard(
  session: EditorSession,
  save: () => Promise<boolean>
): void {
  const navigation = useNavigation();
  const hasUnsavedChanges = useSelector(session.formApi.store, () => session.hasUnsavedChanges());

  async function confirmLeaving(): Promise<boolean> {
    // The Save button navigates before the render that lifts the guard.
    if (!session.hasUnsavedChanges()) return true;
    const choice = await showDialog({
      title: 'Save your changes?',
      message: "Forms you've already started stay as they are.",
      choices: [
        { label: 'Save', value: 'save', variant: 'primary' },
        { label: 'Discard', value: 'discard', variant: 'danger' },
      ],
      cancelLabel: 'Keep editing',
    });
    return choice === 'save' ? save() : choice === 'discard';
  }

  const leave = useAction('saveTemplate', async (navigate: () => void) => {
    if (await confirmLeaving()) navigate();
  });
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    leave.run(() => navigation.dispatch(data.action))
  );
}
