/** Maps any integer `index` into the range from 0 to `count - 1`. */
export function wrapIndex(index: number, count: number): number {
  return ((index % count) + count) % count;
}

/** Reads a ring of items, in which index -1 is the last item and `items.length` is the first. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[wrapIndex(index, items.length)];
  if (item === undefined) throw new RangeError(`items has no item at index ${index}`);
  return item;
}
