import { millisecondsInDay } from 'date-fns/constants';

import type { Entitlement } from './subscription';

const CACHE_MAX_AGE_MS = millisecondsInDay;
const OFFLINE_GRACE_PERIOD_MS = 7 * millisecondsInDay;
const LONGEST_BILLING_PERIOD_MS = 31 * millisecondsInDay;

/** After `refresh` the store's answer decides. If the store fails, the offline decision applies. */
type GateDecision = 'allow' | 'refresh' | 'paywall';

/** Without `expiresAt`, the confirmed period ends at most one billing period after the check. */
function getExpiryTimeMs({ expiresAt, lastCheckedAt }: Entitlement): number {
  return expiresAt ? Date.parse(expiresAt) : Date.parse(lastCheckedAt) + LONGEST_BILLING_PERIOD_MS;
}

export function isEntitlementExpired(entitlement: Entitlement, now: Date): boolean {
  return now.getTime() >= getExpiryTimeMs(entitlement);
}

/** `entitlement` is null until the store has answered once. */
export function evaluateSharingGate(
  entitlement: Entitlement | null,
  now: Date,
  connectivity: 'online' | 'offline'
): GateDecision {
  if (connectivity === 'offline') {
    const isWithinGracePeriod =
      entitlement?.active && now.getTime() < getExpiryTimeMs(entitlement) + OFFLINE_GRACE_PERIOD_MS;
    return isWithinGracePeriod ? 'allow' : 'paywall';
  }
  if (!entitlement) return 'refresh';
  const cacheAgeMs = now.getTime() - Date.parse(entitlement.lastCheckedAt);
  // The age is negative after the device's clock has been set back.
  if (cacheAgeMs < 0 || cacheAgeMs > CACHE_MAX_AGE_MS) return 'refresh';
  if (!entitlement.active) return 'paywall';
  return isEntitlementExpired(entitlement, now) ? 'refresh' : 'allow';
}
