import type { Environment } from '@/lib/domain/environment';

import type { FlagStore, SqlConnection } from './database';
import type { ExternalFilePorts } from './externalFiles';
import type { FileStore } from './fileStore';
import type { ImagingPorts } from './imaging';
import type { PdfPrinter } from './printing';
import type { SharingPorts } from './sharing';
import type { ViewPorts } from './views';

export type DevicePorts = Environment &
  ImagingPorts &
  SharingPorts &
  ExternalFilePorts & {
    openConnection: () => Promise<SqlConnection>;
    flags: FlagStore;
    documentFiles: FileStore;
    /** The system may purge these files at any time. */
    cacheFiles: FileStore;
    pdfPrinter: PdfPrinter;
  };

/** What an entry point passes to the app. */
export type AppDependencies = { device: DevicePorts; views: ViewPorts };
