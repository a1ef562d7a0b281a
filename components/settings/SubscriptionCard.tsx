import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { useServices } from '@/components/app/contexts';
import { useAction } from '@/components/app/useAction';
import { useLiveQuery } from '@/components/app/useQuery';
import { openPaywall } from '@/components/paywall/paywallRequest';
import { NOTHING_TO_RESTORE } from '@/components/paywall/StoreResultBanner';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { describeSubscription } from '@/lib/domain/billing/describeSubscription';
import { wrapError } from '@/lib/domain/errors';
import { loadEntitlement, restorePurchases } from '@/lib/services/entitlement';
import { showToast } from '@/store/toastStore';

const BADGES = {
  inactive: { icon: 'share-outline', tone: 'accent' },
  trial: { icon: 'sparkles-outline', tone: 'success' },
  subscribed: { icon: 'checkmark-circle-outline', tone: 'success' },
  unconfirmed: { icon: 'cloud-offline-outline', tone: 'warning' },
} as const;

function StatusRow(): ReactElement {
  const { getCurrentTime, locale } = useServices();
  const query = useLiveQuery(loadEntitlement);
  if (query.status === 'loading') {
    return <ListRow icon="time-outline" tone="neutral" title="Subscription" subtitle="Checking…" />;
  }
  if (query.status === 'error') {
    return (
      <ListRow
        icon="alert-circle-outline"
        tone="error"
        title="Status unavailable"
        subtitle="Tap to try again"
        onPress={query.reload}
      />
    );
  }
  const { state, title, detail } = describeSubscription(query.data, getCurrentTime(), locale);
  const isInactive = state === 'inactive';
  return (
    <ListRow
      {...BADGES[state]}
      title={title}
      subtitle={detail}
      trailingIcon={isInactive ? 'chevron-forward' : undefined}
      onPress={isInactive ? () => void openPaywall() : undefined}
    />
  );
}

export function SubscriptionCard(): ReactElement {
  const context = useServices();
  const manage = useAction('manageSubscription', () =>
    context.openUrl(context.billing.manageUrl()).catch((error: unknown) => {
      throw wrapError(error, 'linkFailed');
    })
  );
  const restore = useAction('restorePurchases', async () => {
    const { active } = await restorePurchases(context);
    showToast(
      active
        ? { message: 'Subscription restored' }
        : { message: NOTHING_TO_RESTORE.title, detail: NOTHING_TO_RESTORE.message }
    );
  });

  return (
    <RowCard>
      <StatusRow />
      <ListRow title="Manage subscription" trailingIcon="open-outline" onPress={manage.run} />
      <ListRow
        title="Restore purchases"
        trailing={restore.isRunning && <ActivityIndicator aria-label="Restoring" size={20} />}
        trailingIcon={restore.isRunning ? undefined : 'refresh-outline'}
        onPress={restore.run}
      />
    </RowCard>
  );
}
