import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { openNodeDirectory } from '@/dev/node/externalFilePorts';
import { findBackups, previewRestore } from '@/lib/services/backup/findBackups';

import { advanceClock, writeBackup } from '../../../support/backups';
import { TEST_TIME } from '../../../support/builders';
import { createTestContext } from '../../../support/services';
import { createTemporaryDirectory } from '../../../support/temporaryDirectories';
import { storeFormWithFiles } from '../../../support/transferFiles';

let context, backupPath;
beforeEach(async () => {
  context = await createTestContext();
  await storeFormWithFiles(context);
  backupPath = await writeBackup(context);
});

async function findBackupNames(path: string) {
  return (await findBackups(openNodeDirectory(path))).map(({ name }) => name);
}

describe('findBackups', () => {
  it('returns the picked directory when it is a backup', async () => {
    expect(await findBackupNames(backupPath)).toEqual([basename(backupPath)]);
  });

  it('returns the backups in a parent directory, newest first', async () => {
    const parentPath = dirname(backupPath);
    const newerPath = await writeBackup(advanceClock(context), parentPath);
    mkdirSync(join(parentPath, 'Invoices'));
    expect(await findBackupNames(parentPath)).toEqual([basename(newerPath), basename(backupPath)]);
  });

  it('rejects a directory without a backup', async () => {
    await expect(findBackupNames(createTemporaryDirectory())).rejects.toMatchObject({
      code: 'backupNotFound',
    });
  });
});

describe('previewRestore', () => {
  it('ignores the files that other systems add', async () => {
    writeFileSync(join(backupPath, '._00002 form Van 12.fqbackup'), '');
    writeFileSync(join(backupPath, 'desktop.ini'), '');
    const { counts } = await previewRestore(context, openNodeDirectory(backupPath));
    expect(counts).toEqual({ template: 1, form: 1 });
  });

  it.each([
    ['missing', (path) => rmSync(path)],
    ['damaged', (path) => writeFileSync(path, '{"schemaVersion":')],
  ])('reports a backup whose manifest is %s as incomplete', async (_state, damageFile) => {
    damageFile(join(backupPath, 'fieldquill-backup.json'));
    expect(await previewRestore(context, openNodeDirectory(backupPath))).toMatchObject({
      manifest: null,
      createdAt: TEST_TIME.toISOString(),
      counts: { template: 1, form: 1 },
    });
  });
});
