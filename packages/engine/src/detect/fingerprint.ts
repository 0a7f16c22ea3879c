import { project, squareToQuad } from '../geometry/homography';
import { boxCorners, clamp, mapQuad } from '../geometry/quad';
import type { ColourRaster } from '../image/raster';
import type { Bytes } from '../model/bytes';
import { FINGERPRINT_CELLS as CELLS, PLAIN_PAPER } from '../model/fingerprint';
import type { Quad } from '../model/plane';
import { soften } from './soften';

/** The margins are left out, as the desk shows there when the outline is a little off. */
const BODY = boxCorners({ x: 0.04, y: 0.04, w: 0.92, h: 0.92 });
const SAMPLES_PER_CELL = 4;

function brightnessOfCells({ data, width, height }: ColourRaster, corners: Quad): Float32Array {
  const toFrame = squareToQuad(corners);
  const m = squareToQuad(mapQuad(BODY, (corner) => project(toFrame, corner)));
  const cells = new Float32Array(CELLS * CELLS);
  const samples = CELLS * SAMPLES_PER_CELL;
  for (let row = 0; row < samples; row++) {
    const first = ((row / SAMPLES_PER_CELL) | 0) * CELLS;
    for (let column = 0; column < samples; column++) {
      const { x, y } = project(m, { x: column / samples, y: row / samples });
      const green =
        data[(clamp(y | 0, 0, height - 1) * width + clamp(x | 0, 0, width - 1)) * 4 + 1];
      cells[first + ((column / SAMPLES_PER_CELL) | 0)] += green / SAMPLES_PER_CELL ** 2;
    }
  }
  return cells;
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
      cells[i] = clamp(Math.round(PLAIN_PAPER + 100 * detail), 0, 255);
    }
  }
  return cells;
}
