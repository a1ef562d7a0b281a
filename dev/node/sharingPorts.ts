import type { Environment } from '@/lib/domain/environment';
import type { SharingPorts } from '@/lib/ports/sharing';

export function createNodeSharingPorts(_environment: Environment): SharingPorts {
  return { shareSheet: { shareFile: async () => undefined } };
}
