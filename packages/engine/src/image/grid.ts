import { clamp } from '../geometry/quad';
import type { Size } from '../model/plane';
import { greater } from './raster';

/** A coarse map of a page: one number for each square cell of pixels. */
export interface Grid extends Size {
  data: Float32Array;
}

export function createGrid({ width, height }: Size, value = 0): Grid {
  return { width, height, data: new Float32Array(width * height).fill(value) };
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

/** The bits of numbers that are not negative sort as the numbers do, and flipped, the other way. */
function extremeOfNine({ width, height, data }: Grid, flip: number): Grid {
  const result = createGrid({ width, height });
  const [from, to] = [new Int32Array(data.buffer), new Int32Array(result.data.buffer)];
  for (let y = 0; y < height; y++) {
    const [up, down] = [y > 0 ? width : 0, y < height - 1 ? width : 0];
    let before = 0;
    let here = 0;
    for (let x = 0, i = y * width; x < width; x++, i++) {
      const after = greater(greater(from[i - up] ^ flip, from[i + down] ^ flip), from[i] ^ flip);
      const pair = greater(here, after);
      if (x > 0) to[i - 1] = greater(before, pair) ^ flip;
      to[i] = pair ^ flip;
      before = here;
      here = after;
    }
  }
  return result;
}

/** The highest value within the radius. No value may be negative. */
export function dilate(grid: Grid, radius: number): Grid {
  return radius === 0 ? grid : dilate(extremeOfNine(grid, 0), radius - 1);
}

export function erode(grid: Grid, radius: number): Grid {
  return radius === 0 ? grid : erode(extremeOfNine(grid, 0x7fffffff), radius - 1);
}

/** The mean of each cell and its eight neighbours. */
export function blur({ width, height, data }: Grid): Grid {
  const result = createGrid({ width, height });
  for (let y = 0, i = 0; y < height; y++) {
    const [up, down] = [y > 0 ? width : 0, y < height - 1 ? width : 0];
    let here = data[i - up] + data[i] + data[i + down];
    let before = here;
    for (let x = 1; x <= width; x++, i++) {
      const after = x < width ? data[i + 1 - up] + data[i + 1] + data[i + 1 + down] : here;
      result.data[i] = (before + here + after) / 9;
      before = here;
      here = after;
    }
  }
  return result;
}

/** Fills dark details up to twice the radius wide, and leaves slopes and steps where they are. */
export function close(grid: Grid, radius: number): Grid {
  return erode(dilate(grid, radius), radius);
}

/** A few thousand of the values, evenly spread. */
export function sampleOf(values: ArrayLike<number>): Float32Array {
  const step = (values.length >> 12) | 1;
  return new Float32Array(Math.ceil(values.length / step)).map((_, i) => values[i * step]);
}

/** The value that this share of the values lie under. */
export function quantile(values: ArrayLike<number>, share: number): number {
  const sample = sampleOf(values);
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

/** A grid of half the size, of weighted means. Where no cell has any weight, the mean is 0. */
export function halve({ width, height, data }: Grid, weights?: Grid): Grid {
  const result = createGrid(inCells({ width, height }, 2));
  const [sums, totals] = [result.data, createGrid(result).data];
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0, row = (y >> 1) * result.width; x < width; x++, i++) {
      const weight = weights ? weights.data[i] : 1;
      sums[row + (x >> 1)] += weight * data[i];
      totals[row + (x >> 1)] += weight;
    }
  }
  for (let i = 0; i < sums.length; i++) sums[i] /= totals[i] || 1;
  return result;
}

/** Keeps the cells where `known` is not zero, and blends them smoothly across all the others. */
export function fillGaps(grid: Grid, known: Grid): Grid {
  if (!known.data.includes(0) || grid.data.length === 1) return grid;
  const coarse = fillGaps(halve(grid, known), halve(known));
  const data = grid.data.slice();
  for (let y = 0, i = 0; y < grid.height; y++) {
    for (let x = 0; x < grid.width; x++, i++) {
      if (known.data[i] === 0) data[i] = valueAt(coarse, x / 2 - 0.25, y / 2 - 0.25);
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
