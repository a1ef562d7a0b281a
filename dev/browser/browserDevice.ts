import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createLocale } from '@/lib/domain/locale';
import type { DevicePorts } from '@/lib/ports/dependencies';

import { getCurrentTime } from './stand-ins/clock';
import { externalFilePorts } from './stand-ins/externalFilePorts';
import { createBrowserFileStore } from './stand-ins/fileStore';
import { imagingPorts } from './stand-ins/imagingPorts';
import { pdfPrinter } from './stand-ins/pdfPrinter';
import { sharingPorts } from './stand-ins/sharingPorts';
import { openBrowserConnection } from './stand-ins/sqliteConnection';

export async function createBrowserDevice(): Promise<DevicePorts> {
  return {
    locale: createLocale(),
    getCurrentTime,
    createId: randomUUID,
    openConnection: openBrowserConnection,
    flags: AsyncStorage,
    documentFiles: await createBrowserFileStore('documents'),
    cacheFiles: await createBrowserFileStore('cache'),
    pdfPrinter,
    ...imagingPorts,
    ...sharingPorts,
    ...externalFilePorts,
  };
}
