import { listRowValueTexts } from '@/lib/domain/form/describeEvaluation';
import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import type { EvaluatedRow, EvaluatedSection } from '@/lib/domain/form/evaluation';

import { buildHtmlDocument, html } from '../html';
import { buildBaseCss, type FontData } from '../styles';
import { joinBlocks, type Block } from './blocks';
import type { BodyContext } from './bodyContext';
import { buildBodyCss } from './bodyStyles';
import { renderFields } from './fields';
import { renderFigureRows } from './figures';
import { renderOverview } from './overview';
import { renderTable } from './table';
import { layOutColumns, type TableColumn } from './tableColumns';

/** `columns` is null for a section that is not printed as a table. */
type SectionLayout = EvaluatedSection & { columns: TableColumn[] | null };

function renderRowBlocks(context: BodyContext, rows: EvaluatedRow[]): Block[] {
  return rows.flatMap((row, index): Block[] => {
    const [name] = listRowValueTexts(row, context.locale);
    const content = html`<div class="row-heading">
      <div class="text strong">${name ?? `Row ${index + 1}`}</div>
      <div class="small">${index + 1} of ${rows.length}</div>
    </div>`;
    return [{ kind: 'keepWithNext', content }, ...renderFields(context, row.fields)];
  });
}

function renderHeading(title: string): Block {
  return { kind: 'keepWithNext', content: html`<h2 class="text">${title.trim()}</h2>` };
}

function renderSection(context: BodyContext, { section, rows, columns }: SectionLayout): Block[] {
  const heading = renderHeading(section.title);
  if (columns) return [heading, renderTable(context, columns, rows)];
  if (section.isRepeatable) return [heading, ...renderRowBlocks(context, rows)];
  return [heading, ...rows.flatMap(({ fields }) => renderFields(context, fields))];
}

/** The images of table cells come last, so that they do not separate a table from its totals. */
function renderTableAttachments(context: BodyContext, layouts: SectionLayout[]): Block[] {
  const attachments = layouts
    .flatMap(({ rows, columns }) => (columns ? rows : []))
    .flatMap(({ fields }) => fields)
    .flatMap((item) => item.attachments);
  if (attachments.length === 0) return [];
  return [renderHeading('Attachments'), ...renderFigureRows(context, attachments)];
}

/** Everything except the footers, as one flowing document. */
export function buildBodyHtml(context: BodyContext, fonts: FontData): string {
  const { form, locale } = context;
  const layouts = getEvaluation(form).sections.map((item) => ({
    ...item,
    columns: item.section.isRepeatable ? layOutColumns(item, locale) : null,
  }));
  const blocks = [
    ...layouts.flatMap((layout) => renderSection(context, layout)),
    ...renderTableAttachments(context, layouts),
  ];
  return buildHtmlDocument(
    buildBaseCss(fonts) + buildBodyCss(form.template.accentColor),
    html`${renderOverview(context)}${joinBlocks(blocks)}`
  );
}
