import { environment, TEST_TIME } from '@/__tests__/support/builders';
import { buildEntitlement, DAY_MS, getInstant } from '@/__tests__/support/sharing';
import { describeSubscription } from '@/lib/domain/billing/describeSubscription';

const buildTrial = (remainingMs) => ({ periodType: 'trial', expiresAt: getInstant(remainingMs) });

it.each([
  ['7 days left · renews 15 Jan 2027', buildTrial(7 * DAY_MS)],
  ['7 days left · renews 14 Jan 2027', buildTrial(6 * DAY_MS + 1)],
  ['1 day left · ends 8 Jan 2027', { ...buildTrial(1), willRenew: false }],
  ['Renews 28 Jan 2027', {}],
  ['Renews around 28 Jan 2027', { isExpiryEstimated: true }],
  ['Ends 28 Jan 2027', { willRenew: false }],
  ['Renews monthly', { expiresAt: null }],
  ['Go online so Fieldquill can check with the store', buildTrial(0)],
  ['Subscribe to share your work', { active: false }],
])('returns the detail "%s"', (expected, properties) => {
  const { detail } = describeSubscription(
    buildEntitlement(properties),
    TEST_TIME,
    environment.locale
  );
  expect(detail).toBe(expected);
});
