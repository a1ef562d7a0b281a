import { openDatabase } from '@/lib/database/database';
import type { DevicePorts } from '@/lib/ports/dependencies';

import type { ServiceContext } from './context';
import { recoverPendingImages } from './pendingImages';
import { seedBuiltInTemplates } from './seeding';

/** Opens, migrates and seeds the database. A failure changes no data, so the caller can retry. */
export async function startServices(device: DevicePorts): Promise<ServiceContext> {
  const database = await openDatabase(await device.openConnection());
  const context = {
    ...device,
    database,
    launchId: device.createId().slice(-8),
    openedPaths: new Set<string>(),
  };
  await seedBuiltInTemplates(context);
  await recoverPendingImages(context);
  return context;
}
