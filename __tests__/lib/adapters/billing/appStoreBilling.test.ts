import { createAppStoreBilling } from '@/lib/adapters/billing/appStoreBilling';
import { INACTIVE_STATUS } from '@/lib/domain/billing/subscription';

const PRODUCT = { displayPrice: '4,99 €', isEligibleForIntroOffer: true, freeTrialPeriod: 'P1W' };
const TRIAL = { isIntroductoryOffer: true, expirationTimeMs: Date.UTC(2027, 0, 15) };

function createBilling(functions = {}) {
  return createAppStoreBilling(() => ({
    getProduct: async () => PRODUCT,
    getEntitlement: async () => null,
    ...functions,
  }));
}

it.each([
  ['an eligible account', {}, 7],
  ['an account that has used the trial', { isEligibleForIntroOffer: false }, null],
  ['a product without a free trial', { freeTrialPeriod: undefined }, null],
])('derives the offer for %s', async (_name, properties, trialDayCount) => {
  const billing = createBilling({ getProduct: async () => ({ ...PRODUCT, ...properties }) });
  expect(await billing.getOffer()).toEqual({ priceText: '4,99 €', trialDayCount });
});

it.each([
  [
    'a trial',
    TRIAL,
    { active: true, periodType: 'trial', expiresAt: '2027-01-15T00:00:00.000Z', willRenew: true },
  ],
  ['a cancelled renewal', { ...TRIAL, willAutoRenew: false }, { active: true, willRenew: false }],
  [
    'a billing grace period',
    { ...TRIAL, gracePeriodExpirationTimeMs: Date.UTC(2027, 0, 31) },
    { active: true, periodType: 'normal', expiresAt: '2027-01-31T00:00:00.000Z' },
  ],
  ['no entitlement', null, INACTIVE_STATUS],
])('derives the status for %s', async (_name, entitlement, expected) => {
  const billing = createBilling({ getEntitlement: async () => entitlement });
  expect(await billing.getStatus()).toMatchObject(expected);
});

it('rejects instead of reporting an inactive status while the store is unreachable', async () => {
  const billing = createBilling({ getProduct: () => Promise.reject(new Error('networkError')) });
  await expect(billing.getStatus()).rejects.toThrow('networkError');
});

it.each([
  ['purchased', 'ok'],
  ['pending', 'ok'],
  ['cancelled', 'cancelled'],
])('maps the purchase result %s to %s', async (result, expected) => {
  expect(await createBilling({ purchaseProduct: async () => result }).purchase()).toBe(expected);
});

it('restores the entitlement that the sync delivers', async () => {
  let entitlement = null;
  const billing = createBilling({
    syncTransactions: async () => (entitlement = TRIAL),
    getEntitlement: async () => entitlement,
  });
  expect(await billing.restore()).toMatchObject({ active: true });
});
