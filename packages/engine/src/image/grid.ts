import { clamp } from '../geometry/quad';
import type { Size } from '../model/plane';

/** A coarse map of a page: one number for each square cell of pixels. */
export interface Grid extends Size {
  data: Float32Array;
}

export function createGrid({ width, height }: Size): Grid {
  return { width, height, data: new Float32Array(width * height) };
}

/** How many cells it takes to cover a size. */
export function inCells({ width, height }: Size, cell: number): Size {
  return { width: Math.ceil(width / cell), height: Math.ceil(height / cell) };
}

export function mapGrid(grid: Grid, change: (value: number, index: number) => number): Grid {
  const result = createGrid(grid);
  const [from, to] = [grid.data, result.data];
  for (let i = 0; i < to.length; i++) to[i] = change(from[i], i);
  return result;
}

/** Combines each cell with its left and right neighbours, and swaps rows for columns. */
function sweep({ width, height, data }: Grid, keep: 'most' | 'least' | 'mean'): Grid {
  const result = createGrid({ width: height, height: width });
  const to = result.data;
  for (let y = 0; y < height; y++) {
    let before = data[y * width];
    let here = before;
    for (let x = 0; x < width; x++) {
      const after = x + 1 < width ? data[y * width + x + 1] : here;
      if (keep === 'mean') to[x * height + y] = (before + here + after) * (1 / 3);
      else if (keep === 'most') to[x * height + y] = Math.max(before, here, after);
      else to[x * height + y] = Math.min(before, here, after);
      before = here;
      here = after;
    }
  }
  return result;
}

function repeatSweep(keep: 'most' | 'least' | 'mean'): (grid: Grid, radius: number) => Grid {
  return (grid, radius) => {
    for (let pass = 0; pass < 2 * radius; pass++) grid = sweep(grid, keep);
    return grid;
  };
}

export const dilate = repeatSweep('most');
export const erode = repeatSweep('least');
export const blur = repeatSweep('mean');

/** Fills dark details up to twice the radius wide, and leaves slopes and steps where they are. */
export function close(grid: Grid, radius: number): Grid {
  return erode(dilate(grid, radius), radius);
}

/** The value that this share of the values lie under, judged on a few thousand of them. */
export function quantile(values: ArrayLike<number>, share: number): number {
  const step = (values.length >> 12) | 1;
  const sample = new Float32Array(Math.ceil(values.length / step)).map((_, i) => values[i * step]);
  return sample.sort()[Math.round(share * (sample.length - 1))];
}

/** Bilinear, with cell centres at whole numbers. */
export function valueAt({ width, height, data }: Grid, column: number, row: number): number {
  const x = clamp(column, 0, width - 1);
  const y = clamp(row, 0, height - 1);
  const u = x - (x | 0);
  const v = y - (y | 0);
  const above = (y | 0) * width + (x | 0);
  const below = v > 0 ? above + width : above;
  const right = u > 0 ? 1 : 0;
  return (
    (data[above] * (1 - u) + data[above + right] * u) * (1 - v) +
    (data[below] * (1 - u) + data[below + right] * u) * v
  );
}

/** A grid of half the size. Each cell is the mean of those of its four that are not NaN. */
export function halve({ width, height, data }: Grid): Grid {
  const sums = createGrid(inCells({ width, height }, 2));
  const counts = new Uint8Array(sums.data.length);
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      if (Number.isNaN(data[i])) continue;
      const at = (y >> 1) * sums.width + (x >> 1);
      sums.data[at] += data[i];
      counts[at]++;
    }
  }
  return mapGrid(sums, (sum, i) => sum / counts[i]);
}

/** Replaces each NaN with a smooth blend of the numbers around it, however far away they are. */
export function fillGaps(grid: Grid): Grid {
  if (grid.data.length === 1) return grid;
  const coarse = fillGaps(halve(grid));
  const data = grid.data.slice();
  for (let y = 0, i = 0; y < grid.height; y++) {
    for (let x = 0; x < grid.width; x++, i++) {
      if (Number.isNaN(data[i])) data[i] = valueAt(coarse, x / 2 - 0.25, y / 2 - 0.25);
    }
  }
  return { width: grid.width, height: grid.height, data };
}

/** Interpolates a grid along one row of pixels, into whole numbers. */
export function spreadRow(grid: Grid, cell: number, y: number, row: Int32Array): void {
  const { width, height, data } = grid;
  const position = clamp((y + 0.5) / cell - 0.5, 0, height - 1);
  const share = position % 1;
  const [above, below] = [Math.floor(position) * width, Math.ceil(position) * width];
  for (let column = 0, x = 0, value = 0; column <= width; column++) {
    const at = Math.min(column, width - 1);
    const next = ((data[above + at] * (1 - share) + data[below + at] * share) * 256) | 0;
    if (column === 0) value = next;
    const step = ((next - value) / cell) | 0;
    const end = Math.min(column * cell + (cell >> 1), row.length);
    for (; x < end; x++, value = (value + step) | 0) row[x] = value >> 8;
    value = next;
  }
}

/** The indexes of each patch of non-zero cells that touch side by side. */
export function patchesOf({ width, data }: Grid): Int32Array[] {
  const waiting = data.slice();
  const queue = new Int32Array(data.length);
  const patches: Int32Array[] = [];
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

/** A grid so many times smaller, holding the highest value of each block. */
export function peaks({ width, height, data }: Grid, block: number): Grid {
  const result = createGrid(inCells({ width, height }, block));
  for (let y = 0, i = 0; y < height; y++) {
    const row = Math.floor(y / block) * result.width;
    for (let x = 0; x < width; x++, i++) {
      const at = row + ((x / block) | 0);
      if (data[i] > result.data[at]) result.data[at] = data[i];
    }
  }
  return result;
}
