import { act, screen, waitFor } from '@testing-library/react-native';
import { rmSync, truncateSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { Linking } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { openNodeDirectory } from '@/dev/node/externalFilePorts';
import { encodeFormArchive } from '@/lib/transfer/formArchive';

import { advanceClock, writeBackup } from '../support/backups';
import { pressControl, renderApp } from '../support/renderApp';
import { createTestContext } from '../support/services';
import { readLibrary, storeFormWithFiles } from '../support/transferFiles';

let source, context, form;
beforeEach(async () => {
  [source, context] = [await createTestContext(), await createTestContext()];
  form = await storeFormWithFiles(source);
});

describe('a file from another app', () => {
  const INBOX_PATH = 'Inbox/Parts & labor 50%.fqform';
  let uri;
  beforeEach(async () => {
    await context.documentFiles.writeFile(INBOX_PATH, await encodeFormArchive(source, form));
    uri = context.documentFiles.getUri(INBOX_PATH);
  });

  it('opens one preview at a cold start, although the launch URL arrives twice', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(uri);
    renderApp(context, redirectSystemPath({ path: uri, initial: true }));

    await pressControl('Cancel');

    expect(await screen.findByText('No forms yet')).toBeOnTheScreen();
    expect(screen).toHavePathname('/');
  });

  it('opens the preview when the router has missed the launch URL', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(uri);
    renderApp(context);
    expect(await screen.findByText('North depot')).toBeOnTheScreen();
  });

  it('returns to the current screen after Cancel at a warm start, with nothing imported', async () => {
    renderApp(context, '/backup');
    await screen.findByText('No backup yet');

    act(() => void redirectSystemPath({ path: uri, initial: false }));
    await pressControl('Cancel');

    expect(screen).toHavePathname('/backup');
    expect((await readLibrary(context)).forms).toEqual([]);
  });

  it('opens the imported form and deletes the Inbox copy', async () => {
    renderApp(context, redirectSystemPath({ path: uri, initial: true }));

    await pressControl('Import');

    expect(await screen.findByText('No PDF yet')).toBeOnTheScreen();
    await waitFor(async () => expect(await context.documentFiles.hasFile(INBOX_PATH)).toBe(false));
  });
});

describe('Restore', () => {
  async function startRestore(pickedPath: string) {
    const directoryPicker = { pickDirectory: async () => openNodeDirectory(pickedPath) };
    renderApp({ ...context, directoryPicker }, '/backup');
    await pressControl(/Restore from a backup/);
  }

  it('previews the chosen one of several backups', async () => {
    const parentPath = dirname(await writeBackup(source));
    await writeBackup(advanceClock(source), parentPath);
    await startRestore(parentPath);

    await pressControl(/8 Jan 2027, 09:41/);

    expect(await screen.findByText('Backed up 8 Jan 2027, 09:41')).toBeOnTheScreen();
  });

  it('says that a backup without a manifest is incomplete', async () => {
    const backupPath = await writeBackup(source);
    rmSync(join(backupPath, 'fieldquill-backup.json'));

    await startRestore(backupPath);

    expect(await screen.findByText('This backup is incomplete')).toBeOnTheScreen();
  });

  it('names a damaged file in the result', async () => {
    const fileName = '00002 form Van 12.fqbackup';
    const backupPath = await writeBackup(source);
    truncateSync(join(backupPath, fileName), 100);
    await startRestore(backupPath);

    await pressControl('Restore');

    expect(await screen.findByText(fileName)).toBeOnTheScreen();
  });
});
