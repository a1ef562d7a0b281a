import { getDocumentAsync } from 'expo-document-picker';

import type { ExternalFilePorts } from '@/lib/ports/externalFiles';

export const externalFilePorts: ExternalFilePorts = {
  documentPicker: {
    async pickFile() {
      // Messengers change the MIME type of an unknown extension, so no type is filtered out.
      const { assets } = await getDocumentAsync({ type: '*/*' });
      return assets?.[0]?.uri ?? null;
    },
  },
};
