import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { FakeBilling } from '@/dev/FakeBilling';
import type { Entitlement } from '@/lib/domain/billing/subscription';

import { TEST_TIME } from './builders';
import { createTestContext } from './services';

export const DAY_MS = 86_400_000;

/** Returns the ISO instant `offsetMs` after `TEST_TIME`. */
export function getInstant(offsetMs: number) {
  return new Date(TEST_TIME.getTime() + offsetMs).toISOString();
}

/** An active monthly subscription that was checked at `TEST_TIME`. */
export function buildEntitlement(properties: Partial<Entitlement> = {}): Entitlement {
  return {
    active: true,
    periodType: 'normal',
    expiresAt: getInstant(20 * DAY_MS),
    isExpiryEstimated: false,
    willRenew: true,
    lastCheckedAt: getInstant(0),
    ...properties,
  };
}

/** A fresh install. The test changes `conditions`, and `sharedFiles` records the share sheet's input. */
export async function createSharingFixture() {
  const conditions = { isOnline: true, elapsedMs: 0 };
  const getCurrentTime = () => new Date(getInstant(conditions.elapsedMs));
  const billing = new FakeBilling(getCurrentTime);
  const sharedFiles = [];
  const context = await createTestContext({
    billing,
    getCurrentTime,
    isOnline: async () => conditions.isOnline,
    shareSheet: {
      async shareFile({ uri, fileName, mimeType }) {
        const path = fileURLToPath(uri);
        sharedFiles.push({ fileName, mimeType, path, bytes: readFileSync(path) });
      },
    },
  });
  return { context, billing, conditions, sharedFiles };
}
