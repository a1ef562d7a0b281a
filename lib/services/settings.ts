import { deleteDiagnosticEvents } from '@/lib/database/diagnosticsRepository';
import { readSettings, writeSettings } from '@/lib/database/settingsRepository';
import type { Settings } from '@/lib/domain/settings';

import type { ServiceContext } from './context';

/** Stores `changes` and returns all settings. Switching diagnostics off erases the log. */
export function saveSettings(
  context: ServiceContext,
  changes: Partial<Settings>
): Promise<Settings> {
  return context.database.write(async (connection) => {
    await writeSettings(connection, changes);
    if (changes.diagnosticsEnabled === false) await deleteDiagnosticEvents(connection);
    return readSettings(connection);
  });
}
