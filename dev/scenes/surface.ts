import type { Size } from '@flatleaf/engine/model/plane';

export type Surface = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

/** Makes a blank canvas. It is handed in, so that scenes can be drawn in a browser and in Node. */
export type NewSurface = (size: Size) => Surface;

/** Gives the next number from `low` up to `high`. */
export type Random = (low?: number, high?: number) => number;

export function seededRandom(seed: number): Random {
  let state = Math.imul(seed, 0x2c1b3c6d);
  return (low = 0, high = 1) => {
    state = (state + 0x9e3779b9) | 0;
    const once = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    const twice = Math.imul(once ^ (once >>> 15), 0x735a2d97);
    return low + ((high - low) * ((twice ^ (twice >>> 15)) >>> 0)) / 2 ** 32;
  };
}

export function shuffled<Item>(items: readonly Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, rank: random() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}
