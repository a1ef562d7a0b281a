import { appendDiagnosticEvent } from '@/lib/database/diagnosticsRepository';
import { readSettings } from '@/lib/database/settingsRepository';
import { describeError } from '@/lib/domain/diagnostics';
import type { SqlConnection } from '@/lib/ports/database';

import type { ServiceContext } from './context';

/** Appends `error` to the log on the device, unless diagnostics are off. Never rejects. */
export async function recordError(
  context: ServiceContext,
  operation: string,
  error: unknown
): Promise<void> {
  const event = {
    occurredAt: context.getCurrentTime().toISOString(),
    operation,
    description: describeError(error),
  };
  async function appendIfEnabled(connection: SqlConnection): Promise<void> {
    const { diagnosticsEnabled } = await readSettings(connection);
    if (diagnosticsEnabled) await appendDiagnosticEvent(connection, event);
  }
  try {
    // A notification would repeat the failed query that is being recorded, without end.
    await context.database.write(appendIfEnabled, { isSilent: true });
  } catch {
    // The log cannot record its own failure, which is expected when `error` is a full disk.
  }
}
