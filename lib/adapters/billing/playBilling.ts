import {
  getBillingPeriod,
  INACTIVE_STATUS,
  parsePeriodDays,
  type SubscriptionStatus,
} from '@/lib/domain/billing/subscription';
import type { FlagStore } from '@/lib/ports/database';
import type { Billing } from '@/lib/ports/sharing';
import type { PlayOffer, PlayStoreModule } from '@/modules/store-billing/types';

import { recordTrialLength, resolveTrialLength } from './playTrialRecord';
import { PRODUCT_ID } from './product';

type MonthlyOffer = { offerToken: string; priceText: string; trialDayCount: number };

type PlayBillingOptions = { flags: FlagStore; applicationId: string; getCurrentTime: () => Date };

/** Returns the monthly offer with the longest free trial. */
function selectOffer(offers: PlayOffer[]): MonthlyOffer {
  const monthlyOffers = offers.flatMap(({ offerToken, pricingPhases }) => {
    const recurringPhase = pricingPhases.at(-1);
    if (recurringPhase?.billingPeriod !== 'P1M') return [];
    const trialPhase = pricingPhases.find((phase) => phase.priceAmountMicros === 0);
    const trialDayCount = trialPhase ? parsePeriodDays(trialPhase.billingPeriod) : 0;
    return [{ offerToken, priceText: recurringPhase.formattedPrice, trialDayCount }];
  });
  const [offer] = monthlyOffers.sort((first, second) => second.trialDayCount - first.trialDayCount);
  if (!offer) throw new Error(`no offer with billingPeriod=P1M for productId=${PRODUCT_ID}`);
  return offer;
}

export function createPlayBilling(
  getModule: () => PlayStoreModule,
  { flags, applicationId, getCurrentTime }: PlayBillingOptions
): Billing {
  const queryOffer = async (): Promise<MonthlyOffer> =>
    selectOffer(await getModule().queryOffers(PRODUCT_ID));

  async function getStatus(): Promise<SubscriptionStatus> {
    const purchase = (await getModule().queryPurchases()).find(
      ({ productIds, isPurchased }) => isPurchased && productIds.includes(PRODUCT_ID)
    );
    if (!purchase) {
      // Play answers from its cache, which lacks a renewal while the store is unreachable. The
      // offer request then rejects, so the cached entitlement keeps its offline grace period.
      await queryOffer();
      return INACTIVE_STATUS;
    }
    // Play refunds a purchase that is not acknowledged within three days.
    if (!purchase.isAcknowledged) await getModule().acknowledgePurchase(purchase.purchaseToken);
    const trialDayCount = await resolveTrialLength(flags, purchase.purchaseToken);
    const period =
      trialDayCount === null
        ? ({ periodType: 'normal', expiresAt: null } as const)
        : getBillingPeriod(purchase.purchaseTimeMs, trialDayCount, getCurrentTime());
    return { active: true, ...period, isExpiryEstimated: true, willRenew: purchase.isAutoRenewing };
  }

  return {
    getStatus,
    restore: getStatus,
    async getOffer() {
      const { priceText, trialDayCount } = await queryOffer();
      return { priceText, trialDayCount: trialDayCount > 0 ? trialDayCount : null };
    },
    async purchase() {
      const { offerToken, trialDayCount } = await queryOffer();
      const revertRecord = await recordTrialLength(flags, trialDayCount);
      try {
        const result = await getModule().launchBillingFlow(PRODUCT_ID, offerToken);
        if (result !== 'completed') await revertRecord();
        return result === 'cancelled' ? 'cancelled' : 'ok';
      } catch (error) {
        await revertRecord();
        throw error;
      }
    },
    manageUrl: () =>
      `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_ID}&package=${applicationId}`,
  };
}
