import { randomUUID } from 'node:crypto';

import { createNodeDevice } from '@/dev/node/nodeDevice';
import { requireNodeModule } from '@/dev/node/requireNodeModule';
import { insertForm } from '@/lib/database/formRepository';
import { upsertTemplate } from '@/lib/database/templateRepository';
import type { Form } from '@/lib/domain/form/form';
import type { DevicePorts } from '@/lib/ports/dependencies';
import type { ServiceContext } from '@/lib/services/context';
import { storeImage } from '@/lib/services/images';
import { startServices } from '@/lib/services/startup';

import { environment } from './builders';
import { createTemporaryDirectory } from './temporaryDirectories';

/** A fresh install: real SQLite, real files, and a clock that stands at `TEST_TIME`. */
export async function createTestContext(overrides: Partial<DevicePorts> = {}) {
  return startServices(
    await createNodeDevice(createTemporaryDirectory(), { ...environment, ...overrides })
  );
}

/** Stores `form` and its template. */
export async function storeForm(context: ServiceContext, form: Form) {
  await context.database.write(async (connection) => {
    await upsertTemplate(connection, form.template);
    await insertForm(connection, form);
  });
  return form;
}

/** Writes a single-color image to the cache, as a picker does, and returns its URI. */
export async function createSourceImage(
  context: DevicePorts,
  { width = 400, height = 300, color = 'steelblue' } = {}
) {
  const sharp = requireNodeModule('sharp');
  const path = `${randomUUID()}.png`;
  await context.cacheFiles.writeFile(
    path,
    await sharp({ create: { width, height, channels: 4, background: color } })
      .png()
      .toBuffer()
  );
  return context.cacheFiles.getUri(path);
}

export async function storeTestImage(context: ServiceContext, { kind = 'photo', ...options } = {}) {
  return storeImage(context, await createSourceImage(context, options), kind);
}

export async function listStoredFiles({ documentFiles }: DevicePorts) {
  return [
    ...(await documentFiles.listFiles('images')),
    ...(await documentFiles.listFiles('pdfs')),
  ].sort();
}

/** Makes SQLite itself report a full disk for a write that needs a new page. Returns the undo. */
export async function limitDatabaseSize(context: DevicePorts) {
  const connection = await context.openConnection();
  await connection.execute('VACUUM; PRAGMA max_page_count = 1');
  return () => connection.execute('PRAGMA max_page_count = 1000000');
}
