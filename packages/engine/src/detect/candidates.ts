import { squareToQuad } from '../geometry/homography';
import { FULL_FRAME, isConvex, mapQuad, polygonArea } from '../geometry/quad';
import { longEdgeOf } from '../image/raster';
import type { Point, Quad, Size } from '../model/plane';
import { shapeSeen, USUAL_FOCAL_LENGTH } from '../page/proportions';
import type { Evidence } from './evidence';
import { crossing, offsetFrom, pointOn } from './line';
import { KEY_SPOTS } from './print';
import type { Rail } from './rail';

/** The stretch of a rail between two corners. */
export interface Side {
  rail: Rail;
  from: number;
  to: number;
}

export interface Candidate {
  corners: Quad;
  /** Each runs from the corner of the same index to the next. */
  sides: Side[];
  /** The shape of the real thing that would look like this. */
  shape: ReturnType<typeof shapeSeen>;
}

interface Entry {
  candidate: Candidate;
  promise: number;
}

const SHORTLIST = 40;
const SHORTEST_SIDE = 24;
const FAINTEST_SIDE = 0.2;
/** In shares of the picture: the least area, and how far a corner may lie out of view. */
const SMALLEST_AREA = 0.04;
const OVERHANG = 0.2;
/** The cosine of the sharpest corner. */
const SHARPEST_CORNER = 0.75;

/** A candidate's promise is up to 1 for each side, adjusted by these. */
const WORTH = { border: 0.25, overrun: -0.35, print: 1.5, skew: -2.5 };
const LEAST_PROMISE = 1;

/** The outline that four rails enclose, if they run clockwise and could hold a page. */
function outlineAlong(rails: Rail[], scene: Size): Candidate | null {
  const { width, height } = scene;
  const sides = rails.map((rail, i) => ({
    rail,
    from: crossing(rail.line, rails[(i + 3) % 4].line),
    to: crossing(rail.line, rails[(i + 1) % 4].line),
  }));
  const corners = mapQuad(FULL_FRAME, (_, i) => pointOn(rails[i].line, sides[i].from));
  if (!isConvex(corners) || polygonArea(corners) < SMALLEST_AREA * width * height) return null;
  const centred = mapQuad(corners, ({ x, y }) => ({ x: x - width / 2, y: y - height / 2 }));
  const shape = shapeSeen(squareToQuad(centred), USUAL_FOCAL_LENGTH * longEdgeOf(scene));
  return { corners, sides, shape };
}

/** How strongly the edge runs on past the side's corners, where a page's edge would stop. */
export function overrun(rail: Rail, from: number, to: number): number {
  const low = Math.min(from, to);
  const high = Math.max(from, to);
  return (rail.edge(low - 19, low - 3) + rail.edge(high + 3, high + 19)) / 2;
}

function worthOfSide(rail: Rail, from: number, to: number): number {
  if (to - from < SHORTEST_SIDE) return -Infinity;
  if (rail.isBorder) return WORTH.border;
  const edge = rail.edge(from, to);
  if (edge < FAINTEST_SIDE) return -Infinity;
  return (edge + rail.step(from, to)) / 2 + WORTH.overrun * overrun(rail, from, to);
}

function formCorner({ line: a }: Rail, { line: b }: Rail, { width, height }: Size): boolean {
  if (Math.abs(a.dx * b.dx + a.dy * b.dy) > SHARPEST_CORNER) return false;
  const { x, y } = pointOn(a, crossing(a, b));
  return Math.max(Math.abs(x / width - 0.5), Math.abs(y / height - 0.5)) < 0.5 + OVERHANG;
}

/** The rails and where they meet, tabulated so that four of them are judged in a few look-ups. */
class Network {
  /** For each rail, those that it forms a corner with. */
  readonly meets: number[][];
  private readonly along: number[][];
  private readonly worths: Float32Array;
  /** For each rail, a bit for each key spot of print on its right. */
  private readonly printOnRight: number[];

