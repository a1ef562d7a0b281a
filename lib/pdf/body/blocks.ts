import { html, type Html } from '../html';

/**
 * A unit of pagination. Only a `breakable` block continues on the next page. A `keepWithNext` block,
 * such as a heading, is on the page where the block after it starts. A `figure` is atomic and tall.
 */
export type Block = { kind: 'keepWithNext' | 'atomic' | 'figure' | 'breakable'; content: Html };

/**
 * WebKit ignores `break-after: avoid`, so `keepWithNext` blocks share an unbreakable box with the
 * next block, or reserve room for its start if it is breakable.
 */
export function joinBlocks(blocks: Block[]): Html {
  const groups: Html[] = [];
  let leading: Html[] = [];
  for (const { kind, content } of blocks) {
    if (kind === 'keepWithNext') {
      leading.push(content);
      continue;
    }
    groups.push(
      kind === 'breakable'
        ? html`<div class="unbreakable reserve-room">${leading}</div>${content}`
        : html`<div class="unbreakable">${leading}${content}</div>`
    );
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
