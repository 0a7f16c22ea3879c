import type { Point } from '../model/plane';
import type { EdgeMap } from './edges';
import { LineFit, offsetFrom, pointOn, type Line } from './line';

/** An unbroken and roughly straight run of edge. */
export interface Stroke {
  line: Line;
  ends: [Point, Point];
  weight: number;
}

const SHORTEST_STROKE = 8;

/** The cosine of the most that an edge may bend and still run the same way. */
export const SAME_WAY = Math.cos(Math.PI / 8);

/** Links edges into strokes, and erases from the map those in none: texture, noise and letters. */
export function traceStrokes(edges: EdgeMap, worth: number): Stroke[] {
  const { width, strength, acrossX, acrossY } = edges;
  const neighbours = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const taken = new Uint8Array(strength.length);
  const run = new Int32Array(strength.length);
  const strokes: Stroke[] = [];
  for (let seed = 0; seed < strength.length; seed++) {
    if (strength[seed] === 0 || taken[seed]) continue;
    let sumX = acrossX[seed];
    let sumY = acrossY[seed];
    let count = 0;
    run[count++] = seed;
    taken[seed] = 1;
    for (let next = 0; next < count; next++) {
      const least = SAME_WAY * Math.sqrt(sumX * sumX + sumY * sumY);
      for (let n = 0; n < 8; n++) {
        const i = run[next] + neighbours[n];
        if (strength[i] === 0 || taken[i]) continue;
        const agreement = acrossX[i] * sumX + acrossY[i] * sumY;
        if (Math.abs(agreement) < least) continue;
        sumX += acrossX[i] * Math.sign(agreement);
        sumY += acrossY[i] * Math.sign(agreement);
        taken[i] = 1;
        run[count++] = i;
      }
    }
    if (count < SHORTEST_STROKE) {
      for (let n = 0; n < count; n++) strength[run[n]] = 0;
      continue;
    }
    const fit = new LineFit();
    for (let n = 0; n < count; n++) {
      fit.add((run[n] % width) + 0.5, Math.floor(run[n] / width) + 0.5, strength[run[n]]);
    }
    const line = fit.line();
    const ends: Stroke['ends'] = [pointOn(line, -count * 0.3), pointOn(line, count * 0.3)];
    strokes.push({ line, ends, weight: fit.weight * worth });
  }
  return strokes;
}

/** Joins strokes that continue each other, and gives the `most` best supported lines. */
export function joinStrokes(strokes: Stroke[], most: number): Line[] {
  let left = [...strokes].sort((a, b) => b.weight - a.weight);
  const fits: LineFit[] = [];
  while (left.length > 0 && fits.length < most * 2) {
    const fit = new LineFit();
    let { line } = left[0];
    left = left.filter((stroke) => {
      if (Math.abs(line.dx * stroke.line.dx + line.dy * stroke.line.dy) < 0.98) return true;
      if (stroke.ends.some((end) => Math.abs(offsetFrom(line, end)) > 2.5)) return true;
      for (const { x, y } of stroke.ends) fit.add(x, y, stroke.weight);
      line = fit.line();
      return false;
    });
    fits.push(fit);
  }
  return fits
    .sort((a, b) => b.weight - a.weight)
    .slice(0, most)
    .map((fit) => fit.line());
}
