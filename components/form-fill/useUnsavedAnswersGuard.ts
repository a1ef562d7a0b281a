import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useStore } from 'zustand';

import { useForegroundEffect } from '@/components/app/useForegroundEffect';
import { confirmDeletion } from '@/components/ui/confirmDeletion';
import type { FormSession } from '@/store/formSession';

/** After a failed save: retries when the user returns to the app, and asks before leaving the screen. */
export function useUnsavedAnswersGuard(session: FormSession): void {
  const navigation = useNavigation();
  const hasUnsavedChanges = useStore(
    session.status,
    ({ failure }) => failure?.hasUnsavedChanges ?? false
  );

  useForegroundEffect(() => {
    if (hasUnsavedChanges) void session.save();
  });

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      (await session.save()) ||
      (await confirmDeletion(
        "Your latest changes aren't saved",
        'If you leave now, the form goes back to how it was last saved.',
        'Leave anyway'
      ));
    if (canLeave) navigation.dispatch(data.action);
  });
}
