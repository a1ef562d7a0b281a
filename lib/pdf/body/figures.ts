import { formatInstant } from '@/lib/domain/dates';
import type { EvaluatedField } from '@/lib/domain/form/evaluation';
import type { Attachment, Form } from '@/lib/domain/form/form';
import { CHANGED_AFTER_SIGNING_TEXT } from '@/lib/domain/form/signatures';
import { collapseWhitespace } from '@/lib/domain/text';

import { html, type Html } from '../html';
import { listVisibleAttachments } from '../printImages';
import { estimateLineCount, groupAdjacent, type Block } from './blocks';
import type { BodyContext } from './bodyContext';
import { renderEmptyValue, renderStatementText } from './values';

/** The points that a scan leaves free on its page, for its headings and caption. */
const SCAN_CLEARANCE = 100;

const PHOTO_COLUMN_PERCENT = 49;
const PLACEHOLDER_SIZE = { width: 3, height: 1 };
const CAPTION_LINE_LENGTH = 55;
const CAPTION_LINE_HEIGHT_PX = 17;

export function renderPlaceholder(name: string): Html {
  return html`<div class="placeholder small">${name} not available</div>`;
}

/** Returns "Photo 3" or "Scan 1". Each kind is numbered through the whole form. */
export function getFigureName(form: Form, attachment: Attachment): string {
  const figures = listVisibleAttachments(form).filter(({ kind }) => kind === attachment.kind);
  return `${attachment.kind === 'scan' ? 'Scan' : 'Photo'} ${figures.indexOf(attachment) + 1}`;
}

/**
 * Lengths are percentages of the content width. A photo fits a square as wide as its column, and a
 * scan fits the page.
 */
function measureFigure(
  { images, contentSize }: BodyContext,
  { kind, filePath }: Attachment
): { columnWidth: number; width: number; height: number } {
  const image = images.get(filePath) ?? PLACEHOLDER_SIZE;
  const columnWidth = kind === 'scan' ? 100 : PHOTO_COLUMN_PERCENT;
  const maxScanHeight = (100 * (contentSize.height - SCAN_CLEARANCE)) / contentSize.width;
  const maxHeight = kind === 'scan' ? maxScanHeight : columnWidth;
  const scale = Math.min(columnWidth / image.width, maxHeight / image.height);
  return { columnWidth, width: image.width * scale, height: image.height * scale };
}

function renderFigure(context: BodyContext, attachment: Attachment): Html {
  const { columnWidth, width } = measureFigure(context, attachment);
  const name = getFigureName(context.form, attachment);
  const caption = collapseWhitespace(attachment.caption);
  const image = context.images.get(attachment.filePath);
  const picture = image
    ? html`<img src="${image.uri}" style="width: ${(100 * width) / columnWidth}%">`
    : renderPlaceholder('Image');
  return html`<figure class="${attachment.kind}" style="width: ${columnWidth}%">
    ${picture}
    <figcaption class="text small">${name}${caption && html` · <bdi>${caption}</bdi>`}</figcaption>
  </figure>`;
}

function getFigureRowHeight(context: BodyContext, row: Attachment[]): string {
  const imageHeight = Math.max(...row.map((item) => measureFigure(context, item).height));
  const lineCount = Math.max(
    ...row.map(({ caption }) => estimateLineCount(caption, CAPTION_LINE_LENGTH))
  );
  // One more line covers the padding.
  return `calc(${imageHeight}% + ${(lineCount + 1) * CAPTION_LINE_HEIGHT_PX}px)`;
}

/** Photos go two to a row, and each scan has its own. */
export function renderFigureRows(context: BodyContext, attachments: Attachment[]): Block[] {
  const rows = groupAdjacent(
    attachments,
    (row, { kind }) => row.length === 1 && row[0].kind === 'photo' && kind === 'photo'
  );
  return rows.map((row) => ({
    kind: 'tall',
    startHeight: getFigureRowHeight(context, row),
    content: html`<div class="figures ${row === rows.at(-1) && 'ruled'}">
      ${row.map((attachment) => renderFigure(context, attachment))}
    </div>`,
  }));
}

function renderSignatureImage({ images }: BodyContext, signature: Attachment): Html {
  const image = images.get(signature.filePath);
  return image ? html`<img src="${image.uri}">` : renderPlaceholder('Signature');
}

function renderSignature(context: BodyContext, item: EvaluatedField): Html {
  const [signature] = item.attachments;
  const signedAt = signature && formatInstant(signature.createdAt, 'datetime', context.locale);
  return html`<div class="signature">
    <div class="signature-line">
      ${signature ? renderSignatureImage(context, signature) : renderEmptyValue(item)}
    </div>
    <div class="text strong">${item.field.label}</div>
    ${renderStatementText(item)}
    ${signedAt && html`<div class="small">Signed ${signedAt}</div>`}
    ${signature?.isChangedAfterSigning && html`<div class="small warning">${CHANGED_AFTER_SIGNING_TEXT}</div>`}
  </div>`;
}

export function renderSignatureRow(context: BodyContext, items: EvaluatedField[]): Block {
  const signatures = items.map((item) => renderSignature(context, item));
  return { kind: 'atomic', content: html`<div class="signatures">${signatures}</div>` };
}
