import type { EvaluatedField } from '@/lib/domain/form/evaluation';

import { html, type Html } from '../html';
import { createBreakableBlock, estimateLineCount, groupAdjacent, type Block } from './blocks';
import type { BodyContext } from './bodyContext';
import { renderFigureRows, renderSignatureRow } from './figures';
import { getValueText, renderFlagNote, renderStatementText, renderValue } from './values';

// In characters.
const VALUE_COLUMN_LINE_LENGTH = 58;
const FULL_WIDTH_LINE_LENGTH = 100;

const MAX_ATOMIC_LINE_COUNT = 7;
const MAX_MERGED_BLOCK_COUNT = 6;

/** True for a text of up to two lines, or a few short ones such as an address. */
function fitsValueColumn(text: string): boolean {
  return (
    text.length <= 2 * VALUE_COLUMN_LINE_LENGTH &&
    estimateLineCount(text, VALUE_COLUMN_LINE_LENGTH) <= MAX_ATOMIC_LINE_COUNT
  );
}

function renderLabelHeading({ field }: EvaluatedField): Block {
  return {
    kind: 'keepWithNext',
    content: html`<div class="text muted top-label">${field.label}</div>`,
  };
}

function renderLongText(text: string, isRuled: boolean): Block {
  const content = html`<div class="text long-text ${isRuled && 'ruled'}">${text}</div>`;
  const isAtomic = estimateLineCount(text, FULL_WIDTH_LINE_LENGTH) <= MAX_ATOMIC_LINE_COUNT;
  return isAtomic ? { kind: 'atomic', content } : createBreakableBlock(content);
}

function renderRow(item: EvaluatedField, value: Html, isRuled: boolean): Html {
  return html`<div class="row ${isRuled && 'ruled'}">
    <div class="text muted label">${item.field.label}${renderStatementText(item)}</div>
    <div class="value">${value}</div>
  </div>`;
}

/** The row is the heading of a long note and of the photos, if it has any. */
function renderFail(context: BodyContext, item: EvaluatedField): Block[] {
  const { locale } = context;
  const note = item.note.trim();
  const isNoteInRow = fitsValueColumn(note);
  const figureRows = renderFigureRows(context, item.attachments);
  const details = isNoteInRow
    ? figureRows
    : [renderLongText(note, figureRows.length === 0), ...figureRows];
  const hasDetails = details.length > 0;
  const value = html`${renderValue(item, locale)}${isNoteInRow && renderFlagNote(item, locale)}`;
  return [
    { kind: hasDetails ? 'keepWithNext' : 'atomic', content: renderRow(item, value, !hasDetails) },
    ...details,
  ];
}

function renderField(context: BodyContext, item: EvaluatedField, isTotal: boolean): Block[] {
  const { locale } = context;
  if (item.field.type === 'heading') {
    return [
      {
        kind: 'keepWithNext',
        content: html`<h3 class="text ruled">${item.field.label}</h3>${renderStatementText(item)}`,
      },
    ];
  }
  if (item.flag === 'fail') return renderFail(context, item);
  if (item.attachments.length > 0) {
    return [renderLabelHeading(item), ...renderFigureRows(context, item.attachments)];
  }
  const text = getValueText(item, locale);
  if (!fitsValueColumn(text)) return [renderLabelHeading(item), renderLongText(text, true)];
  const value = html`<div class="${isTotal && 'total'}">${renderValue(item, locale)}</div>
    ${renderFlagNote(item, locale)}`;
  return [{ kind: 'atomic', content: renderRow(item, value, true) }];
}

/** The last calculation of `items`, if it is a sum. */
function findTotal(items: EvaluatedField[]): EvaluatedField | undefined {
  const item = items.findLast(({ field }) => field.type === 'calculation');
  const isSum = item?.field.type === 'calculation' && item.field.calculation.operation === 'sum';
  return isSum ? item : undefined;
}

function isSignature({ field }: EvaluatedField): boolean {
  return field.type === 'signature';
}

/** Keeps a short list of blocks, such as the totals or the sign-off, on one page. */
function mergeIfShort(blocks: Block[]): Block[] {
  const isShort =
    blocks.length <= MAX_MERGED_BLOCK_COUNT && blocks.every(({ kind }) => kind !== 'tall');
  const lastKind = blocks.at(-1)?.kind;
  if (!isShort || lastKind !== 'atomic') return blocks;
  return [{ kind: 'atomic', content: html`${blocks.map(({ content }) => content)}` }];
}

/** One field below another, except that adjacent signatures go two to a row. */
export function renderFields(context: BodyContext, items: EvaluatedField[]): Block[] {
  const total = findTotal(items);
  const groups = groupAdjacent(
    items,
    (group, item) => group.length === 1 && isSignature(group[0]) && isSignature(item)
  );
  const blocks: Block[] = [];
  for (const group of groups) {
    const [item] = group;
    if (isSignature(item)) {
      // A page of signatures alone would not show what was signed.
      const previousBlock = blocks.at(-1);
      if (previousBlock?.kind === 'atomic') {
        blocks[blocks.length - 1] = { ...previousBlock, kind: 'keepWithNext' };
      }
      blocks.push(renderSignatureRow(context, group));
    } else {
      blocks.push(...renderField(context, item, item === total));
    }
  }
  return mergeIfShort(blocks);
}
