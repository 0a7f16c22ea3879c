import { overrun, type Candidate, type Side } from '../candidates';
import type { Evidence } from '../evidence';
import { depthInside, sidesOf } from '../line';
import { meanOf, saturate } from '../numbers';

export interface EdgeCues {
  /** How many of the sides are only the picture's border. */
  borders: number;
  edge: number;
  step: number;
  weakestStep: number;
  /** Whether the edges reach right into the corners. */
  meeting: number;
  overrun: number;
  /** Both neighbours of a side run on past it, as they do at a fold or at a stripe on a card. */
  stripe: number;
  /** Straight edges inside it, as between panes or drawers, against those along its sides. */
  seamsInside: number;
  /** The same for those around it: a room is full of them. */
  seamsOutside: number;
}

/** The edge strength from `near` to `far` pixels beyond the end of a side; negative is within it. */
function pastEnd({ rail, from, to }: Side, near: number, far: number): number {
  const way = Math.sign(to - from);
  return rail.edge(to + near * way, to + far * way);
}

function pastStart({ rail, from, to }: Side, near: number, far: number): number {
  return pastEnd({ rail, from: to, to: from }, near, far);
}

/** A seam within this many pixels of a side is part of it. */
const ON_SIDE = 4;

export function edgeCues({ corners, sides }: Candidate, { seams }: Evidence): EdgeCues {
  const lines = sidesOf(corners);
  let [inside, along, outside] = [0, 10, 0];
  for (const { line, weight } of seams) {
    const depth = depthInside(lines, line);
    if (depth > ON_SIDE) inside += weight;
    else if (depth < -ON_SIDE) outside += weight;
    else along += weight;
  }
  const seen = sides.filter(({ rail }) => !rail.isBorder);
  const stepOf = ({ rail, from, to }: Side): number => rail.step(from, to);
  const stripes = sides.map((before, i) =>
    Math.min(pastEnd(before, 2, 9), pastStart(sides[(i + 2) % 4], 2, 9)),
  );
  return {
    borders: 4 - seen.length,
    edge: meanOf(seen, ({ rail, from, to }) => rail.edge(from, to)),
    step: meanOf(seen, stepOf),
    weakestStep: Math.min(...seen.map(stepOf)),
    meeting: meanOf(seen, (side) => (pastStart(side, -14, -2) + pastEnd(side, -14, -2)) / 2),
    overrun: meanOf(seen, ({ rail, from, to }) => overrun(rail, from, to)),
    stripe: Math.max(...stripes),
    seamsInside: saturate(inside, along),
    seamsOutside: saturate(outside, along),
  };
}
