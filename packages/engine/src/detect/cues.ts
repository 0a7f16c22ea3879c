import { invert, project, squareToQuad } from '../geometry/homography';
import { clamp, polygonArea } from '../geometry/quad';
import type { Point, Quad } from '../model/plane';
import { STANDARD_RATIOS } from '../page/proportions';
import { overrun, type Candidate, type Side } from './candidates';
import type { Evidence } from './evidence';
import { depthInside, offsetFrom, pointOn, sidesOf } from './line';
import { meanOf, saturate } from './numbers';
import { KEY_SPOTS, PRINT_CELL } from './print';
import { WHITE, type Scene } from './scene';

/** What speaks for or against an outline being a page's. Most run from 0 to 1. */
export type Cues = EdgeCues & SurfaceCues & PrintCues & ShapeCues;

interface EdgeCues {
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

interface SurfaceCues {
  /** From -1, darker than what lies around it, to 1. */
  lighter: number;
  weakestContrast: number;
  /** How near it is to being the brightest thing in view, and colourless. */
  white: number;
  /** How much of the inside is one even surface, print aside. */
  smooth: number;
}

interface PrintCues {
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

interface ShapeCues {
  skew: number;
  standardShape: number;
  offCentre: number;
}

/** The edge strength from `near` to `far` pixels beyond the end of a side; negative is within it. */
function pastEnd({ rail, from, to }: Side, near: number, far: number): number {
  const way = Math.sign(to - from);
  return rail.edge(to + near * way, to + far * way);
}

function pastStart({ rail, from, to }: Side, near: number, far: number): number {
  return pastEnd({ rail, from: to, to: from }, near, far);
}

function edgeCues({ sides }: Candidate): EdgeCues {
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

interface Colour {
  light: number;
  /** Relative to the brightness, so that shade does not change them. */
  red: number;
  blue: number;
}

function colourAt({ bare, width, height }: Scene, { x, y }: Point): Colour {
  const i = clamp(y | 0, 0, height - 1) * width + clamp(x | 0, 0, width - 1);
  // The offset keeps the noise in black from counting as contrast.
  const light = bare[0][i] + 20;
  return { light, red: bare[1][i] / light, blue: bare[2][i] / light };
}

function contrast(a: Colour, b: Colour): number {
  return Math.sqrt(
    Math.log(a.light / b.light) ** 2 + (a.red - b.red) ** 2 + (a.blue - b.blue) ** 2,
  );
}

const RIM_STOPS = Array.from({ length: 12 }, (_, i) => (i + 0.5) / 12);

const BODY_STOPS = [0.1, 0.26, 0.42, 0.58, 0.74, 0.9].flatMap((y, _, all) =>
  all.map((x) => ({ x, y })),
);

function smoothness(scene: Scene, corners: Quad): number {
  const toScene = squareToQuad(corners);
  return meanOf(BODY_STOPS, (stop) => {
    const { x, y } = project(toScene, stop);
    const change = contrast(colourAt(scene, { x, y }), colourAt(scene, { x: x + 4, y: y + 3 }));
    return 1 - saturate(change, 0.08);
  });
}

function surfaceCues({ corners, sides }: Candidate, { scene }: Evidence): SurfaceCues {
  const rims = sidesOf(corners).flatMap((line, i) => {
    const { rail, from, to } = sides[i];
    if (rail.isBorder) return [];
    const at = (stop: number, inward: number): Colour =>
      colourAt(scene, pointOn(line, stop * Math.abs(to - from), inward));
    return [
      RIM_STOPS.map((stop) => ({
        inside: at(stop, 4),
        outside: at(stop, -4),
        beyond: at(stop, -10),
      })),
    ];
  });
  const around = (measure: (stop: (typeof rims)[0][0]) => number): number =>
    meanOf(rims, (rim) => meanOf(rim, measure));
  return {
    lighter: around(({ inside, outside }) => saturate(inside.light - outside.light, 6)),
    smooth: smoothness(scene, corners),
    weakestContrast: Math.min(
      ...rims.map((rim) =>
        meanOf(rim, ({ inside, beyond }) => saturate(contrast(inside, beyond), 0.08)),
      ),
    ),
    white: around(
      ({ inside }) => 1 - saturate(contrast(inside, { light: WHITE, red: 0, blue: 0 }), 0.3),
    ),
  };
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

function printCues(candidate: Candidate, evidence: Evidence): PrintCues {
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

function shapeCues({ corners, sides, shape }: Candidate, { scene }: Evidence): ShapeCues {
  const { x, y } = project(squareToQuad(corners), { x: 0.5, y: 0.5 });
  const offCentre = Math.hypot(x / scene.width - 0.5, y / scene.height - 0.5);
  // A page that is partly out of view can show any shape.
  if (sides.some(({ rail }) => rail.isBorder)) return { skew: 0, standardShape: 0, offCentre };
  const misfit = Math.min(...STANDARD_RATIOS.map((ratio) => Math.abs(shape.ratio / ratio - 1)));
  return {
    skew: saturate(Math.abs(shape.skew), 0.08),
    standardShape: Math.max(0, 1 - misfit / 0.06),
    offCentre,
  };
}

export function readCues(candidate: Candidate, evidence: Evidence): Cues {
  return {
    ...edgeCues(candidate),
    ...surfaceCues(candidate, evidence),
    ...printCues(candidate, evidence),
    ...shapeCues(candidate, evidence),
  };
}
