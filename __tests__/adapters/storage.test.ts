// jest-expo backs expo-file-system with the library's own in-memory file system.
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { randomUUID } from 'node:crypto';

import { addDiskFullDetection } from '@/lib/adapters/diskSpace';
import { wrapDirectory } from '@/lib/adapters/externalDirectory';
import { externalFilePorts } from '@/lib/adapters/externalFilePorts';
import { createFileStore } from '@/lib/adapters/fileStore';
import { openSqliteConnection } from '@/lib/adapters/sqliteConnection';
import { buildFileName } from '@/lib/domain/fileName';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const BYTES = new Uint8Array([1, 2, 3]);
const NOT_ENOUGH_SPACE = { code: 'notEnoughSpace' };

const createEmptyDirectory = () => Paths.cache.createDirectory(randomUUID());
const listNames = (entries) => entries.map(({ name }) => name);
const mockPartialWrite = () => jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(1);
const mockFullDisk = () => jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(4096);

function mockWriteError(error) {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw error;
  });
}

afterEach(() => jest.restoreAllMocks());

describe('file store', () => {
  let store;
  beforeEach(() => {
    store = createFileStore(createEmptyDirectory());
  });

  it('creates the parent directories of a new file', async () => {
    await store.writeFile('shared/1/report.pdf', BYTES);
    expect(await store.readFile('shared/1/report.pdf')).toEqual(BYTES);
  });

  it('reads a missing file as null', async () => {
    expect(await store.readFile('images/missing.jpg')).toBeNull();
  });

  it('ignores the deletion of a missing file', async () => {
    await expect(store.deleteFile('images/missing.jpg')).resolves.toBeUndefined();
  });

  it('lists files as relative paths, without subdirectories', async () => {
    await store.writeFile('images/1.jpg', BYTES);
    await store.writeFile('images/nested/2.jpg', BYTES);
    expect(await store.listFiles('images')).toEqual(['images/1.jpg']);
  });

  // Android passes the URI to java.net.URI, which throws on any character outside RFC 3986.
  it.each(['Van 7 · 8 Jan', '车辆检查 🚚', 'Größe [A|B] {50%} ^ #2?', "Tom's (A&B); 1+1=2"])(
    'gives a file with the title %j a valid URI that decodes to its name',
    (title) => {
      const fileName = buildFileName(title, 'pdf');
      const encodedName = store.getUri(`shared/${fileName}`).split('/').at(-1);
      expect(encodedName).toMatch(/^([\w.~!$&'()*+,;=@-]|%[0-9A-F]{2})+$/);
      expect(decodeURIComponent(encodedName)).toBe(fileName);
    }
  );

  it('reports a partial write as a full disk', async () => {
    mockPartialWrite();
    await expect(store.writeFile('1.jpg', BYTES)).rejects.toMatchObject(NOT_ENOUGH_SPACE);
  });

  it('reports a localized write error as a full disk when free space is low', async () => {
    mockFullDisk();
    mockWriteError(new Error('Das Volume ist voll.'));
    await expect(store.writeFile('1.jpg', BYTES)).rejects.toMatchObject(NOT_ENOUGH_SPACE);
  });

  it('rethrows a write error when there is free space', async () => {
    const error = new Error('Permission denied');
    mockWriteError(error);
    await expect(store.writeFile('1.jpg', BYTES)).rejects.toBe(error);
  });
});

describe('external directory', () => {
  it('lists its files and directories by name', async () => {
    const directory = wrapDirectory(createEmptyDirectory(), 'Backups');
    await directory.createFile('index.fqbackup', BYTES);
    await directory.createDirectory('forms');
    const { files, directories } = await directory.listEntries();
    expect([listNames(files), listNames(directories)]).toEqual([['index.fqbackup'], ['forms']]);
  });

  it('uses display names where a provider has opaque URIs', async () => {
    const cloudDirectory = {
      uri: 'content://com.example.cloud/tree/1/',
      list: () => [new File('content://com.example.cloud/tree/1/document/42')],
      info: () => ({ files: ['index.fqbackup'] }),
    };
    const { files } = await wrapDirectory(cloudDirectory, 'Backups').listEntries();
    expect(listNames(files)).toEqual(['index.fqbackup']);
  });

  it('reports a partial write as a full disk', async () => {
    const directory = wrapDirectory(createEmptyDirectory(), 'Backups');
    mockPartialWrite();
    await expect(directory.createFile('1.fqform', BYTES)).rejects.toMatchObject(NOT_ENOUGH_SPACE);
  });

  it.each(['File picking was cancelled by the user', 'The file picker was cancelled by the user'])(
    'is null when the picker rejects with %j',
    async (message) => {
      jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error(message));
      expect(await externalFilePorts.directoryPicker.pickDirectory()).toBeNull();
    }
  );
});

describe('incoming file', () => {
  it.each([
    ['file:///app/Documents/Inbox/Van%207.fqform', false],
    ['file:///app/tmp/app.fieldquill-Inbox/Van.fqform', false],
    ['file:///app/cache/DocumentPicker/1.fqform', false],
    ['file:///storage/Download/Van.fqform', true],
  ])('at %s has exists=%s after deleteTemporaryCopy', async (uri, expectedExists) => {
    const file = new File(uri);
    file.create({ intermediates: true });
    await externalFilePorts.incomingFiles.deleteTemporaryCopy(uri);
    expect(file.exists).toBe(expectedExists);
  });
});

describe('SQLite connection', () => {
  it('does not share the native connection of an earlier activity', async () => {
    await openSqliteConnection();
    expect(openDatabaseAsync).toHaveBeenCalledWith('fieldquill.db', { useNewConnection: true });
  });

  it('reports an I/O error as a full disk when free space is low', async () => {
    mockFullDisk();
    const { run } = addDiskFullDetection({
      run: () => Promise.reject(new Error('disk I/O error')),
    });
    await expect(run('DELETE FROM forms', [])).rejects.toMatchObject(NOT_ENOUGH_SPACE);
  });
});
