import { shareAsync } from 'expo-sharing';

import type { SharingPorts } from '@/lib/ports/sharing';

export const sharingPorts: SharingPorts = {
  shareSheet: {
    shareFile: ({ uri, fileName, mimeType }) =>
      shareAsync(uri, { mimeType, dialogTitle: fileName }),
  },
};
