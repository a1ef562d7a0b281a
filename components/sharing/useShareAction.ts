import { useServices } from '@/components/app/contexts';
import { useAction, type Action } from '@/components/app/useAction';
import { openPaywall } from '@/components/paywall/paywallRequest';
import { isSharingAllowed } from '@/lib/services/entitlement';
import { shareFile, type SharedFile } from '@/lib/services/sharedFiles';

import { useTransitionEnd } from './useTransitionEnd';

/**
 * A share action behind the sharing gate. Without an entitlement it opens the Paywall, and resumes
 * if the user subscribes. If `prepareFile` resolves with null, nothing is shared.
 */
export function useShareAction<Parameters extends unknown[]>(
  operation: string,
  prepareFile: (...parameters: Parameters) => Promise<SharedFile | null>
): Action<Parameters> {
  const context = useServices();
  const waitForTransitionEnd = useTransitionEnd();
  return useAction(operation, async (...parameters: Parameters) => {
    if (!(await isSharingAllowed(context))) {
      if (!(await openPaywall())) return;
      // iOS drops a share sheet that is presented during a transition, without an error.
      await waitForTransitionEnd();
    }
    const file = await prepareFile(...parameters);
    if (file) await shareFile(context, file);
  });
}
