import type { DiagnosticEvent } from '@/lib/domain/diagnostics';
import type { SqlConnection } from '@/lib/ports/database';

import { insertRows } from './statements';

const MAX_EVENT_COUNT = 100;

/** Appends `event` and deletes the oldest events beyond `MAX_EVENT_COUNT`. */
export async function appendDiagnosticEvent(
  connection: SqlConnection,
  { occurredAt, operation, description }: DiagnosticEvent
): Promise<void> {
  await insertRows(connection, 'diagnostic_events', [
    { occurred_at: occurredAt, operation, description },
  ]);
  await connection.run(
    'DELETE FROM diagnostic_events WHERE id <= (SELECT max(id) FROM diagnostic_events) - ?',
    [MAX_EVENT_COUNT]
  );
}

/** Returns the events, newest first. */
export function listDiagnosticEvents(connection: SqlConnection): Promise<DiagnosticEvent[]> {
  return connection.query(
    'SELECT occurred_at AS occurredAt, operation, description FROM diagnostic_events ORDER BY id DESC'
  );
}

export function deleteDiagnosticEvents(connection: SqlConnection): Promise<void> {
  return connection.run('DELETE FROM diagnostic_events', []);
}
