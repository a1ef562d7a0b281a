import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { useServices } from '@/components/app/contexts';
import { goBack } from '@/components/app/navigation';
import { useAction } from '@/components/app/useAction';
import { useForegroundEffect } from '@/components/app/useForegroundEffect';
import { playHaptic } from '@/components/ui/haptics';
import type { ServiceContext } from '@/lib/services/context';
import { recordError } from '@/lib/services/diagnostics';
import {
  purchaseSubscription,
  refreshEntitlement,
  restorePurchases,
} from '@/lib/services/entitlement';

import { settlePaywallRequest } from './paywallRequest';

type StoreResult = 'active' | 'cancelled' | 'pending' | 'stillPending' | 'notFound';

const STORE_OPERATIONS = {
  purchaseSubscription,
  restorePurchases: async (context) =>
    (await restorePurchases(context)).active ? 'active' : 'notFound',
  checkApproval: async (context) =>
    (await refreshEntitlement(context)).active ? 'active' : 'stillPending',
} satisfies Record<string, (context: ServiceContext) => Promise<StoreResult>>;

type StoreOperation = keyof typeof STORE_OPERATIONS;

type PaywallState =
  | { status: 'idle' | StoreResult }
  | { status: 'running'; operation: StoreOperation }
  | { status: 'error'; operation: StoreOperation; error: unknown };

export type PaywallActions = {
  state: PaywallState;
  /** Ignored while an operation is running. */
  runOperation: (operation: StoreOperation) => void;
};

/** Runs the Paywall's store operations, and closes it once the subscription is active. */
export function usePaywallActions(): PaywallActions {
  const context = useServices();
  const navigation = useNavigation();
  const [state, setState] = useState<PaywallState>({ status: 'idle' });

  // Covers the Close button, Android's back button and the back swipe.
  useEffect(() => () => settlePaywallRequest(false), []);

  const action = useAction('runStoreOperation', async (operation: StoreOperation) => {
    setState({ status: 'running', operation });
    try {
      const status = await STORE_OPERATIONS[operation](context);
      setState({ status });
      // The user may have closed the Paywall before the store answered.
      if (status === 'active' && navigation.isFocused()) {
        playHaptic('success');
        settlePaywallRequest(true);
        goBack();
      }
    } catch (error) {
      setState({ status: 'error', operation, error });
      void recordError(context, operation, error);
    }
  });

  // A pending payment is often completed in another app.
  useForegroundEffect(() => {
    if (state.status === 'pending' || state.status === 'stillPending') action.run('checkApproval');
  });

  return { state, runOperation: action.run };
}
