import { AppError } from '@/lib/domain/errors';
import type { Template, TemplateSummary } from '@/lib/domain/template/template';
import type { SqlConnection } from '@/lib/ports/database';

import { listSections, replaceSections } from './sectionRepository';
import { insertRows, updateRow } from './statements';

type TemplateRow = Pick<Template, 'id' | 'name' | 'description' | 'icon' | 'version'> & {
  is_built_in: number;
  header_title: string;
  header_subtitle: string;
  logo_path: string | null;
  footer_items: string;
  accent_color: string;
  title_field_id: string | null;
  number_prefix: string | null;
  created_at: string;
  updated_at: string;
};

function toTemplateRow(template: Template): TemplateRow {
  return {
    id: template.id,
    name: template.name,
    description: template.description,
    icon: template.icon,
    is_built_in: Number(template.isBuiltIn),
    version: template.version,
    header_title: template.header.title,
    header_subtitle: template.header.subtitle,
    logo_path: template.header.logoPath,
    footer_items: JSON.stringify(template.footerItems),
    accent_color: template.accentColor,
    title_field_id: template.titleFieldId ?? null,
    number_prefix: template.numberPrefix ?? null,
    created_at: template.createdAt,
    updated_at: template.updatedAt,
  };
}

async function findTemplateRow(
  connection: SqlConnection,
  id: string
): Promise<TemplateRow | undefined> {
  const [row] = await connection.query<TemplateRow>('SELECT * FROM templates WHERE id = ?', [id]);
  return row;
}

export async function findTemplate(
  connection: SqlConnection,
  id: string
): Promise<Template | null> {
  const row = await findTemplateRow(connection, id);
  if (!row) return null;
  return {
    id,
    name: row.name,
    description: row.description,
    icon: row.icon,
    isBuiltIn: Boolean(row.is_built_in),
    version: row.version,
    header: { title: row.header_title, subtitle: row.header_subtitle, logoPath: row.logo_path },
    footerItems: JSON.parse(row.footer_items),
    accentColor: row.accent_color,
    titleFieldId: row.title_field_id ?? undefined,
    numberPrefix: row.number_prefix ?? undefined,
    sections: await listSections(connection, id),
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}

export async function getTemplate(connection: SqlConnection, id: string): Promise<Template> {
  const template = await findTemplate(connection, id);
  if (!template) throw new AppError('templateNotFound', `no template with id=${id}`);
  return template;
}

/** The user's templates by name, then the ready-made ones in the order in which they were seeded. */
export async function listTemplateSummaries(connection: SqlConnection): Promise<TemplateSummary[]> {
  const rows = await connection.query<Omit<TemplateSummary, 'isBuiltIn'> & { isBuiltIn: number }>(
    `SELECT id, name, description, icon, version, is_built_in AS isBuiltIn,
       (SELECT count(*) FROM sections WHERE template_id = templates.id) AS sectionCount,
       (SELECT count(*) FROM fields WHERE template_id = templates.id) AS fieldCount
     FROM templates
     ORDER BY is_built_in, CASE WHEN is_built_in THEN rowid END, name COLLATE NOCASE`
  );
  return rows.map((row) => ({ ...row, isBuiltIn: Boolean(row.isBuiltIn) }));
}

function assertNotBuiltIn(row: TemplateRow | undefined): void {
  if (row?.is_built_in) throw new AppError('templateReadOnly', `template id=${row.id} is built in`);
}

/** Only another built-in template, which seeding supplies, can replace a built-in one. */
export async function upsertTemplate(connection: SqlConnection, template: Template): Promise<void> {
  const existingRow = await findTemplateRow(connection, template.id);
  if (!template.isBuiltIn) assertNotBuiltIn(existingRow);
  // INSERT OR REPLACE would delete the row first, which sets its forms' template_id to NULL.
  if (existingRow) await updateRow(connection, 'templates', template.id, toTemplateRow(template));
  else await insertRows(connection, 'templates', [toTemplateRow(template)]);
  await replaceSections(connection, template.id, template.sections);
}

export async function deleteTemplateRow(connection: SqlConnection, id: string): Promise<void> {
  assertNotBuiltIn(await findTemplateRow(connection, id));
  await connection.run('DELETE FROM templates WHERE id = ?', [id]);
}
