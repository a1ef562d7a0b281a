import { openSqlJsConnection } from '@/dev/node/sqlJsConnection';
import { openDatabase } from '@/lib/database/database';
import { readSettings, writeSettings } from '@/lib/database/settingsRepository';
import { getErrorMessage } from '@/lib/domain/errorMessages';

import { createTestContext, limitDatabaseSize } from '../../support/services';

async function writeAndFail(connection) {
  await writeSettings(connection, { pageSize: 'Letter' });
  throw new Error('operation failed');
}

it('rolls back only the failed one of two overlapping transactions', async () => {
  const { database } = await createTestContext();

  await Promise.allSettled([
    database.write(writeAndFail),
    database.write((connection) => writeSettings(connection, { authorName: 'Depot 3' })),
  ]);

  expect(await database.read(readSettings)).toMatchObject({
    pageSize: 'A4',
    authorName: 'Depot 3',
  });
});

it('does not show an open transaction to a read', async () => {
  const { database } = await createTestContext();

  const [, read] = await Promise.allSettled([
    database.write(writeAndFail),
    database.read(readSettings),
  ]);

  expect(read.value.pageSize).toBe('A4');
});

it('reports a full database as "Not enough space"', async () => {
  const context = await createTestContext();
  await limitDatabaseSize(context);

  const error = await context.database
    .write((connection) => writeSettings(connection, { authorName: 'x'.repeat(50_000) }))
    .catch((cause) => cause);

  expect(getErrorMessage(error).title).toBe('Not enough space');
});

it('refuses a database from a newer release without changing it', async () => {
  const connection = await openSqlJsConnection();
  await connection.execute('PRAGMA user_version = 99');

  await expect(openDatabase(connection)).rejects.toMatchObject({ code: 'databaseTooNew' });
  expect(await connection.query('SELECT name FROM sqlite_schema')).toEqual([]);
});
