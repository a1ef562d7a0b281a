import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useStore } from 'zustand';

import { useAction } from '@/components/app/useAction';
import { useForegroundEffect } from '@/components/app/useForegroundEffect';
import { confirmDeletion } from '@/components/ui/confirmDeletion';
import type { FormSession } from '@/store/formSession';

/**
 * Delays leaving the screen until pending photos are stored. After a failed save, it retries when
 * the user returns to the app, and asks before leaving.
 */
export function useUnsavedAnswersGuard(session: FormSession): void {
  const navigation = useNavigation();
  const hasUnsavedChanges = useStore(
    session.status,
    ({ failure }) => failure?.hasUnsavedChanges ?? false
  );

  const hasPendingTasks = useStore(session.status, ({ pendingTaskCount }) => pendingTaskCount > 0);

  useForegroundEffect(() => {
    if (hasUnsavedChanges) void session.save();
  });

  const leave = useAction('leaveForm', async (action: NavigationAction) => {
    const canLeave =
      (await session.saveAfterTasks()) ||
      (await confirmDeletion(
        "Your latest changes aren't saved",
        'If you leave now, the form goes back to how it was last saved.',
        'Leave anyway'
      ));
    if (canLeave) navigation.dispatch(action);
  });
  usePreventRemove(hasUnsavedChanges || hasPendingTasks, ({ data }) => leave.run(data.action));
}
