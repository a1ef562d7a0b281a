import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';

import { createLocale } from '@/lib/domain/locale';
import type { DevicePorts } from '@/lib/ports/dependencies';

import { addDiskFullDetection, throwWriteError } from './diskSpace';
import { externalFilePorts } from './externalFilePorts';
import { createFileStore } from './fileStore';
import { imagingPorts } from './imagingPorts';
import { pdfPrinter } from './pdfPrinter';
import { sharingPorts } from './sharingPorts';
import { openSqliteConnection } from './sqliteConnection';

export const nativeDevice: DevicePorts = {
  locale: createLocale(),
  getCurrentTime: () => new Date(),
  createId: randomUUID,
  openConnection: () => openSqliteConnection().then(addDiskFullDetection, throwWriteError),
  flags: AsyncStorage,
  documentFiles: createFileStore(Paths.document),
  cacheFiles: createFileStore(Paths.cache),
  pdfPrinter,
  ...imagingPorts,
  ...sharingPorts,
  ...externalFilePorts,
};
