import { useEffect, useState } from 'react';

import { useServices } from '@/components/app/contexts';
import { useForegroundEffect } from '@/components/app/useForegroundEffect';
import type { SubscriptionOffer } from '@/lib/domain/billing/subscription';
import { recordError } from '@/lib/services/diagnostics';
import { loadOffer } from '@/lib/services/entitlement';

type OfferState =
  { status: 'loading' | 'offline' | 'error' } | { status: 'ready'; offer: SubscriptionOffer };

export type OfferQuery = OfferState & { reload: () => void };

/** Unlike a database query, it returns to `loading` on a reload, since the store can take seconds. */
export function useOffer(): OfferQuery {
  const context = useServices();
  const [state, setState] = useState<OfferState>({ status: 'loading' });
  const reload = (): void => setState({ status: 'loading' });

  useEffect(() => {
    if (state.status !== 'loading') return;
    loadOffer(context).then(
      (offer) => setState(offer ? { status: 'ready', offer } : { status: 'offline' }),
      (error: unknown) => {
        setState({ status: 'error' });
        void recordError(context, 'loadOffer', error);
      }
    );
  }, [context, state.status]);

  // The user may have left the app to switch on a connection.
  useForegroundEffect(() => {
    if (state.status !== 'ready') reload();
  });

  return { ...state, reload };
}
