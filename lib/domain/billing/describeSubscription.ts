import { millisecondsInDay } from 'date-fns/constants';

import { formatInstant } from '../dates';
import type { Locale } from '../locale';
import { formatCount, joinParts } from '../text';
import { isEntitlementExpired } from './sharingGate';
import type { Entitlement } from './subscription';

type SubscriptionSummary = {
  state: 'inactive' | 'trial' | 'subscribed' | 'unconfirmed';
  title: string;
  detail: string;
};

export function describeSubscription(
  entitlement: Entitlement | null,
  now: Date,
  locale: Locale
): SubscriptionSummary {
  if (!entitlement?.active) {
    return { state: 'inactive', title: 'Free plan', detail: 'Subscribe to share your work' };
  }
  if (isEntitlementExpired(entitlement, now)) {
    return {
      state: 'unconfirmed',
      title: 'Renewal not confirmed',
      detail: 'Go online so Fieldquill can check with the store',
    };
  }
  const { periodType, expiresAt, isExpiryEstimated, willRenew } = entitlement;
  if (expiresAt === null) {
    const detail = willRenew ? 'Renews monthly' : 'Ends after the current period';
    return { state: 'subscribed', title: 'Monthly plan', detail };
  }
  const dateText = `${isExpiryEstimated ? 'around ' : ''}${formatInstant(expiresAt, 'date', locale)}`;
  if (periodType !== 'trial') {
    const detail = `${willRenew ? 'Renews' : 'Ends'} ${dateText}`;
    return { state: 'subscribed', title: 'Monthly plan', detail };
  }
  const dayCount = Math.ceil((Date.parse(expiresAt) - now.getTime()) / millisecondsInDay);
  return {
    state: 'trial',
    title: 'Free trial',
    detail: joinParts([
      `${formatCount(dayCount, 'day')} left`,
      `${willRenew ? 'renews' : 'ends'} ${dateText}`,
    ]),
  };
}
