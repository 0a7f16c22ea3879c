import { close, createGrid, type Grid, inCells, mapGrid, spreadRow } from '../image/grid';
import type { GreyRaster } from '../image/raster';

const GAIN_BITS = 12;
/** Brightening anything darker would only turn its noise into ink. */
const DARKEST_GROUND = 48;

const RADIUS = 2;

/** From nine samples a cell, each the mean of four pixels so that grain counts for less. */
function lightestOfCells(page: GreyRaster, cell: number): Grid {
  const { width, height, data } = page;
  const lightest = createGrid(inCells(page, cell));
  const step = Math.ceil(cell / 3);
  for (let top = 0, at = 0; top < height; top += cell) {
    const end = Math.min(top + cell, height - 1) * width;
    for (let left = 0; left < width; left += cell) {
      const across = Math.min(cell, width - 1 - left);
      let most = 0;
      for (let row = top * width + left; row < end; row += step * width) {
        for (let i = row; i < row + across; i += step) {
          most = Math.max(most, data[i] + data[i + 1] + data[i + width] + data[i + width + 1]);
        }
      }
      lightest.data[at++] = most / 4;
    }
  }
  return lightest;
}

/**
 * Whitens, in place, all that is broader than a stroke: shadows, and also the tints and pictures
 * that the page's filters take care to keep.
 */
export function clearBackground(page: GreyRaster, widestStroke: number): void {
  const { width, height, data } = page;
  const cell = Math.max(2, Math.round(widestStroke / (2 * RADIUS)));
  const gains = mapGrid(
    close(lightestOfCells(page, cell), RADIUS),
    (level) => (255 << GAIN_BITS) / Math.max(level, DARKEST_GROUND),
  );
  const gain = new Int32Array(width);
  for (let y = 0, i = 0; y < height; y++) {
    spreadRow(gains, cell, y, gain);
    for (let x = 0; x < width; x++, i++) {
      const level = Math.imul(data[i], gain[x]) >> GAIN_BITS;
      // Saturates without a branch, which grainy paper would make unpredictable.
      data[i] = level | ((255 - level) >> 31);
    }
  }
}
