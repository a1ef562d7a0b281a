import type { Section } from '@/lib/domain/template/template';
import type { SqlConnection } from '@/lib/ports/database';

import { insertRows } from './statements';

type TemplatePartRow = { template_id: string; id: string; position: number };
type SectionRow = TemplatePartRow & {
  title: string;
  is_repeatable: number;
  visibility_condition: string | null;
};
type FieldRow = TemplatePartRow & {
  section_id: string;
  type: string;
  label: string;
  is_required: number;
  properties: string;
};

/** Returns the template's sections with their fields, in display order. */
export async function listSections(
  connection: SqlConnection,
  templateId: string
): Promise<Section[]> {
  const sectionRows = await connection.query<SectionRow>(
    'SELECT * FROM sections WHERE template_id = ? ORDER BY position',
    [templateId]
  );
  const fieldRows = await connection.query<FieldRow>(
    'SELECT * FROM fields WHERE template_id = ? ORDER BY position',
    [templateId]
  );
  const sectionsById = new Map<string, Section>();
  for (const row of sectionRows) {
    sectionsById.set(row.id, {
      id: row.id,
      title: row.title,
      isRepeatable: Boolean(row.is_repeatable),
      visibilityCondition: row.visibility_condition
        ? JSON.parse(row.visibility_condition)
        : undefined,
      fields: [],
    });
  }
  for (const { id, type, label, is_required, properties, section_id } of fieldRows) {
    const field = { id, type, label, required: Boolean(is_required), ...JSON.parse(properties) };
    sectionsById.get(section_id)?.fields.push(field);
  }
  return Array.from(sectionsById.values());
}

export async function replaceSections(
  connection: SqlConnection,
  templateId: string,
  sections: Section[]
): Promise<void> {
  const sectionRows = sections.map((section, position): SectionRow => ({
    template_id: templateId,
    id: section.id,
    position,
    title: section.title,
    is_repeatable: Number(section.isRepeatable),
    visibility_condition: section.visibilityCondition
      ? JSON.stringify(section.visibilityCondition)
      : null,
  }));
  const fieldRows = sections.flatMap((section) =>
    section.fields.map(({ id, type, label, required, ...properties }, position): FieldRow => ({
      template_id: templateId,
      id,
      section_id: section.id,
      position,
      type,
      label,
      is_required: Number(required),
      properties: JSON.stringify(properties),
    }))
  );
  await connection.run('DELETE FROM sections WHERE template_id = ?', [templateId]);
  await insertRows(connection, 'sections', sectionRows);
  await insertRows(connection, 'fields', fieldRows);
}
