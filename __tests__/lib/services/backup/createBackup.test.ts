import { readdirSync } from 'node:fs';

import { openNodeDirectory } from '@/dev/node/externalFilePorts';
import { createBackup, loadLastBackupTime } from '@/lib/services/backup/createBackup';

import { advanceClock, createAbortingOptions, writeBackup } from '../../../support/backups';
import { TEST_TIME } from '../../../support/builders';
import { createTestContext } from '../../../support/services';
import { createTemporaryDirectory } from '../../../support/temporaryDirectories';
import {
  buildFormWithFiles,
  readLibrary,
  storeFormWithFiles,
} from '../../../support/transferFiles';

const FILE_NAMES = [
  '00001 template Van check.fqbackup',
  '00002 form Unit 4-B.fqbackup',
  'fieldquill-backup.json',
];

let context, parentPath;
beforeEach(async () => {
  context = await createTestContext();
  parentPath = createTemporaryDirectory();
  await storeFormWithFiles(context, buildFormWithFiles({ name: 'Van check', title: 'Unit 4/B' }));
});

/** The parent directory. Its new subdirectories call `onFileCreated` after each write. */
function openObservedDirectory(onFileCreated) {
  return {
    async createDirectory(directoryName) {
      const directory = await openNodeDirectory(parentPath).createDirectory(directoryName);
      const createFile = (name, bytes) =>
        directory.createFile(name, bytes).then(() => onFileCreated(name));
      return { ...directory, createFile };
    },
  };
}

it('creates a dated subdirectory', async () => {
  await writeBackup(context, parentPath);
  expect(readdirSync(parentPath)).toEqual(['Fieldquill backup 2027-01-08 09.41.00']);
});

it("writes one file for each of the user's records, and the manifest last", async () => {
  const names = [];
  await createBackup(
    context,
    openObservedDirectory((name) => names.push(name))
  );
  expect(names).toEqual(FILE_NAMES);
});

it('reports progress after each record', async () => {
  const onProgress = jest.fn();
  await createBackup(context, openNodeDirectory(parentPath), { onProgress });
  expect(onProgress.mock.calls).toEqual([[1], [2]]);
});

it('stores the time of the backup', async () => {
  await writeBackup(context);
  expect(await loadLastBackupTime(context)).toBe(TEST_TIME.toISOString());
});

it('leaves no directory and no time when aborted', async () => {
  expect(
    await createBackup(context, openNodeDirectory(parentPath), createAbortingOptions())
  ).toBeNull();
  expect(readdirSync(parentPath)).toEqual([]);
  expect(await loadLastBackupTime(context)).toBeNull();
});

it('keeps an earlier backup that has the same name', async () => {
  const backupPath = await writeBackup(context, parentPath);
  await expect(writeBackup(context, parentPath)).rejects.toMatchObject({
    code: 'backupDirectoryFailed',
  });
  expect(readdirSync(backupPath)).toEqual(FILE_NAMES);
});

it.each(FILE_NAMES)(
  'changes neither the device nor an earlier backup when writing "%s" fails',
  async (failingName) => {
    const readState = async () => [
      readdirSync(parentPath, { recursive: true }),
      await readLibrary(context),
      await loadLastBackupTime(context),
    ];
    await writeBackup(context, parentPath);
    const initialState = await readState();
    const directory = openObservedDirectory((name) => {
      if (name === failingName) throw new Error('ENOSPC');
    });

    await expect(createBackup(advanceClock(context), directory)).rejects.toMatchObject({
      code: 'notEnoughSpace',
    });

    expect(await readState()).toEqual(initialState);
  }
);
