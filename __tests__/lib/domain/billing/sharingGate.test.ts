import { TEST_TIME } from '@/__tests__/support/builders';
import { buildEntitlement, DAY_MS, getInstant } from '@/__tests__/support/sharing';
import { evaluateSharingGate } from '@/lib/domain/billing/sharingGate';

describe('online', () => {
  it.each([
    ['active, checked now', {}, 'allow'],
    ['active, checked exactly 24 h ago', { lastCheckedAt: getInstant(-DAY_MS) }, 'allow'],
    ['active, checked 24 h 1 ms ago', { lastCheckedAt: getInstant(-DAY_MS - 1) }, 'refresh'],
    ['active, checked in the future', { lastCheckedAt: getInstant(1) }, 'refresh'],
    ['active, expires in 1 ms', { expiresAt: getInstant(1) }, 'allow'],
    ['active, expires now', { expiresAt: getInstant(0) }, 'refresh'],
    ['active, no expiry date', { expiresAt: null }, 'allow'],
    [
      'inactive, checked exactly 24 h ago',
      { active: false, lastCheckedAt: getInstant(-DAY_MS) },
      'paywall',
    ],
    [
      'inactive, checked 24 h 1 ms ago',
      { active: false, lastCheckedAt: getInstant(-DAY_MS - 1) },
      'refresh',
    ],
  ])('%s', (_name, properties, expected) => {
    expect(evaluateSharingGate(buildEntitlement(properties), TEST_TIME, 'online')).toBe(expected);
  });

  it('refreshes an empty cache', () => {
    expect(evaluateSharingGate(null, TEST_TIME, 'online')).toBe('refresh');
  });
});

describe('offline', () => {
  it.each([
    ['active, checked 10 days ago', { lastCheckedAt: getInstant(-10 * DAY_MS) }, 'allow'],
    ['1 ms less than 7 days past expiry', { expiresAt: getInstant(-7 * DAY_MS + 1) }, 'allow'],
    ['exactly 7 days past expiry', { expiresAt: getInstant(-7 * DAY_MS) }, 'paywall'],
    ['inactive with a future expiry date', { active: false }, 'paywall'],
    [
      'no expiry date, checked 37 days ago',
      { expiresAt: null, lastCheckedAt: getInstant(-37 * DAY_MS) },
      'allow',
    ],
    [
      'no expiry date, checked 38 days ago',
      { expiresAt: null, lastCheckedAt: getInstant(-38 * DAY_MS) },
      'paywall',
    ],
  ])('%s', (_name, properties, expected) => {
    expect(evaluateSharingGate(buildEntitlement(properties), TEST_TIME, 'offline')).toBe(expected);
  });

  it('opens the Paywall for an empty cache', () => {
    expect(evaluateSharingGate(null, TEST_TIME, 'offline')).toBe('paywall');
  });
});
