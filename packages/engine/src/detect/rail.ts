import { greater, lesser } from '../image/raster';
import { FULL, type EdgeMap } from './edges';
import type { Line } from './line';
import { SAME_WAY } from './strokes';

/** What an edge counts for at each distance from a line. Paper is seldom quite straight. */
const NEARNESS = [1, 1, 0.85, 0.5];

/** A line is tested at every second pixel. */
const STRIDE = 2;

/** The best edge that runs with a line, beside the point `along` it. */
function edgeBeside({ x, y, dx, dy }: Line, along: number, edges: EdgeMap): number {
  const { width, height, strength, acrossX, acrossY } = edges;
  const atX = x + dx * along;
  const atY = y + dy * along;
  if (atX < 0 || atY < 0 || atX >= width || atY >= height) return 0;
  let best = 0;
  for (let aside = 1 - NEARNESS.length; aside < NEARNESS.length; aside++) {
    const column = (atX - dy * aside) | 0;
    const row = (atY + dx * aside) | 0;
    if (column < 0 || row < 0 || column >= width || row >= height) continue;
    const i = row * width + column;
    if (strength[i] > best && Math.abs(acrossY[i] * dx - acrossX[i] * dy) > SAME_WAY) {
      best = Math.max(best, strength[i] * NEARNESS[Math.abs(aside)]);
    }
  }
  return best / FULL;
}

function meanBetween(sums: Float32Array, from: number, to: number): number {
  const last = sums.length - 1;
  const start = lesser(last, greater(0, ((last + 1) / 2 + from / STRIDE) | 0));
  const end = lesser(last, greater(0, ((last + 1) / 2 + to / STRIDE) | 0));
  return (sums[end] - sums[start]) / (end - start || 1);
}

/** A line that a side of the page may run along, with running totals of the edges beside it. */
export class Rail {
  private readonly stepSums: Float32Array;
  private readonly edgeSums: Float32Array;

  constructor(
    readonly line: Line,
    steps: EdgeMap,
    fine: EdgeMap,
    /** The picture's own border stands in for a side that is out of view. */
    readonly isBorder: boolean,
  ) {
    const reach = Math.ceil(Math.hypot(steps.width, steps.height) / STRIDE);
    this.stepSums = new Float32Array(2 * reach + 1);
    this.edgeSums = new Float32Array(2 * reach + 1);
    for (let n = 1; n <= 2 * reach && !isBorder; n++) {
      const along = (n - reach - 0.5) * STRIDE;
      const step = edgeBeside(line, along, steps);
      this.stepSums[n] = this.stepSums[n - 1] + step;
      this.edgeSums[n] = this.edgeSums[n - 1] + Math.max(step, edgeBeside(line, along, fine));
    }
  }

  /** How clearly one surface meets another between two places along the line, from 0 to 1. */
  step(from: number, to: number): number {
    return meanBetween(this.stepSums, from, to);
  }

  /** The same for edges of any kind. On a white desk a page shows only by its hairline shadow. */
  edge(from: number, to: number): number {
    return meanBetween(this.edgeSums, from, to);
  }
}
