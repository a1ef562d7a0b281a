import type { ExternalFilePorts } from '@/lib/ports/externalFiles';

export function createNodeExternalFilePorts(): ExternalFilePorts {
  return { documentPicker: { pickFile: async () => null } };
}
