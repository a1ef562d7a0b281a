import JSZip from 'jszip';

import { assertFileSize, type FileFormat } from './fileFormat';

declare module 'jszip' {
  interface JSZipObject {
    /** Part of jszip's documented API, but missing from its type definitions. */
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

/** The content of each entry, by entry name. */
export type ZipEntries = Map<string, Uint8Array>;

// A form has at most 21 entries. The margin is for the metadata entries that archivers add.
const MAX_ENTRY_COUNT = 100;

/** Entries are not compressed: images gain nothing, and deflating takes seconds in Hermes. */
export async function writeZipEntries(
  entries: ZipEntries,
  format: FileFormat
): Promise<Uint8Array> {
  const zip = new JSZip();
  entries.forEach((content, name) => zip.file(name, content, { createFolders: false }));
  const bytes = await zip.generateAsync({ type: 'uint8array', compression: 'STORE' });
  assertFileSize(bytes.length, format);
  return bytes;
}

/** Inflates `entry` without keeping the output, and stops once the count exceeds `maxByteCount`. */
function countInflatedBytes(entry: JSZip.JSZipObject, maxByteCount: number): Promise<number> {
  return new Promise((resolve, reject) => {
    let byteCount = 0;
    const stream = entry.internalStream('uint8array');
    stream
      .on('data', (chunk) => {
        byteCount += chunk.length;
        if (byteCount <= maxByteCount) return;
        stream.pause();
        resolve(byteCount);
      })
      .on('end', () => resolve(byteCount))
      .on('error', reject)
      .resume();
  });
}

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_LENGTH = 22;
const END_RECORD_DIRECTORY_OFFSET = 16;
const DIRECTORY_RECORD_SIGNATURE = 0x02014b50;

/** jszip lists one entry for each name, so only the central directory shows a duplicate. */
function countDirectoryRecords(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let endOffset = bytes.length - END_RECORD_LENGTH;
  while (view.getUint32(endOffset, true) !== END_RECORD_SIGNATURE) endOffset -= 1;
  let recordCount = 0;
  for (
    let offset = view.getUint32(endOffset + END_RECORD_DIRECTORY_OFFSET, true);
    offset < endOffset;
    offset += 1
  ) {
    if (view.getUint32(offset, true) === DIRECTORY_RECORD_SIGNATURE) recordCount += 1;
  }
  return recordCount;
}

/** Counts the actual inflated bytes, because the sizes that an archive declares can be false. */
async function assertArchiveLimits(bytes: Uint8Array, format: FileFormat): Promise<void> {
  const entries = Object.values((await JSZip.loadAsync(bytes)).files);
  const recordCount = countDirectoryRecords(bytes);
  if (recordCount !== entries.length || recordCount > MAX_ENTRY_COUNT) {
    throw new Error(`invalid recordCount=${recordCount} for nameCount=${entries.length}`);
  }
  let byteCount = 0;
  for (const entry of entries) {
    byteCount += await countInflatedBytes(entry, format.maxFileBytes - byteCount);
    assertFileSize(byteCount, format);
  }
}

/** Rejects if the archive exceeds the size limit of `format` or an entry fails its CRC check. */
export async function readZipEntries(bytes: Uint8Array, format: FileFormat): Promise<ZipEntries> {
  // `checkCRC32` inflates every entry without a limit, so the limits are checked first.
  await assertArchiveLimits(bytes, format);
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const entries: ZipEntries = new Map();
  for (const entry of Object.values(zip.files)) {
    entries.set(entry.unsafeOriginalName ?? entry.name, await entry.async('uint8array'));
  }
  return entries;
}
