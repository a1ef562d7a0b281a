import { addMonths, differenceInCalendarMonths } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

export type SubscriptionStatus = {
  active: boolean;
  periodType: 'trial' | 'normal' | null;
  /** An ISO instant. Null if the subscription is inactive or the store gives no date. */
  expiresAt: string | null;
  /** True if `expiresAt` is derived on the device and not reported by the store. */
  isExpiryEstimated: boolean;
  willRenew: boolean;
};

/** The store's most recent answer, as cached on the device. */
export type Entitlement = SubscriptionStatus & { lastCheckedAt: string };

export type SubscriptionOffer = {
  /** The monthly price, formatted by the store in the account's currency. */
  priceText: string;
  /** Null if the account is not eligible for a free trial. */
  trialDayCount: number | null;
};

export const INACTIVE_STATUS: SubscriptionStatus = {
  active: false,
  periodType: null,
  expiresAt: null,
  isExpiryEstimated: false,
  willRenew: false,
};

type BillingPeriod = { periodType: 'trial' | 'normal'; expiresAt: string };

/** Returns the period that contains `now`, for a trial from `startTimeMs` and monthly renewals after it. */
export function getBillingPeriod(
  startTimeMs: number,
  trialDayCount: number,
  now: Date
): BillingPeriod {
  const trialEnd = new Date(startTimeMs + trialDayCount * millisecondsInDay);
  if (trialDayCount > 0 && now < trialEnd) {
    return { periodType: 'trial', expiresAt: trialEnd.toISOString() };
  }
  const monthCount = Math.max(1, differenceInCalendarMonths(now, trialEnd));
  const renewal = addMonths(trialEnd, monthCount);
  const nextRenewal = renewal > now ? renewal : addMonths(trialEnd, monthCount + 1);
  return { periodType: 'normal', expiresAt: nextRenewal.toISOString() };
}

const DAYS_PER_PERIOD_UNIT: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

/** Converts an ISO 8601 period such as `P1W` or `P7D` to days. */
export function parsePeriodDays(period: string): number {
  return Array.from(period.matchAll(/(\d+)([DWMY])/g)).reduce(
    (dayCount, [, count, unit = '']) =>
      dayCount + Number(count) * (DAYS_PER_PERIOD_UNIT[unit] ?? 0),
    0
  );
}
