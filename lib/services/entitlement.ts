import { findEntitlement, replaceEntitlement } from '@/lib/database/entitlementRepository';
import { evaluateSharingGate } from '@/lib/domain/billing/sharingGate';
import type {
  Entitlement,
  SubscriptionOffer,
  SubscriptionStatus,
} from '@/lib/domain/billing/subscription';
import { applyTimeout } from '@/lib/domain/concurrency';
import { AppError, wrapError } from '@/lib/domain/errors';

import type { ServiceContext } from './context';
import { recordError } from './diagnostics';

export const STORE_TIMEOUT_MS = 8_000;

// Orders overlapping status requests. The store's purchase dialog triggers a foreground refresh,
// whose older answer must not replace the status after the purchase.
const requestSequence = { lastIssued: 0, lastCached: 0 };

function issueRequestNumber(): number {
  requestSequence.lastIssued += 1;
  return requestSequence.lastIssued;
}

function throwStoreError(error: unknown): never {
  throw wrapError(error, 'storeFailed');
}

/** For calls that show no store dialog. A dialog stays open for as long as the user needs. */
function applyStoreTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return applyTimeout(
    request.catch(throwStoreError),
    STORE_TIMEOUT_MS,
    () => new AppError('storeFailed', `no store response within timeoutMs=${STORE_TIMEOUT_MS}`)
  );
}

async function cacheStatus(
  context: ServiceContext,
  status: SubscriptionStatus,
  requestNumber: number
): Promise<Entitlement> {
  const entitlement = { ...status, lastCheckedAt: context.getCurrentTime().toISOString() };
  if (requestNumber > requestSequence.lastCached) {
    requestSequence.lastCached = requestNumber;
    // A failed write must not make a completed purchase look like a store error.
    await context.database
      .write((connection) => replaceEntitlement(connection, entitlement))
      .catch((error: unknown) => recordError(context, 'cacheEntitlement', error));
  }
  return entitlement;
}

export function loadEntitlement(context: ServiceContext): Promise<Entitlement | null> {
  return context.database.read(findEntitlement);
}

/** Caches the store's status. If the store fails or times out, it rejects and the cache is unchanged. */
export async function refreshEntitlement(context: ServiceContext): Promise<Entitlement> {
  const requestNumber = issueRequestNumber();
  return cacheStatus(context, await applyStoreTimeout(context.billing.getStatus()), requestNumber);
}

/** Returns null if the device is offline or the store fails. Never rejects. */
export async function refreshEntitlementIfOnline(
  context: ServiceContext
): Promise<Entitlement | null> {
  try {
    return (await context.isOnline()) ? await refreshEntitlement(context) : null;
  } catch (error) {
    await recordError(context, 'refreshEntitlement', error);
    return null;
  }
}

export async function isSharingAllowed(context: ServiceContext): Promise<boolean> {
  const cachedEntitlement = await loadEntitlement(context);
  const now = context.getCurrentTime();
  // Reading connectivity can take seconds on iOS, and it affects only the `refresh` decision.
  const decision = evaluateSharingGate(cachedEntitlement, now, 'online');
  if (decision !== 'refresh') return decision === 'allow';
  const entitlement = await refreshEntitlementIfOnline(context);
  return entitlement?.active ?? evaluateSharingGate(cachedEntitlement, now, 'offline') === 'allow';
}

/** Returns null if the device is offline. */
export async function loadOffer(context: ServiceContext): Promise<SubscriptionOffer | null> {
  return (await context.isOnline()) ? applyStoreTimeout(context.billing.getOffer()) : null;
}

export async function purchaseSubscription(
  context: ServiceContext
): Promise<'active' | 'pending' | 'cancelled'> {
  if ((await context.billing.purchase().catch(throwStoreError)) === 'cancelled') return 'cancelled';
  return (await refreshEntitlement(context)).active ? 'active' : 'pending';
}

export async function restorePurchases(context: ServiceContext): Promise<Entitlement> {
  const status = await context.billing.restore().catch(throwStoreError);
  return cacheStatus(context, status, issueRequestNumber());
}
