import { FakeBilling } from '@/dev/FakeBilling';

import { environment } from '../support/builders';
import { DAY_MS, getInstant } from '../support/sharing';

const createBilling = () => new FakeBilling(environment.getCurrentTime);

it('starts inactive', async () => {
  expect(await createBilling().getStatus()).toMatchObject({ active: false, periodType: null });
});

it('starts a 7-day trial on purchase', async () => {
  const billing = createBilling();
  await billing.purchase();
  expect(await billing.getStatus()).toMatchObject({
    active: true,
    periodType: 'trial',
    expiresAt: getInstant(7 * DAY_MS),
  });
});

it('gives an expired account no second trial', async () => {
  const billing = createBilling();
  billing.setMode('expired');
  expect(await billing.getOffer()).toMatchObject({ trialDayCount: null });
  await billing.purchase();
  expect(await billing.getStatus()).toMatchObject({ active: true, periodType: 'normal' });
});

describe.each(['offline', 'failing'])('in the %s mode', (mode) => {
  it.each(['getOffer', 'getStatus', 'purchase', 'restore'])('rejects %s', async (method) => {
    const billing = createBilling();
    billing.setMode(mode);
    await expect(billing[method]()).rejects.toThrow(`mode=${mode}`);
  });
});
