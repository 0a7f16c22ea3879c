import { createGrid, erode, type Grid, inCells, quantile } from '../image/grid';
import { clamp } from '../geometry/quad';
import { createGrey, type GreyRaster } from '../image/raster';
import { type Bounds, extend } from './bounds';

/** 1 where there is ink, else 0. */
export type InkMask = GreyRaster;

/** A connected patch of ink: a letter, part of one, or several that touch. */
export interface Blot extends Bounds {
  area: number;
}

const CELL = 8;
/** Anything fainter is the paper's grain, or print showing through from its other side. */
const FAINTEST_INK = 40;
const SHARE_OF_DARKEST = 0.4;

function darkestOfCells(page: GreyRaster): Grid {
  const { width, height, data } = page;
  const darkest = createGrid(inCells(page, CELL));
  for (let top = 0, cell = 0; top < height; top += CELL) {
    const end = Math.min(top + CELL, height) * width;
    for (let left = 0; left < width; left += CELL) {
      const across = Math.min(CELL, width - left);
      let least = 255;
      for (let row = top * width + left; row < end; row += width) {
        for (let i = row; i < row + across; i++) if (data[i] < least) least = data[i];
      }
      darkest.data[cell++] = least;
    }
  }
  return darkest;
}

/** Marks what is dark for its surroundings on a white page, so faint print counts too. */
export function findInk(page: GreyRaster): InkMask {
  const { width, height, data } = page;
  const darkest = darkestOfCells(page);
  const darkestAround = erode(darkest, 1).data;
  const grain = 255 - quantile(darkest.data, 0.7);
  const faintest = clamp(2.5 * grain, FAINTEST_INK, 2 * FAINTEST_INK);

  const ink = createGrey(page);
  const inked = ink.data;
  for (let top = 0, cell = 0; top < height; top += CELL) {
    const end = Math.min(top + CELL, height) * width;
    for (let left = 0; left < width; left += CELL, cell++) {
      const limit = (255 - Math.max(faintest, (255 - darkestAround[cell]) * SHARE_OF_DARKEST)) | 0;
      if (darkest.data[cell] >= limit) continue;
      const across = Math.min(CELL, width - left);
      for (let row = top * width + left; row < end; row += width) {
        for (let i = row; i < row + across; i++) inked[i] = (data[i] - limit) >>> 31;
      }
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
