import type { Grid } from './grid';

/** The indexes of some cells of a grid that touch side by side. */
export type Patch = Int32Array;

/** The patches of cells that are not zero. */
export function patchesOf({ width, data }: Grid): Patch[] {
  const waiting = data.slice();
  const queue = new Int32Array(data.length);
  const patches: Patch[] = [];
  let end = 0;
  const visit = (i: number): void => {
    if (waiting[i] === 0) return;
    waiting[i] = 0;
    queue[end++] = i;
  };
  for (let seed = 0; seed < data.length; seed++) {
    const start = end;
    visit(seed);
    for (let next = start; next < end; next++) {
      const i = queue[next];
      if (i % width > 0) visit(i - 1);
      if (i % width < width - 1) visit(i + 1);
      if (i >= width) visit(i - width);
      if (i + width < data.length) visit(i + width);
    }
    if (end > start) patches.push(queue.subarray(start, end));
  }
  return patches;
}

export function meanOver({ data }: Grid, patch: Patch): number {
  let sum = 0;
  for (let i = 0; i < patch.length; i++) sum += data[patch[i]];
  return sum / patch.length;
}

export function leastOver({ data }: Grid, patch: Patch): number {
  return patch.reduce((least, i) => Math.min(least, data[i]), Infinity);
}

export function touchesEdge({ width, data }: Grid, patch: Patch): boolean {
  return patch.some((i) => i < width || i >= data.length - width || (i + 1) % width < 2);
}
