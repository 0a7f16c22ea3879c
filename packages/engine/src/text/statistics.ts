export function sumOf<Item>(items: Item[], value: (item: Item) => number): number {
  return items.reduce((total, item) => total + value(item), 0);
}

/** The value that has half of the items' weight below it. 0 for no items. */
export function medianOf<Item>(
  items: Item[],
  value: (item: Item) => number,
  weight: (item: Item) => number = () => 1,
): number {
  let remaining = sumOf(items, weight) / 2;
  for (const item of items.toSorted((a, b) => value(a) - value(b))) {
    remaining -= weight(item);
    if (remaining < 0) return value(item);
  }
  return 0;
}

/** The item with the highest score above zero. */
export function bestOf<Item>(items: Item[], score: (item: Item) => number): Item | undefined {
  let best: Item | undefined;
  let highest = 0;
  for (const item of items) {
    const value = score(item);
    if (value > highest) [best, highest] = [item, value];
  }
  return best;
}
