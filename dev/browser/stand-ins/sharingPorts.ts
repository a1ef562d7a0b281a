import type { SharingPorts } from '@/lib/ports/sharing';

export const sharingPorts: SharingPorts = {
  shareSheet: {
    async shareFile({ uri, fileName }) {
      Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
    },
  },
};
