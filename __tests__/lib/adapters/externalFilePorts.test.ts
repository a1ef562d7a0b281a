import { Directory, File } from 'expo-file-system';

import { externalFilePorts } from '@/lib/adapters/externalFilePorts';

jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(uri) {
      Object.assign(this, { uri, exists: true, name: decodeURIComponent(uri).split('/').at(-1) });
    }
  }
  return { Paths: {}, File: class extends Entry {}, Directory: class extends Entry {} };
});

const { directoryPicker, incomingFiles } = externalFilePorts;

function pickDirectory(uri: string, methods: object) {
  Directory.pickDirectoryAsync = async () => Object.assign(new Directory(uri), methods);
  return directoryPicker.pickDirectory();
}

it.each([
  ['Android', 'The file picker was cancelled by the user'],
  ['iOS', 'File picking was cancelled by the user'],
])('returns null when the %s directory picker is canceled', async (_platform, message) => {
  Directory.pickDirectoryAsync = () => Promise.reject(new Error(message));
  expect(await directoryPicker.pickDirectory()).toBeNull();
});

it("lists display names where a provider's URIs are opaque", async () => {
  const directory = await pickDirectory('content://drive/tree/1', {
    list: () => [new File('content://drive/tree/1/document/2')],
    info: () => ({ files: ['fieldquill-backup.json'] }),
  });
  expect((await directory.listEntries()).files).toMatchObject([{ name: 'fieldquill-backup.json' }]);
});

it('reports a partial write as a full disk', async () => {
  const directory = await pickDirectory('file:///drive', {
    createFile: (name) => ({ uri: `file:///drive/${name}`, size: 1, write: () => undefined }),
  });
  await expect(directory.createFile('form', new Uint8Array(2))).rejects.toMatchObject({
    code: 'notEnoughSpace',
  });
});

it.each([
  ['file:///private/var/app/Documents/Inbox/Van.fqform', 1],
  ['file:///data/user/0/app.fieldquill/cache/DocumentPicker/1.fqform', 1],
  ['file:///private/var/app/Documents/SQLite/fieldquill.db', 0],
  ['content://messenger/Documents/Inbox/Van.fqform', 0],
])('releases %s with %d deletions', async (uri, expectedCount) => {
  File.prototype.delete = jest.fn();
  await incomingFiles.deleteTemporaryCopy(uri);
  expect(File.prototype.delete).toHaveBeenCalledTimes(expectedCount);
});
