/** `toIndex` is the index of the item after the move. */
export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  return items
    .toSpliced(fromIndex, 1)
    .toSpliced(toIndex, 0, ...items.slice(fromIndex, fromIndex + 1));
}

/** Replaces the item that has the id of `item`, or appends `item` if there is none. */
export function upsertItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  const index = items.findIndex(({ id }) => id === item.id);
  return index < 0 ? [...items, item] : items.with(index, item);
}

/** Removes `item` if it is present, and appends it otherwise. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
