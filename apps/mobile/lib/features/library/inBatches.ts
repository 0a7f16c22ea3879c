const AT_ONCE = 25;

/** Works on many documents side by side, so that they share trips to the disk and redraws. */
export async function inBatches<Item>(
  items: Item[],
  change: (item: Item) => Promise<void>,
): Promise<void> {
  for (let start = 0; start < items.length; start += AT_ONCE) {
    await Promise.all(items.slice(start, start + AT_ONCE).map((item) => change(item)));
  }
}
