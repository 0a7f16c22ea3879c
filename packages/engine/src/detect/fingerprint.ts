import { invert, project, squareToQuad } from '../geometry/homography';
import { boundingBox, clamp } from '../geometry/quad';
import type { ColourRaster } from '../image/raster';
import type { Bytes } from '../model/bytes';
import { FINGERPRINT_CELLS as CELLS, PLAIN_PAPER } from '../model/fingerprint';
import type { Quad } from '../model/plane';
import { soften } from './soften';

/** How much the detail is magnified, as a share of the paper's brightness, to fill a byte. */
const GAIN = 260;

/** Every pixel is shared out between its four nearest cells: sampling would alias the print. */
function brightnessOfCells({ data, width, height }: ColourRaster, corners: Quad): Int16Array {
  const toPage = invert(squareToQuad(corners));
  const box = boundingBox(corners);
  const [left, right] = [Math.max(1, box.x | 0), Math.min(width, (box.x + box.w) | 0)];
  const [top, bottom] = [Math.max(1, box.y | 0), Math.min(height, (box.y + box.h) | 0)];
  const sums = new Int32Array(CELLS ** 2);
  const weights = new Int32Array(CELLS ** 2);
  const share = (cell: number, weight: number, level: number): void => {
    sums[cell] += Math.imul(weight, level);
    weights[cell] += weight;
  };
  for (let row = top; row < bottom; row += 2) {
    for (let column = left; column < right; column += 2) {
      const spot = project(toPage, { x: column, y: row });
      if (spot.x < 0 || spot.y < 0 || spot.x >= 1 || spot.y >= 1) continue;
      const green = (row * width + column) * 4 + 1;
      const above = green - width * 4;
      const level = data[green] + data[green - 4] + data[above] + data[above - 4];
      // In sixteenths of a cell.
      const x = (spot.x * (CELLS - 1) * 16) | 0;
      const y = (spot.y * (CELLS - 1) * 16) | 0;
      const across = x & 15;
      const down = y & 15;
      const cell = (y >> 4) * CELLS + (x >> 4);
      share(cell, (16 - across) * (16 - down), level);
      share(cell + 1, across * (16 - down), level);
      share(cell + CELLS, (16 - across) * down, level);
      share(cell + CELLS + 1, across * down, level);
    }
  }
  // Cells that are out of view come out as 0.
  const light = new Int16Array(sums.length);
  for (let cell = 0; cell < sums.length; cell++) light[cell] = (4 * sums[cell]) / weights[cell];
  return light;
}

/** Maps where the words on a page begin and end. The corners are in pixels. */
export function takeFingerprint(frame: ColourRaster, corners: Quad): Bytes {
  const light = brightnessOfCells(frame, corners);
  let paper = 0;
  for (let i = 0; i < light.length; i++) if (light[i] > paper) paper = light[i];
  const seen = light.slice();
  const isInView = (i: number): boolean => seen[i - 3] > 0 && seen[i + 3] > 0;
  soften(light, CELLS);
  const bump = (i: number): number => 2 * light[i] - light[i - 2] - light[i + 2];
  const cells = new Uint8Array(light.length).fill(PLAIN_PAPER);
  for (let row = 3; row < CELLS - 3; row++) {
    for (let i = row * CELLS + 3; i < (row + 1) * CELLS - 3; i++) {
      if (!isInView(i - 3 * CELLS) || !isInView(i + 3 * CELLS)) continue;
      // Differences taken both ways drop shadows, rules and the rhythm of lines, which pages share.
      const detail = 2 * bump(i) - bump(i - 2 * CELLS) - bump(i + 2 * CELLS);
      cells[i] = clamp(PLAIN_PAPER + (GAIN * detail) / paper + 0.5, 0, 255);
    }
  }
  return cells;
}
