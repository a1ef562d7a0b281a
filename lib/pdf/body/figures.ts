import { formatInstant } from '@/lib/domain/dates';
import type { EvaluatedField } from '@/lib/domain/form/evaluation';
import type { Attachment, Form } from '@/lib/domain/form/form';
import { CHANGED_AFTER_SIGNING_TEXT } from '@/lib/domain/form/signatures';
import { collapseWhitespace } from '@/lib/domain/text';

import { html, type Html } from '../html';
import type { Size } from '../pageGeometry';
import { listVisibleAttachments } from '../printImages';
import { groupAdjacent, type Block } from './blocks';
import type { BodyContext } from './bodyContext';
import { renderEmptyValue } from './values';

/** The points that a scan leaves free on its page, for its headings and caption. */
const SCAN_CLEARANCE = 110;

export function renderPlaceholder(name: string): Html {
  return html`<div class="placeholder small">${name} not available</div>`;
}

/** Returns "Photo 3" or "Scan 1". Each kind is numbered through the whole form. */
export function getFigureName(form: Form, attachment: Attachment): string {
  const figures = listVisibleAttachments(form).filter(({ kind }) => kind === attachment.kind);
  return `${attachment.kind === 'scan' ? 'Scan' : 'Photo'} ${figures.indexOf(attachment) + 1}`;
}

/** A photo fits a square as wide as its column, and a scan fits the page. */
function getWidthPercent(kind: Attachment['kind'], image: Size, contentSize: Size): string {
  const maxHeightRatio =
    kind === 'scan' ? (contentSize.height - SCAN_CLEARANCE) / contentSize.width : 1;
  return (100 * Math.min(1, (maxHeightRatio * image.width) / image.height)).toFixed(2);
}

function renderFigure({ form, images, contentSize }: BodyContext, attachment: Attachment): Html {
  const name = getFigureName(form, attachment);
  const caption = collapseWhitespace(attachment.caption);
  const image = images.get(attachment.filePath);
  const picture = image
    ? html`<img src="${image.uri}" style="width: ${getWidthPercent(attachment.kind, image, contentSize)}%">`
    : renderPlaceholder('Image');
  return html`<figure class="${attachment.kind}">
    ${picture}
    <figcaption class="text small">${name}${caption && html` · <bdi>${caption}</bdi>`}</figcaption>
  </figure>`;
}

/** Photos go two to a row, and each scan has its own. */
export function renderFigureRows(context: BodyContext, attachments: Attachment[]): Block[] {
  const rows = groupAdjacent(
    attachments,
    (row, { kind }) => row.length === 1 && row[0].kind === 'photo' && kind === 'photo'
  );
  return rows.map((row) => ({
    kind: 'figure',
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
    ${signedAt && html`<div class="small">Signed ${signedAt}</div>`}
    ${signature?.isChangedAfterSigning && html`<div class="small warning">${CHANGED_AFTER_SIGNING_TEXT}</div>`}
  </div>`;
}

export function renderSignatureRow(context: BodyContext, items: EvaluatedField[]): Block {
  const signatures = items.map((item) => renderSignature(context, item));
  return { kind: 'atomic', content: html`<div class="signatures">${signatures}</div>` };
}
