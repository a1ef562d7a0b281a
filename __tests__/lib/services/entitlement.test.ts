import { createSharingFixture, DAY_MS, getInstant } from '@/__tests__/support/sharing';
import { INACTIVE_STATUS } from '@/lib/domain/billing/subscription';
import {
  isSharingAllowed,
  loadEntitlement,
  purchaseSubscription,
  refreshEntitlement,
  restorePurchases,
  STORE_TIMEOUT_MS,
} from '@/lib/services/entitlement';
import { startServices } from '@/lib/services/startup';

async function createTrialFixture() {
  const fixture = await createSharingFixture();
  await purchaseSubscription(fixture.context);
  return fixture;
}

afterEach(() => jest.useRealTimers());

describe('isSharingAllowed', () => {
  it('returns false on a fresh install', async () => {
    const { context } = await createSharingFixture();
    expect(await isSharingAllowed(context)).toBe(false);
  });

  it.each([
    [DAY_MS, true],
    [DAY_MS + 1, false],
  ])('with an expired account and a cache age of %i ms returns %s', async (elapsedMs, expected) => {
    const { context, billing, conditions } = await createTrialFixture();
    billing.setMode('expired');
    conditions.elapsedMs = elapsedMs;
    expect(await isSharingAllowed(context)).toBe(expected);
  });

  it('caches the renewal when a recently checked trial has ended', async () => {
    const { context, conditions } = await createTrialFixture();
    conditions.elapsedMs = 7 * DAY_MS - 1;
    await refreshEntitlement(context);
    conditions.elapsedMs = 7 * DAY_MS;

    expect(await isSharingAllowed(context)).toBe(true);
    expect(await loadEntitlement(context)).toMatchObject({ periodType: 'normal' });
  });

  it('does not query the store while offline', async () => {
    const { context, billing, conditions } = await createTrialFixture();
    billing.setMode('expired');
    Object.assign(conditions, { isOnline: false, elapsedMs: 13 * DAY_MS });
    expect(await isSharingAllowed(context)).toBe(true);
  });

  it.each([
    [13, true],
    [14, false],
  ])('with a failing store on day %i returns %s', async (dayCount, expected) => {
    const { context, billing, conditions } = await createTrialFixture();
    billing.setMode('failing');
    conditions.elapsedMs = dayCount * DAY_MS;
    expect(await isSharingAllowed(context)).toBe(expected);
  });

  it('treats a store timeout as offline', async () => {
    const { context, billing, conditions } = await createTrialFixture();
    jest.spyOn(billing, 'getStatus').mockReturnValue(new Promise(() => undefined));
    conditions.elapsedMs = 10 * DAY_MS;
    jest.useFakeTimers();

    const result = isSharingAllowed(context);
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

    expect(await result).toBe(true);
  });

  it("follows the store's answer when the cache cannot be written", async () => {
    const { context, billing } = await createSharingFixture();
    billing.setMode('normal');
    await (await context.openConnection()).execute('PRAGMA query_only = ON');
    expect(await isSharingAllowed(context)).toBe(true);
  });
});

describe('refreshEntitlement', () => {
  it('leaves the cache unchanged when the store is unreachable', async () => {
    const { context, billing, conditions } = await createTrialFixture();
    const expected = await loadEntitlement(context);
    billing.setMode('offline');
    conditions.elapsedMs = 2 * DAY_MS;

    await expect(refreshEntitlement(context)).rejects.toMatchObject({ code: 'storeFailed' });
    expect(await loadEntitlement(context)).toEqual(expected);
  });

  it('does not replace a purchase with the late answer to an earlier request', async () => {
    const { context, billing } = await createSharingFixture();
    let resolveStatus;
    jest
      .spyOn(billing, 'getStatus')
      .mockReturnValueOnce(new Promise((resolve) => (resolveStatus = resolve)));
    const earlierRefresh = refreshEntitlement(context);

    await purchaseSubscription(context);
    resolveStatus(INACTIVE_STATUS);
    await earlierRefresh;

    expect(await loadEntitlement(context)).toMatchObject({ active: true });
  });
});

describe('purchaseSubscription', () => {
  it('caches a trial that survives a relaunch', async () => {
    const { context } = await createTrialFixture();
    expect(await loadEntitlement(await startServices(context))).toEqual({
      active: true,
      periodType: 'trial',
      expiresAt: getInstant(7 * DAY_MS),
      isExpiryEstimated: false,
      willRenew: true,
      lastCheckedAt: getInstant(0),
    });
  });

  it.each(['cancelled', 'pending'])('grants nothing for a %s purchase', async (outcome) => {
    const { context, billing } = await createSharingFixture();
    billing.setPurchaseOutcome(outcome);
    expect(await purchaseSubscription(context)).toBe(outcome);
    expect(await isSharingAllowed(context)).toBe(false);
  });
});

describe('restorePurchases', () => {
  it('replaces a recent inactive cache', async () => {
    const { context, billing } = await createSharingFixture();
    await refreshEntitlement(context);
    billing.setMode('normal');

    await restorePurchases(context);

    expect(await isSharingAllowed(context)).toBe(true);
  });
});
