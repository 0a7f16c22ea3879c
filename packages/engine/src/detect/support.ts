import { clamp } from '../geometry/quad';
import type { EdgeMap } from './edges';
import type { Line } from './line';
import { SAME_WAY } from './strokes';

/** What an edge counts for at each distance from a line. Paper is seldom quite straight. */
const NEARNESS = [1, 1, 0.85, 0.5];

/** How much edge runs along a line, summed so that any stretch of it is one subtraction. */
export class Support {
  private readonly reach: number;
  private readonly sums: Float32Array;

  constructor({ x, y, dx, dy }: Line, maps: EdgeMap[]) {
    const [{ width, height }] = maps;
    this.reach = Math.ceil(Math.hypot(width, height));
    this.sums = new Float32Array(2 * this.reach + 1);
    for (let n = 1; n < this.sums.length; n++) {
      const atX = x + dx * (n - this.reach);
      const atY = y + dy * (n - this.reach);
      let best = 0;
      if (atX >= 0 && atY >= 0 && atX < width && atY < height) {
        for (let aside = 1 - NEARNESS.length; aside < NEARNESS.length; aside++) {
          const column = (atX - dy * aside) | 0;
          const row = (atY + dx * aside) | 0;
          if (column < 0 || row < 0 || column >= width || row >= height) continue;
          const i = row * width + column;
          for (let m = 0; m < maps.length; m++) {
            const { strength, acrossX, acrossY } = maps[m];
            if (strength[i] > best && Math.abs(acrossY[i] * dx - acrossX[i] * dy) > SAME_WAY) {
              best = Math.max(best, strength[i] * NEARNESS[Math.abs(aside)]);
            }
          }
        }
      }
      this.sums[n] = this.sums[n - 1] + best;
    }
  }

  /** The mean strength between two places along the line. */
  between(from: number, to: number): number {
    return (this.sumTo(to) - this.sumTo(from)) / (to - from);
  }

  private sumTo(along: number): number {
    return this.sums[clamp((along + this.reach + 0.5) | 0, 0, this.sums.length - 1)];
  }
}
