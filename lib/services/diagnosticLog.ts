import { listDiagnosticEvents } from '@/lib/database/diagnosticsRepository';
import type { DiagnosticEvent } from '@/lib/domain/diagnostics';

import type { ServiceContext } from './context';
import { shareFile } from './sharedFiles';

export function loadDiagnosticLog(context: ServiceContext): Promise<DiagnosticEvent[]> {
  return context.database.read(listDiagnosticEvents);
}

/** Opens the share sheet with the log as a text file. It needs no subscription. */
export async function shareDiagnosticLog(context: ServiceContext): Promise<void> {
  const entries = (await loadDiagnosticLog(context)).map(
    ({ occurredAt, operation, description }) => `${occurredAt} ${operation}\n${description}\n`
  );
  const text = [`Fieldquill ${context.appVersion}\n`, ...entries].join('\n');
  await shareFile(context, {
    name: 'Fieldquill error log',
    extension: 'txt',
    bytes: new TextEncoder().encode(text),
  });
}