  constructor(private readonly evidence: Evidence) {
    const { rails, scene, keyPrint } = evidence;
    this.meets = rails.map((a) => [...rails.keys()].filter((b) => formCorner(a, rails[b], scene)));
    this.along = rails.map((a) => rails.map((b) => crossing(a.line, b.line)));
    this.printOnRight = rails.map(({ line }) =>
      keyPrint.reduce((bits, spot, i) => (offsetFrom(line, spot) > 0 ? bits | (1 << i) : bits), 0),
    );
    this.worths = new Float32Array(rails.length ** 3).fill(-Infinity);
    for (const rail of rails.keys()) this.tabulate(rail);
  }

  /** The worth of the side that two rails cut out of a third. */
  worth(before: number, rail: number, after: number): number {
    return this.worths[this.place(before, rail, after)];
  }

  /** The share of the key print between two opposite rails and between the other two. */
  printInside(a: number, b: number, c: number, d: number): number {
    const [near, far] = [this.corner(a, b), this.corner(c, d)];
    let bits =
      this.facing(a, far) & this.facing(b, far) & this.facing(c, near) & this.facing(d, near);
    let count = 0;
    for (let spot = 0; spot < this.evidence.keyPrint.length; spot++, bits >>= 1) count += bits & 1;
    return count / KEY_SPOTS;
  }

  private corner(a: number, b: number): Point {
    return pointOn(this.evidence.rails[a].line, this.along[a][b]);
  }

  /** The key print on the same side of a rail as a point. */
  private facing(rail: number, point: Point): number {
    const right = this.printOnRight[rail];
    return offsetFrom(this.evidence.rails[rail].line, point) > 0 ? right : ~right;
  }

  private place(before: number, rail: number, after: number): number {
    return (rail * this.meets.length + before) * this.meets.length + after;
  }

  private tabulate(rail: number): void {
    const along = this.along[rail];
    for (const a of this.meets[rail]) {
      for (const b of this.meets[rail]) {
        if (along[a] > along[b]) continue;
        const worth = worthOfSide(this.evidence.rails[rail], along[a], along[b]);
        this.worths[this.place(a, rail, b)] = this.worths[this.place(b, rail, a)] = worth;
      }
    }
  }
}

/** Tries every loop of four rails, and keeps those that deserve a closer look. */
export function proposeOutlines(evidence: Evidence): Candidate[] {
  const { rails, scene } = evidence;
  const network = new Network(evidence);
  const shortlist: Entry[] = [];
  let bar = LEAST_PROMISE;

  function consider(loop: number[], worth: number): void {
    const around = loop.map((rail) => rails[rail]);
    const candidate = outlineAlong(around, scene) ?? outlineAlong(around.reverse(), scene);
    if (!candidate) return;
    const promise = worth + WORTH.skew * Math.abs(candidate.shape.skew);
    if (promise > bar) shortlist.push({ candidate, promise });
    if (shortlist.length === 2 * SHORTLIST) bar = trim()[SHORTLIST - 1].promise;
  }

  function trim(): Entry[] {
    shortlist.sort((a, b) => b.promise - a.promise).splice(SHORTLIST);
    return shortlist;
  }

  /** Tries each rail that closes a loop, opposite `a`. */
  function close(d: number, a: number, b: number): void {
    const first = network.worth(d, a, b);
    if (first === -Infinity) return;
    for (const c of network.meets[b]) {
      if (c <= a) continue;
      const sides =
        first + network.worth(a, b, c) + network.worth(b, c, d) + network.worth(a, d, c);
      if (sides + WORTH.print <= bar) continue;
      const worth = sides + WORTH.print * network.printInside(a, b, c, d);
      if (worth > bar) consider([a, b, c, d], worth);
    }
  }

  // Each loop is met once: from its lowest rail, towards the lower of that rail's two neighbours.
  network.meets.forEach((others, a) => {
    if (rails[a].isBorder) return;
    for (const b of others) for (const d of others) if (a < b && b < d) close(d, a, b);
  });
  return trim().map(({ candidate }) => candidate);
}
