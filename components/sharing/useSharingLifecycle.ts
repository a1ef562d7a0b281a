import { useEffect } from 'react';

import { useForegroundEffect } from '@/components/app/useForegroundEffect';
import type { ServiceContext } from '@/lib/services/context';
import { recordError } from '@/lib/services/diagnostics';
import { refreshEntitlementIfOnline } from '@/lib/services/entitlement';
import { deleteSharedCopies } from '@/lib/services/sharedFiles';

/**
 * Deletes the previous launch's shared copies, and refreshes the entitlement at launch and in each
 * foreground event. No screen waits for either. `context` is null until the services have started.
 */
export function useSharingLifecycle(context: ServiceContext | null): void {
  useEffect(() => {
    if (!context) return;
    void refreshEntitlementIfOnline(context);
    deleteSharedCopies(context).catch((error: unknown) =>
      recordError(context, 'deleteSharedCopies', error)
    );
  }, [context]);

  useForegroundEffect(() => {
    if (context) void refreshEntitlementIfOnline(context);
  });
}
