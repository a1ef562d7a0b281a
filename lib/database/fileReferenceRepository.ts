import type { SqlConnection } from '@/lib/ports/database';

async function queryPaths(
  connection: SqlConnection,
  sql: string,
  values: string[]
): Promise<string[]> {
  const rows = await connection.query<{ path: string }>(sql, [JSON.stringify(values)]);
  return rows.map(({ path }) => path);
}

/** Returns those of `paths` to which no row refers. */
export function filterUnreferencedPaths(
  connection: SqlConnection,
  paths: string[]
): Promise<string[]> {
  return queryPaths(
    connection,
    `SELECT candidate.value AS path FROM json_each(?) AS candidate
     WHERE NOT EXISTS (SELECT 1 FROM attachments WHERE file_path = candidate.value)
       AND NOT EXISTS (SELECT 1 FROM pdf_documents WHERE file_path = candidate.value)
       AND NOT EXISTS (SELECT 1 FROM form_snapshots WHERE logo_path = candidate.value)
       AND NOT EXISTS (SELECT 1 FROM templates WHERE logo_path = candidate.value)`,
    paths
  );
}

/** Returns the paths of the attachments, PDFs and logos of `formIds`. */
export function listFormFilePaths(connection: SqlConnection, formIds: string[]): Promise<string[]> {
  return queryPaths(
    connection,
    `WITH ids AS (SELECT value FROM json_each(?))
     SELECT file_path AS path FROM attachments WHERE form_id IN ids
     UNION SELECT file_path FROM pdf_documents WHERE form_id IN ids
     UNION SELECT logo_path FROM form_snapshots WHERE form_id IN ids AND logo_path IS NOT NULL`,
    formIds
  );
}
