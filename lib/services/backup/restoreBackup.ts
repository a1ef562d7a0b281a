import { raiseFormCounter } from '@/lib/database/formCounterRepository';
import type { RecordCounts } from '@/lib/database/recordRepository';
import { hasRestoredCopy, insertRestoredCopy } from '@/lib/database/restoredCopyRepository';
import { readChangedSettings } from '@/lib/database/settingsRepository';
import { yieldToEventLoop, type ProgressOptions } from '@/lib/domain/concurrency';
import { DEFAULT_SETTINGS, settingsSchema } from '@/lib/domain/settings';
import type { SqlConnection } from '@/lib/ports/database';
import type { ExternalFile } from '@/lib/ports/externalFiles';
import type { BackupManifest } from '@/lib/transfer/backupManifest';
import { getBundleRecord, type Bundle } from '@/lib/transfer/bundle';
import { areBundlesEqual } from '@/lib/transfer/bundleEquality';
import { decodeFile } from '@/lib/transfer/decodeFile';
import { BACKUP_FORMAT } from '@/lib/transfer/fileFormat';

import { copyBundle, storeBundle } from '../bundles';
import type { ServiceContext } from '../context';
import { recordError } from '../diagnostics';
import { readExternalFile } from '../externalFiles';
import { saveSettings } from '../settings';
import type { RestorePreview } from './findBackups';
import { findStoredBundle } from './storedBundle';

/** `copied`: the device has a different version. `unchanged`: it has this version or its copy. */
export type RestoreOutcome = 'added' | 'copied' | 'unchanged';

export type RestoreResult = {
  counts: Record<RestoreOutcome, RecordCounts>;
  /** The files that are missing, unreadable or damaged. */
  failedFileNames: string[];
  isAborted: boolean;
};

async function restoreManifest(
  context: ServiceContext,
  { settings, formCounters }: BackupManifest
): Promise<void> {
  await context.database.write(async (connection) => {
    for (const counter of formCounters) await raiseFormCounter(connection, counter);
  });
  const changedSettings = await context.database.read(readChangedSettings);
  const restoredNames = settingsSchema
    .keyof()
    .options.filter(
      (name) =>
        name in settings && settings[name] !== DEFAULT_SETTINGS[name] && !(name in changedSettings)
    );
  await saveSettings(
    context,
    Object.fromEntries(restoredNames.map((name) => [name, settings[name]]))
  );
}

/** Prevents a restored number from being used again when no manifest supplies the counters. */
async function reserveFormNumber(connection: SqlConnection, bundle: Bundle): Promise<void> {
  if (bundle.kind !== 'form') return;
  const { template, sequenceNumber, isImported } = bundle.form;
  if (isImported || sequenceNumber === null || template.numberPrefix === undefined) return;
  await raiseFormCounter(connection, { prefix: template.numberPrefix, lastNumber: sequenceNumber });
}

async function restoreBundle(context: ServiceContext, bundle: Bundle): Promise<RestoreOutcome> {
  const record = getBundleRecord(bundle);
  const storedBundle = await findStoredBundle(context, { kind: bundle.kind, id: record.id });
  if (!storedBundle) {
    await storeBundle(context, bundle, (connection) => reserveFormNumber(connection, bundle));
    return 'added';
  }
  if (areBundlesEqual(bundle, storedBundle)) return 'unchanged';
  if (await context.database.read((connection) => hasRestoredCopy(connection, record))) {
    return 'unchanged';
  }
  const copy = copyBundle(context, bundle);
  await storeBundle(context, copy, (connection) =>
    insertRestoredCopy(connection, record, getBundleRecord(copy).id)
  );
  return 'copied';
}

async function readBackupFile(context: ServiceContext, file: ExternalFile): Promise<Bundle | null> {
  try {
    return await decodeFile(context, await readExternalFile(file, BACKUP_FORMAT), BACKUP_FORMAT);
  } catch (error) {
    await recordError(context, 'readBackupFile', error);
    return null;
  }
}

/**
 * Adds what the device lacks, and never overwrites or deletes. Each record has its own transaction,
 * so after an abort or a failed write, a second call adds the remainder.
 */
export async function restoreBackup(
  context: ServiceContext,
  { manifest, files, missingFileNames }: RestorePreview,
  { onProgress, signal }: ProgressOptions = {}
): Promise<RestoreResult> {
  const counts = {
    added: { template: 0, form: 0 },
    copied: { template: 0, form: 0 },
    unchanged: { template: 0, form: 0 },
  };
  const failedFileNames = [...missingFileNames];
  if (manifest) await restoreManifest(context, manifest);
  for (const [index, file] of files.entries()) {
    await yieldToEventLoop();
    if (signal?.aborted) return { counts, failedFileNames, isAborted: true };
    const bundle = await readBackupFile(context, file);
    if (bundle) {
      const outcome = await restoreBundle(context, bundle);
      counts[outcome][bundle.kind] += 1;
    } else {
      failedFileNames.push(file.name);
    }
    onProgress?.(index + 1);
  }
  return { counts, failedFileNames, isAborted: false };
}
