import { invert, project, squareToQuad } from '../geometry/homography';
import { boxCorners, clamp, mapQuad } from '../geometry/quad';
import type { ColourRaster } from '../image/raster';
import type { Bytes } from '../model/bytes';
import { FINGERPRINT_CELLS as CELLS, PLAIN_PAPER } from '../model/fingerprint';
import type { Quad } from '../model/plane';
import { soften } from './soften';

/** The margins are left out, as the desk shows there when the outline is a little off. */
const BODY = boxCorners({ x: 0.04, y: 0.04, w: 0.92, h: 0.92 });

/** Every pixel is shared out between its four nearest cells: sampling would alias the print. */
function brightnessOfCells({ data, width, height }: ColourRaster, corners: Quad): Float32Array {
  const toFrame = squareToQuad(corners);
  const toBody = invert(squareToQuad(mapQuad(BODY, (corner) => project(toFrame, corner))));
  const [sums, weights] = [new Float32Array(CELLS ** 2), new Float32Array(CELLS ** 2)];
  const share = (cell: number, weight: number, level: number): void => {
    sums[cell] += weight * level;
    weights[cell] += weight;
  };
  for (let row = 1; row < height; row += 2) {
    for (let column = 1; column < width; column += 2) {
      const spot = project(toBody, { x: column, y: row });
      if (spot.x < 0 || spot.y < 0 || spot.x >= 1 || spot.y >= 1) continue;
      const green = (row * width + column) * 4 + 1;
      const above = green - width * 4;
      const level = (data[green] + data[green - 4] + data[above] + data[above - 4]) / 4;
      const x = spot.x * (CELLS - 1);
      const y = spot.y * (CELLS - 1);
      const right = x - (x | 0);
      const down = y - (y | 0);
      const cell = (y | 0) * CELLS + (x | 0);
      share(cell, (1 - right) * (1 - down), level);
      share(cell + 1, right * (1 - down), level);
      share(cell + CELLS, (1 - right) * down, level);
      share(cell + CELLS + 1, right * down, level);
    }
  }
  return sums.map((sum, cell) => sum / (weights[cell] || 1));
}

/** Maps where the words on a page begin and end. The corners are in pixels. */
export function takeFingerprint(frame: ColourRaster, corners: Quad): Bytes {
  // In logarithms, exposure and shadow only add a constant, which the differences below drop.
  const light = brightnessOfCells(frame, corners).map((level) => Math.log(level + 30));
  soften(light, CELLS);
  const bump = (i: number): number => 2 * light[i] - light[i - 2] - light[i + 2];
  const cells = new Uint8Array(light.length).fill(PLAIN_PAPER);
  for (let row = 2; row < CELLS - 2; row++) {
    for (let i = row * CELLS + 2; i < (row + 1) * CELLS - 2; i++) {
      // Differences taken both ways drop rules and the rhythm of lines, which similar pages share.
      const detail = 2 * bump(i) - bump(i - 2 * CELLS) - bump(i + 2 * CELLS);
      cells[i] = clamp(Math.round(PLAIN_PAPER + 300 * detail), 0, 255);
    }
  }
  return cells;
}
