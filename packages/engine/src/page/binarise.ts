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
    for (let x = left, exact = (first * 256) | 0; x < right; x++, exact = (exact + step) | 0) {
      const threshold = exact >> 8;
      const before = x > 0 ? x - 1 : x;
      const after = x < width - 1 ? x + 1 : x;
      // The median is under the threshold exactly when most of its window is, so none is sorted.
      const under =
        ((data[above + before] - threshold) >>> 31) +
        ((data[above + x] - threshold) >>> 31) +
        ((data[above + after] - threshold) >>> 31) +
        ((data[here + before] - threshold) >>> 31) +
        ((data[here + x] - threshold) >>> 31) * CENTRE_WEIGHT +
        ((data[here + after] - threshold) >>> 31) +
        ((data[below + before] - threshold) >>> 31) +
        ((data[below + x] - threshold) >>> 31) +
        ((data[below + after] - threshold) >>> 31);
      ink |= ((HALF_OF_WINDOW - under) >> 31) & (128 >> (x & 7));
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
