import {
  INACTIVE_STATUS,
  parsePeriodDays,
  type SubscriptionStatus,
} from '@/lib/domain/billing/subscription';
import type { Billing } from '@/lib/ports/sharing';
import type { AppStoreEntitlement, AppStoreModule } from '@/modules/store-billing/types';

import { PRODUCT_ID } from './product';

function deriveStatus({
  isIntroductoryOffer,
  expirationTimeMs = 0,
  gracePeriodExpirationTimeMs = 0,
  willAutoRenew = true,
}: AppStoreEntitlement): SubscriptionStatus {
  // During the billing grace period the transaction's own expiration time is in the past.
  const expiryTimeMs = Math.max(expirationTimeMs, gracePeriodExpirationTimeMs);
  return {
    active: true,
    periodType: isIntroductoryOffer && expiryTimeMs === expirationTimeMs ? 'trial' : 'normal',
    expiresAt: expiryTimeMs > 0 ? new Date(expiryTimeMs).toISOString() : null,
    isExpiryEstimated: false,
    willRenew: willAutoRenew,
  };
}

export function createAppStoreBilling(getModule: () => AppStoreModule): Billing {
  async function getStatus(): Promise<SubscriptionStatus> {
    const entitlement = await getModule().getEntitlement(PRODUCT_ID);
    if (entitlement) return deriveStatus(entitlement);
    // StoreKit answers from local data, which lacks a renewal while the store is unreachable. The
    // product request then rejects, so the cached entitlement keeps its offline grace period.
    await getModule().getProduct(PRODUCT_ID);
    return INACTIVE_STATUS;
  }

  return {
    getStatus,
    async getOffer() {
      const { displayPrice, isEligibleForIntroOffer, freeTrialPeriod } =
        await getModule().getProduct(PRODUCT_ID);
      return {
        priceText: displayPrice,
        trialDayCount:
          isEligibleForIntroOffer && freeTrialPeriod ? parsePeriodDays(freeTrialPeriod) : null,
      };
    },
    purchase: async () =>
      (await getModule().purchaseProduct(PRODUCT_ID)) === 'cancelled' ? 'cancelled' : 'ok',
    async restore() {
      await getModule().syncTransactions();
      return getStatus();
    },
    manageUrl: () => 'https://apps.apple.com/account/subscriptions',
  };
}
