import type { FormStatus, FormSummary } from '@/lib/domain/form/form';
import { foldText } from '@/lib/domain/text';
import type { SqlConnection, SqlValue } from '@/lib/ports/database';

export type FormFilter = { searchText?: string; status?: FormStatus; templateId?: string };

type WhereClause = { sql: string; parameters: SqlValue[] };

const NEWEST_FIRST = 'ORDER BY created_at DESC, rowid DESC';

// Bounds the size of the statement when a long text is pasted into the search field.
const MAX_SEARCH_TERM_COUNT = 12;

// One scan of the answers is three times faster than a lookup for each form.
const SEARCH_TERM_CONDITION = `(instr(forms.search_text, ?) OR forms.id IN (
  SELECT form_id FROM field_values WHERE instr(field_values.search_text, ?)))`;

/** Every word of `searchText` must occur in the title, the template name or a visible text answer. */
function buildWhereClause({ searchText = '', status, templateId }: FormFilter): WhereClause {
  const terms = foldText(searchText).split(' ', MAX_SEARCH_TERM_COUNT).filter(Boolean);
  const conditions: WhereClause[] = terms.map((term) => ({
    sql: SEARCH_TERM_CONDITION,
    parameters: [term, term],
  }));
  if (status) conditions.push({ sql: 'status = ?', parameters: [status] });
  if (templateId) conditions.push({ sql: 'template_id = ?', parameters: [templateId] });
  return {
    sql: conditions.map(({ sql }) => sql).join(' AND ') || 'TRUE',
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

export function listFormSummaries(
  connection: SqlConnection,
  filter: FormFilter,
  page: { offset: number; limit: number }
): Promise<FormSummary[]> {
  const where = buildWhereClause(filter);
  return connection.query<FormSummary>(
    `SELECT id, template_id AS templateId, title, status, created_at AS createdAt,
       template_name AS templateName, template_icon AS templateIcon,
       missing_required_count AS missingRequiredCount, flagged_count AS flaggedCount
     FROM forms WHERE ${where.sql} ${NEWEST_FIRST} LIMIT ? OFFSET ?`,
    [...where.parameters, page.limit, page.offset]
  );
}

export async function listFormIds(
  connection: SqlConnection,
  filter: FormFilter
): Promise<string[]> {
  const where = buildWhereClause(filter);
  const rows = await connection.query<{ id: string }>(
    `SELECT id FROM forms WHERE ${where.sql} ${NEWEST_FIRST}`,
    where.parameters
  );
  return rows.map(({ id }) => id);
}

export async function countFormsByStatus(
  connection: SqlConnection,
  filter: FormFilter
): Promise<Record<FormStatus, number>> {
  const where = buildWhereClause(filter);
  const rows = await connection.query<{ status: FormStatus; count: number }>(
    `SELECT status, count(*) AS count FROM forms WHERE ${where.sql} GROUP BY status`,
    where.parameters
  );
  return {
    draft: 0,
    complete: 0,
    ...Object.fromEntries(rows.map(({ status, count }) => [status, count])),
  };
}
