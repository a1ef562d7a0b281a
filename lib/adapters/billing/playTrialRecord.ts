import type { FlagStore } from '@/lib/ports/database';

// A Play purchase has no expiry, trial flag or offer id, so the device records the trial length of
// the offer that it bought. Without a record the subscription works, and has no date to show.
const TRIAL_RECORD_KEY = 'playTrialRecord';

/** `purchaseToken` is null until Play has listed the purchase. */
type TrialRecord = { trialDayCount: number; purchaseToken: string | null };

async function readRecord(flags: FlagStore): Promise<TrialRecord | null> {
  return JSON.parse((await flags.getItem(TRIAL_RECORD_KEY)) ?? 'null');
}

function writeRecord(flags: FlagStore, record: TrialRecord | null): Promise<void> {
  return flags.setItem(TRIAL_RECORD_KEY, JSON.stringify(record));
}

/**
 * Call it before the billing flow, during which Android may end the process. Returns a function
 * that restores the previous record.
 */
export async function recordTrialLength(
  flags: FlagStore,
  trialDayCount: number
): Promise<() => Promise<void>> {
  const previousRecord = await readRecord(flags);
  await writeRecord(flags, { trialDayCount, purchaseToken: null });
  return () => writeRecord(flags, previousRecord);
}

/** Binds an unbound record to `purchaseToken`. Returns that purchase's trial days, or null if unknown. */
export async function resolveTrialLength(
  flags: FlagStore,
  purchaseToken: string
): Promise<number | null> {
  const record = await readRecord(flags);
  if (record?.purchaseToken === null) {
    await writeRecord(flags, { ...record, purchaseToken });
    return record.trialDayCount;
  }
  return record?.purchaseToken === purchaseToken ? record.trialDayCount : null;
}
