import { overrun, type Candidate, type Side } from '../candidates';
import { meanOf } from '../numbers';

export interface EdgeCues {
  /** How many of the sides are only the picture's border. */
  borders: number;
  edge: number;
  step: number;
  weakestStep: number;
  /** Whether the edges reach right into the corners. */
  meeting: number;
  worstOverrun: number;
  /** Both neighbours of a side run on past it, as they do at a fold or at a stripe on a card. */
  stripe: number;
}

/** The edge strength from `near` to `far` pixels beyond the end of a side; negative is within it. */
function pastEnd({ rail, from, to }: Side, near: number, far: number): number {
  const way = Math.sign(to - from);
  return rail.edge(to + near * way, to + far * way);
}

function pastStart({ rail, from, to }: Side, near: number, far: number): number {
  return pastEnd({ rail, from: to, to: from }, near, far);
}

export function edgeCues({ sides }: Candidate): EdgeCues {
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
    worstOverrun: Math.max(...seen.map(({ rail, from, to }) => overrun(rail, from, to))),
    stripe: Math.max(...stripes),
  };
}
