import type { Grid } from '../image/grid';
import { type BitRaster, createBits, type GreyRaster } from '../image/raster';
import { CELL, survey } from './survey';
import { chooseThresholds } from './thresholds';

/**
 * The 3×3 median counts its centre five times. A plain one would erase every line one pixel wide;
 * this one erases only specks and pinholes.
 */
const CENTRE_WEIGHT = 5;
const HALF_OF_WINDOW = (CENTRE_WEIGHT + 8) >> 1;

/** A one in each of the three 10-bit fields that hold a column of the window. */
const FIELDS = 0x100401;

function columnAt(data: Uint8Array, above: number, here: number, below: number, x: number): number {
  return data[above + x] | (data[here + x] << 10) | (data[below + x] << 20);
}

/** 1 or 0. A median is under a threshold exactly when most of its window is, so none is sorted. */
function isMedianUnder(before: number, middle: number, after: number, threshold: number): number {
  const limit = Math.imul(threshold + 511, FIELDS);
  const own = ((limit - middle) >> 9) & FIELDS;
  const rows = own + (((limit - before) >> 9) & FIELDS) + (((limit - after) >> 9) & FIELDS);
  const under = ((Math.imul(rows, FIELDS) >> 20) & 15) + (CENTRE_WEIGHT - 1) * ((own >> 10) & 1);
  return (HALF_OF_WINDOW - under) >>> 31;
}

/** Takes the median around each pixel between four cells, and compares it with their threshold. */
function binariseBlock(
  { width, height, data }: GreyRaster,
  thresholds: Grid,
  column: number,
  row: number,
  bits: Uint8Array,
): void {
  const cell = row * thresholds.width + column;
  const corners = thresholds.data;
  const stride = thresholds.width - 1;
  const left = column * CELL;
  const right = Math.min(left + CELL, width);
  for (let y = row * CELL, down = 0; down < 1 && y < height; y++, down += 1 / CELL) {
    const first = corners[cell] * (1 - down) + corners[cell + thresholds.width] * down;
    const last = corners[cell + 1] * (1 - down) + corners[cell + thresholds.width + 1] * down;
    const step = ((last - first) * (256 / CELL)) | 0;
    const here = y * width;
    const above = y > 0 ? here - width : here;
    const below = y < height - 1 ? here + width : here;
    let ink = 0;
    let before = columnAt(data, above, here, below, Math.max(left - 1, 0));
    let middle = columnAt(data, above, here, below, left);
    for (let x = left, exact = (first * 256) | 0; x < right; x++, exact = (exact + step) | 0) {
      const after = columnAt(data, above, here, below, x < width - 1 ? x + 1 : x);
      ink |= isMedianUnder(before, middle, after, exact >> 8) << (~x & 7);
      before = middle;
      middle = after;
    }
    bits[y * stride + column] = ~ink;
  }
}

/** The black-and-white filter: a median filter, then an adaptive threshold. */
export function binarise(page: GreyRaster): BitRaster {
  const cells = survey(page);
  const thresholds = chooseThresholds(cells);
  const result = createBits(page);
  const { width, height, data } = thresholds;
  const [mean, darkest] = [cells.mean.data, cells.darkest.data];
  // The survey sees a hairline at half its depth.
  const inked = (i: number): boolean => 2 * darkest[i] - mean[i] < data[i];
  for (let row = 0; row < height - 1; row++) {
    for (let column = 0, i = row * width; column < width - 1; column++, i++) {
      if (inked(i) || inked(i + 1) || inked(i + width) || inked(i + width + 1)) {
        binariseBlock(page, thresholds, column, row, result.bits);
      }
    }
  }
  return result;
}
