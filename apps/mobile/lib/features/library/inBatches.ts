const AT_ONCE = 25;

/** Changes many documents side by side, so that the Library is not drawn again after each one. */
export async function inBatches<Item>(
  items: Item[],
  change: (item: Item) => Promise<void>,
): Promise<void> {
  for (let start = 0; start < items.length; start += AT_ONCE) {
    await Promise.all(items.slice(start, start + AT_ONCE).map((item) => change(item)));
  }
}
