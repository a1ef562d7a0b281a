import type { SqlConnection } from '@/lib/ports/database';

export async function countTemplateForms(
  connection: SqlConnection,
  templateId: string
): Promise<number> {
  const [row] = await connection.query<{ formCount: number }>(
    'SELECT count(*) AS formCount FROM forms WHERE template_id = ?',
    [templateId]
  );
  return row?.formCount ?? 0;
}
