import type { Point } from '../model/plane';
import { FULL, type EdgeMap } from './edges';
import { LineFit, offsetFrom, pointOn, type Line } from './line';

/** An unbroken and roughly straight run of edge. */
export interface Stroke {
  line: Line;
  /** Two points that stand for it, one in each half. */
  from: Point;
  to: Point;
  /** Its length in pixels of full strength. */
  weight: number;
}

const SHORTEST_STROKE = 6;

/** The cosine of the most that an edge may bend and still run the same way, out of `FULL`. */
export const SAME_WAY = FULL * Math.cos(Math.PI / 8);

/** How closely a stroke must keep to a line to continue it: a cosine, and pixels. */
const PARALLEL = 0.98;
const IN_LINE = 2.5;

/** Puts the edge pixels that continue `seed` into `run`, and returns how many there are. */
function follow(edges: EdgeMap, seed: number, free: Uint8Array, run: Int32Array): number {
  const { width, acrossX, acrossY } = edges;
  let sumX = acrossX[seed];
  let sumY = acrossY[seed];
  let count = 0;
  run[count++] = seed;
  free[seed] = 0;
  for (let next = 0; next < count; next++) {
    const least = SAME_WAY * Math.sqrt(sumX * sumX + sumY * sumY);
    const here = run[next];
    for (let middle = here - width; middle <= here + width; middle += width) {
      for (let i = middle - 1; i <= middle + 1; i++) {
        if (free[i] === 0) continue;
        const agreement = acrossX[i] * sumX + acrossY[i] * sumY;
        if (Math.abs(agreement) < least) continue;
        sumX += acrossX[i] * Math.sign(agreement);
        sumY += acrossY[i] * Math.sign(agreement);
        free[i] = 0;
        run[count++] = i;
      }
    }
  }
  return count;
}

/** Links edges into strokes, and erases from the map those in none: texture, noise and letters. */
export function traceStrokes(edges: EdgeMap): Stroke[] {
  const { width, strength } = edges;
  const free = strength.slice();
  const run = new Int32Array(strength.length);
  const strokes: Stroke[] = [];
  for (let seed = 0; seed < strength.length; seed++) {
    if (free[seed] === 0) continue;
    const count = follow(edges, seed, free, run);
    if (count < SHORTEST_STROKE) {
      for (let n = 0; n < count; n++) strength[run[n]] = 0;
      continue;
    }
    const fit = new LineFit();
    for (let n = 0; n < count; n++) {
      fit.add((run[n] % width) + 0.5, Math.floor(run[n] / width) + 0.5, strength[run[n]] / FULL);
    }
    const line = fit.line();
    const [from, to] = [pointOn(line, -count * 0.3), pointOn(line, count * 0.3)];
    strokes.push({ line, from, to, weight: fit.weight });
  }
  return strokes;
}

function continues(line: Line, { line: { dx, dy }, from, to }: Stroke): boolean {
  return (
    Math.abs(offsetFrom(line, from)) < IN_LINE &&
    Math.abs(offsetFrom(line, to)) < IN_LINE &&
    Math.abs(line.dx * dx + line.dy * dy) > PARALLEL
  );
}

/** Grows at most `most` lines from the longest strokes, each taking the strokes that continue it. */
export function joinStrokes(strokes: Stroke[], most: number): Pick<Stroke, 'line' | 'weight'>[] {
  const longestFirst = [...strokes].sort((a, b) => b.weight - a.weight);
  const taken = new Uint8Array(strokes.length);
  const joined: Pick<Stroke, 'line' | 'weight'>[] = [];
  for (let first = 0; first < strokes.length && joined.length < most; first++) {
    if (taken[first]) continue;
    const fit = new LineFit();
    let { line } = longestFirst[first];
    for (let i = first; i < strokes.length; i++) {
      if (taken[i] || !continues(line, longestFirst[i])) continue;
      const { from, to, weight } = longestFirst[i];
      fit.add(from.x, from.y, weight / 2);
      fit.add(to.x, to.y, weight / 2);
      line = fit.line();
      taken[i] = 1;
    }
    joined.push({ line, weight: fit.weight });
  }
  return joined;
}
