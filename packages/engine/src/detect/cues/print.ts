import { invert, project, squareToQuad } from '../../geometry/homography';
import { polygonArea } from '../../geometry/quad';
import type { Candidate } from '../candidates';
import type { Evidence } from '../evidence';
import { depthInside, offsetFrom, sidesOf } from '../line';
import { meanOf, saturate } from '../numbers';
import { KEY_SPOTS, PRINT_CELL } from '../print';

export interface PrintCues {
  /** The share of the key print that lies inside. */
  keyPrint: number;
  /** How thickly the inside is printed. */
  density: number;
  /** Print that lies just outside. */
  cutPrint: number;
  /** Print on the sides themselves, where a page has its margins. */
  crossedPrint: number;
  /** Whether rules and lines of text run parallel to the sides. */
  aligned: number;
}

function alignment({ corners, shape }: Candidate, { rules }: Evidence): number {
  const toPage = invert(squareToQuad(corners));
  let [aligned, all] = [0, 0];
  for (const { from, to, weight } of rules) {
    const a = project(toPage, from);
    if (Math.max(Math.abs(a.x - 0.5), Math.abs(a.y - 0.5)) > 0.45) continue;
    const b = project(toPage, to);
    const slope = Math.abs((b.y - a.y) / ((b.x - a.x) * shape.ratio));
    aligned += weight * Math.max(0, 1 - 10 * Math.min(slope, 1 / slope));
    all += weight;
  }
  return aligned / (all + 30);
}

export function printCues(candidate: Candidate, evidence: Evidence): PrintCues {
  const { print, keyPrint } = evidence;
  const lines = sidesOf(candidate.corners);
  const seen = lines.filter((_, i) => !candidate.sides[i].rail.isBorder);
  const seenLength = meanOf(candidate.sides, ({ from, to }) => Math.abs(to - from)) * seen.length;
  let [inside, crossed, cut] = [0, 0, 0];
  for (const spot of print) {
    const depth = depthInside(lines, spot) / PRINT_CELL;
    if (depth > 0.5) inside++;
    else if (depth < -0.5) cut += Number(depth > -5);
    else crossed += Number(seen.some((line) => offsetFrom(line, spot) < PRINT_CELL / 2));
  }
  return {
    keyPrint: keyPrint.filter((spot) => depthInside(lines, spot) > 2).length / KEY_SPOTS,
    density: saturate((inside * PRINT_CELL ** 2) / polygonArea(candidate.corners), 0.1),
    cutPrint: cut / (inside + cut + 5),
    crossedPrint: saturate((crossed * PRINT_CELL) / seenLength, 0.3),
    aligned: alignment(candidate, evidence),
  };
}
