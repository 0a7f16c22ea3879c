import { createGrey, type GreyRaster } from '../image/raster';
import { type Bounds, extend } from './bounds';

/** 1 where there is ink, else 0. */
export type InkMask = GreyRaster;

/** A connected patch of ink: a letter, part of one, or several that touch. */
export interface Blot extends Bounds {
  area: number;
}

const CELL_BITS = 3;
/** Anything fainter is the paper's grain, or print showing through from its other side. */
const FAINTEST_INK = 36;
const SHARE_OF_DARKEST = 0.45;

/** Marks what is dark for its surroundings on an evenly lit page, so faint print counts too. */
export function findInk(page: GreyRaster): InkMask {
  const { width, height, data } = page;
  const columns = (width >> CELL_BITS) + 3;
  const darkest = new Uint8Array(columns * ((height >> CELL_BITS) + 3)).fill(255);
  for (let y = 0, i = 0; y < height; y++) {
    const row = ((y >> CELL_BITS) + 1) * columns + 1;
    for (let x = 0; x < width; x++, i++) {
      const cell = row + (x >> CELL_BITS);
      if (data[i] < darkest[cell]) darkest[cell] = data[i];
    }
  }

  const limits = new Uint8Array(darkest.length);
  for (let cell = columns + 1; cell < limits.length - columns - 1; cell++) {
    let low = 255;
    for (let near = cell - columns; near <= cell + columns; near += columns) {
      low = Math.min(low, darkest[near - 1], darkest[near], darkest[near + 1]);
    }
    limits[cell] = 255 - Math.max(FAINTEST_INK, (255 - low) * SHARE_OF_DARKEST);
  }

  const ink = createGrey(page);
  const marks = ink.data;
  for (let y = 0, i = 0; y < height; y++) {
    const row = ((y >> CELL_BITS) + 1) * columns + 1;
    for (let x = 0; x < width; x++, i++) {
      if (data[i] < limits[row + (x >> CELL_BITS)]) marks[i] = 1;
    }
  }
  return ink;
}

interface Run extends Blot {
  parent: Run | null;
}

function rootOf(run: Run): Run {
  let root = run;
  while (root.parent) root = root.parent;
  return root;
}

function unite(a: Run, b: Run): void {
  if (a === b) return;
  const [larger, smaller] = a.area >= b.area ? [a, b] : [b, a];
  smaller.parent = larger;
  larger.area += smaller.area;
  extend(larger, smaller);
}

export function findBlots({ width, height, data }: InkMask): Blot[] {
  const runs: Run[] = [];
  let above: { left: number; right: number; run: Run }[] = [];
  for (let y = 0; y < height; y++) {
    const row = data.subarray(y * width, (y + 1) * width);
    const here: typeof above = [];
    for (let left = row.indexOf(1), first = 0; left >= 0;) {
      let right = left + 1;
      while (right < width && row[right]) right++;
      const run = { left, right, top: y, bottom: y + 1, area: right - left, parent: null };
      while (first < above.length && above[first].right < left) first++;
      for (let i = first; i < above.length && above[i].left <= right; i++) {
        unite(rootOf(above[i].run), rootOf(run));
      }
      here.push({ left, right, run });
      if (!run.parent) runs.push(run);
      left = row.indexOf(1, right);
    }
    above = here;
  }
  return runs.filter(({ parent }) => !parent);
}
