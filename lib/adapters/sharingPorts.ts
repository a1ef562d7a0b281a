import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';
import { applicationId, nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { getNetworkStateAsync } from 'expo-network';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import type { Billing, SharingPorts } from '@/lib/ports/sharing';

import { createAppStoreBilling } from './billing/appStoreBilling';
import { createPlayBilling } from './billing/playBilling';

/** Resolved on use, so that a build without the module fails in billing and not at launch. */
function getBillingModule<Module>(): Module {
  return requireNativeModule<Module>('StoreBilling');
}

function createStoreBilling(): Billing {
  if (Platform.OS === 'ios') return createAppStoreBilling(getBillingModule);
  return createPlayBilling(getBillingModule, {
    flags: AsyncStorage,
    applicationId: applicationId ?? '',
    getCurrentTime: () => new Date(),
  });
}

export const sharingPorts: SharingPorts = {
  shareSheet: {
    shareFile: ({ uri, fileName, mimeType }) =>
      shareAsync(uri, { mimeType, dialogTitle: fileName }),
  },
  billing: createStoreBilling(),
  // `isInternetReachable` is false on Android networks that block the validation probe but reach the store.
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  openUrl: (url) => Linking.openURL(url),
  appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
};
