export function meanOf<Item>(items: Item[], measure: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + measure(item), 0) / items.length;
}

/** Squeezes any amount between -1 and 1, so that no one cue drowns the rest. `half` gives 0.5. */
export function saturate(amount: number, half: number): number {
  return amount / (Math.abs(amount) + half);
}
