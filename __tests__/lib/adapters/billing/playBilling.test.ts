import { TEST_TIME } from '@/__tests__/support/builders';
import { createSharingFixture, DAY_MS, getInstant } from '@/__tests__/support/sharing';
import { createPlayBilling } from '@/lib/adapters/billing/playBilling';
import { PRODUCT_ID } from '@/lib/adapters/billing/product';

const MONTHLY_PHASE = {
  formattedPrice: '£3.99',
  priceAmountMicros: 3_990_000,
  billingPeriod: 'P1M',
};
const FREE_PHASE = { formattedPrice: 'Free', priceAmountMicros: 0, billingPeriod: 'P1W' };
const BASE_OFFER = { offerToken: 'base', pricingPhases: [MONTHLY_PHASE] };
const TRIAL_OFFER = { offerToken: 'trial', pricingPhases: [FREE_PHASE, MONTHLY_PHASE] };
const PURCHASE = {
  productIds: [PRODUCT_ID],
  purchaseToken: 'token-1',
  purchaseTimeMs: TEST_TIME.getTime(),
  isPurchased: true,
  isAcknowledged: false,
  isAutoRenewing: true,
};

async function createFixture(purchaseProperties = {}) {
  const { context, conditions } = await createSharingFixture();
  const nativeModule = {
    queryOffers: jest.fn(async () => [BASE_OFFER, TRIAL_OFFER]),
    queryPurchases: jest.fn(async () => [{ ...PURCHASE, ...purchaseProperties }]),
    launchBillingFlow: jest.fn(async () => 'completed'),
    acknowledgePurchase: jest.fn(async () => undefined),
  };
  const billing = createPlayBilling(() => nativeModule, { ...context, applicationId: 'app.test' });
  return { billing, nativeModule, conditions };
}

describe('offer selection', () => {
  it('reports the recurring price with the trial length', async () => {
    const { billing } = await createFixture();
    expect(await billing.getOffer()).toEqual({ priceText: '£3.99', trialDayCount: 7 });
  });

  it('reports no trial when Play lists only the base plan', async () => {
    const { billing, nativeModule } = await createFixture();
    nativeModule.queryOffers.mockResolvedValue([BASE_OFFER]);
    expect(await billing.getOffer()).toEqual({ priceText: '£3.99', trialDayCount: null });
  });

  it('launches the billing flow with the trial offer', async () => {
    const { billing, nativeModule } = await createFixture();
    await billing.purchase();
    expect(nativeModule.launchBillingFlow).toHaveBeenCalledWith(PRODUCT_ID, 'trial');
  });
});

describe('status', () => {
  it.each([
    [0, 'trial', 7],
    [7, 'normal', 38],
  ])('on day %i is %s until an estimated day %i', async (dayCount, periodType, expiryDayCount) => {
    const { billing, conditions } = await createFixture();
    await billing.purchase();
    conditions.elapsedMs = dayCount * DAY_MS;
    expect(await billing.getStatus()).toEqual({
      active: true,
      periodType,
      expiresAt: getInstant(expiryDayCount * DAY_MS),
      isExpiryEstimated: true,
      willRenew: true,
    });
  });

  it('is active without a date for a purchase from another device', async () => {
    const { billing } = await createFixture();
    expect(await billing.restore()).toMatchObject({
      active: true,
      periodType: 'normal',
      expiresAt: null,
    });
  });

  it.each(['cancelled', 'alreadyOwned'])(
    'has no trial after the flow result %s',
    async (result) => {
      const { billing, nativeModule } = await createFixture();
      nativeModule.launchBillingFlow.mockResolvedValue(result);
      await billing.purchase();
      expect(await billing.getStatus()).toMatchObject({ periodType: 'normal', expiresAt: null });
    }
  );

  it('has no trial for a later purchase token', async () => {
    const { billing, nativeModule } = await createFixture();
    await billing.purchase();
    await billing.getStatus();
    nativeModule.queryPurchases.mockResolvedValue([{ ...PURCHASE, purchaseToken: 'token-2' }]);
    expect(await billing.getStatus()).toMatchObject({ periodType: 'normal', expiresAt: null });
  });

  it.each([{ isPurchased: false }, { productIds: ['other'] }])(
    'is inactive for %j',
    async (properties) => {
      const { billing } = await createFixture(properties);
      expect(await billing.getStatus()).toMatchObject({ active: false });
    }
  );

  it('rejects when no purchase is cached and the store is unreachable', async () => {
    const { billing, nativeModule } = await createFixture();
    nativeModule.queryPurchases.mockResolvedValue([]);
    nativeModule.queryOffers.mockRejectedValue(new Error('responseCode=12'));
    await expect(billing.getStatus()).rejects.toThrow('responseCode=12');
  });
});

it.each([
  [{}, [['token-1']]],
  [{ isAcknowledged: true }, []],
  [{ isPurchased: false }, []],
])('for the purchase properties %j acknowledges %j', async (properties, expectedCalls) => {
  const { billing, nativeModule } = await createFixture(properties);
  await billing.getStatus();
  expect(nativeModule.acknowledgePurchase.mock.calls).toEqual(expectedCalls);
});
