import type { Environment } from '@/lib/domain/environment';
import type { SharingPorts } from '@/lib/ports/sharing';

import { FakeBilling } from '../FakeBilling';

export function createNodeSharingPorts({ getCurrentTime }: Environment): SharingPorts {
  return {
    shareSheet: { shareFile: async () => undefined },
    billing: new FakeBilling(getCurrentTime),
    isOnline: async () => true,
    openUrl: async () => undefined,
    appVersion: '1.0.0 (1)',
  };
}
