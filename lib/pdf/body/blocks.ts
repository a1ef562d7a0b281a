import { html, type Html } from '../html';

/** A unit of pagination. */
export type Block =
  /** Such as a heading. It is on the page where the block after it starts. */
  | { kind: 'keepWithNext'; content: Html }
  /** Short, and never split between pages. */
  | { kind: 'atomic'; content: Html }
  /** Needs the CSS length `startHeight` on the page where it starts. */
  | { kind: 'tall'; content: Html; startHeight: string };

/** For text or a table that may continue on the next page. */
export function createBreakableBlock(content: Html): Block {
  return { kind: 'tall', content, startHeight: '130px' };
}

/**
 * WebKit ignores `break-after: avoid`, so `keepWithNext` blocks share an unbreakable box with an
 * atomic block. It does not move a box around a tall block, so there they reserve room for it.
 */
export function joinBlocks(blocks: Block[]): Html {
  const groups: Html[] = [];
  let leading: Html[] = [];
  for (const block of blocks) {
    if (block.kind === 'keepWithNext') {
      leading.push(block.content);
      continue;
    }
    if (block.kind === 'atomic') {
      groups.push(html`<div class="unbreakable">${leading}${block.content}</div>`);
    } else if (leading.length > 0) {
      const style = `--room: ${block.startHeight}`;
      groups.push(html`<div class="reserve-room" style="${style}">${leading}</div>`, block.content);
    } else {
      groups.push(block.content);
    }
    leading = [];
  }
  return html`${groups}${leading}`;
}

/** Splits `items` into runs. An item joins the run before it if `canJoin` allows it. */
export function groupAdjacent<Item>(
  items: Item[],
  canJoin: (run: [Item, ...Item[]], item: Item) => boolean
): [Item, ...Item[]][] {
  const runs: [Item, ...Item[]][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && canJoin(run, item)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

/** Only chooses between layouts. The engine does the wrapping, so an error here loses no text. */
export function estimateLineCount(text: string, lineLength: number): number {
  return text
    .split('\n')
    .reduce((count, line) => count + Math.max(1, Math.ceil(line.length / lineLength)), 0);
}
