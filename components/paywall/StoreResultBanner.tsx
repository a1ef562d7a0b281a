import type { ReactElement } from 'react';

import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { getErrorMessage } from '@/lib/domain/errorMessages';

import type { PaywallActions } from './usePaywallActions';

export const NOTHING_TO_RESTORE = {
  title: 'Nothing to restore',
  message: 'This store account has no active Fieldquill subscription.',
};

export function StoreResultBanner({ state, runOperation }: PaywallActions): ReactElement | null {
  switch (state.status) {
    case 'error': {
      const { title, advice } = getErrorMessage(state.error);
      return (
        <ErrorBanner
          title={title}
          message={advice}
          action={{ label: 'Try again', onPress: () => runOperation(state.operation) }}
        />
      );
    }
    case 'pending':
    case 'stillPending':
      return (
        <Banner
          tone="warning"
          icon="hourglass-outline"
          title={state.status === 'pending' ? 'Awaiting approval' : 'Still awaiting approval'}
          message="You can share once the store confirms your purchase."
          action={{ label: 'Check again', onPress: () => runOperation('checkApproval') }}
        />
      );
    case 'notFound':
      return <Banner tone="accent" icon="information-circle-outline" {...NOTHING_TO_RESTORE} />;
    default:
      return null;
  }
}
