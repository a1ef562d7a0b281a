import { create } from 'zustand';

import appConfig from '@/app.json';
import type { SharingPorts } from '@/lib/ports/sharing';

import { billing } from './billing';
import { useDeviceState } from '../control-panel/deviceState';

/** The control panel shows the URL that a phone would open. */
export const useOpenedUrl = create<{ url: string | null }>(() => ({ url: null }));

export const sharingPorts: SharingPorts = {
  shareSheet: {
    async shareFile({ uri, fileName }) {
      Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
    },
  },
  billing,
  isOnline: async () => !useDeviceState.getState().isOffline,
  openUrl: async (url) => useOpenedUrl.setState({ url }),
  appVersion: `${appConfig.expo.version} (browser)`,
};
