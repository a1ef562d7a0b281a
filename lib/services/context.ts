import type { Database } from '@/lib/database/database';
import type { DevicePorts } from '@/lib/ports/dependencies';

/** The first parameter of every use case. */
export type ServiceContext = DevicePorts & {
  database: Database;
  /** Unique to this run of the app. It is part of the name of each file that the run creates. */
  launchId: string;
  /** The files of the forms that this run has opened. Undo can give one a row again. */
  openedPaths: Set<string>;
};
