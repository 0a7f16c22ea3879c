import { clamp } from '../geometry/quad';
import { close, createGrid, type Grid, inCells } from '../image/grid';
import { greater, type GreyRaster, lesser } from '../image/raster';

/** Cells are centred on every eighth pixel, so each byte of a packed row lies between four. */
export const CELL = 8;

/** What each cell of a grey page holds. */
export interface Survey {
  mean: Grid;
  /** The mean with strokes erased. */
  ground: Grid;
  darkest: Grid;
  /** The largest change of level over a few pixels. */
  steepest: Grid;
  /** The level at which it changes fastest: where ink meets paper. */
  edge: Grid;
}

/** Squares of this odd side, two pixels apart, put a corner on every pixel and miss no hairline. */
const REACH = 3;
const SQUARES = (CELL / 2) ** 2;

export function survey({ width, height, data }: GreyRaster): Survey {
  const size = inCells({ width: width + CELL, height: height + CELL }, CELL);
  const [mean, darkest, steepest, edge] = Array.from({ length: 4 }, () => createGrid(size));
  const span = CELL + REACH - 1;
  for (let row = 0, i = 0; row < size.height; row++) {
    const top = clamp(row * CELL - span / 2, 0, height - span) | 0;
    for (let column = 0; column < size.width; column++, i++) {
      const left = clamp(column * CELL - span / 2, 0, width - span) | 0;
      let sum = 0,
        least = 1020,
        most = 0,
        weights = 0,
        weighted = 0;
      for (let y = top; y < top + CELL; y += 2) {
        const start = y * width + left;
        for (
          let at = start, below = start + REACH * width;
          at < start + CELL;
          at += 2, below += 2
        ) {
          const a = data[at],
            b = data[at + REACH],
            c = data[below],
            d = data[below + REACH];
          const level = (a + b + c + d) | 0;
          const weight = (Math.imul(a - d, a - d) + Math.imul(b - c, b - c) + 1) | 0;
          sum = (sum + level) | 0;
          least = lesser(least, level);
          most = greater(most, weight);
          weights = (weights + weight) | 0;
          weighted = (weighted + Math.imul(weight, level)) | 0;
        }
      }
      mean.data[i] = sum / (4 * SQUARES);
      darkest.data[i] = least / 4;
      steepest.data[i] = Math.sqrt(most);
      edge.data[i] = weighted / (4 * weights);
    }
  }
  return { mean, ground: close(mean, 2), darkest, steepest, edge };
}
