import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/lib/ports/externalFiles';

export const documentPicker: DocumentPicker = {
  async pickFile() {
    // Messengers change the MIME type of an unknown extension, so no type is filtered out.
    const { assets } = await getDocumentAsync({ type: '*/*' });
    return assets?.[0]?.uri ?? null;
  },
};
