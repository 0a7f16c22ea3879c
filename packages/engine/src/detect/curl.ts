import { distance, isConvex, mapQuad, scaleQuad } from '../geometry/quad';
import type { Point, Quad } from '../model/plane';
import {
  cornersOf,
  depthInside,
  lineThrough,
  offsetFrom,
  pointOn,
  sidesOf,
  type Line,
} from './line';
import { meanOf, saturate } from './numbers';
import { PRINT_CELL } from './print';
import { placeOf, type Scene } from './scene';
import type { FoundPage } from './search';

/** In pixels of the scene: how far an edge may stray from its side, and how often it is probed. */
const REACH = 14;
const STRIDE = 4;
const ASIDES = Array.from({ length: 2 * REACH + 1 }, (_, i) => i - REACH);

/** The side's usual edge is worth 0.5, and anything under this is no edge. */
const FAINTEST = 0.22;
/** A path pays for each pixel that it swerves, and a share of its worth for each that it strays. */
const SWERVE_COST = 0.1;
const STRAY_COST = 0.02;

/** A curled edge is nearly unbroken, and bows by some pixels and by many times its own wobble. */
const UNBROKEN = 0.9;
const LEAST_BOW = 1.5;
const BOW_TO_WOBBLE = 6;

/** For each probe along a side and each pixel across it, how like the side's usual edge it is. */
function probeAcross(scene: Scene, side: Line, length: number): number[][] {
  const stops = Array.from({ length: length / STRIDE - 1 }, (_, i) => (i + 1) * STRIDE);
  const stepAt = (along: number, aside: number): number[] => {
    const inner = placeOf(scene, pointOn(side, along, aside + 1));
    const outer = placeOf(scene, pointOn(side, along, aside - 1));
    return scene.bare.map((plane) => plane[inner] - plane[outer]);
  };
  const usual = scene.bare.map((_, plane) => meanOf(stops, (along) => stepAt(along, 0)[plane]));
  const match = (step: number[]): number => usual.reduce((sum, part, i) => sum + part * step[i], 0);
  const half = match(usual) + 1;
  return stops.map((along) =>
    ASIDES.map((aside) => {
      const worth = saturate(match(stepAt(along, aside)), half) - FAINTEST;
      return Math.max(0, worth) * (1 - STRAY_COST * Math.abs(aside));
    }),
  );
}

/** The place on each probe of the path that meets the most edge, moving a pixel at a time. */
function bestPath(probes: number[][]): number[] {
  const via = (before: number[], from: number, to: number): number =>
    (before[from] ?? -Infinity) - SWERVE_COST * Math.abs(to - from);
  const wayTo = (before: number[], to: number): number =>
    [to, to - 1, to + 1].reduce((a, b) => (via(before, b, to) > via(before, a, to) ? b : a));
  const totals = [ASIDES.map(() => 0)];
  for (const probe of probes) {
    const [before] = totals;
    totals.unshift(probe.map((worth, i) => worth + via(before, wayTo(before, i), i)));
  }
  const path = [totals[0].indexOf(Math.max(...totals[0]))];
  for (const before of totals.slice(1, -1)) path.unshift(wayTo(before, path[0]));
  return path;
}

/** Fits a parabola to evenly spaced offsets. `wobble` is how far they typically lie from it. */
function fitArc(offsets: number[]): { start: number; end: number; bow: number; wobble: number } {
  const points = offsets.map((y, i) => ({ x: (2 * (i + 1)) / (offsets.length + 1) - 1, y }));
  const spread = meanOf(points, ({ x }) => x * x);
  const level = meanOf(points, ({ y }) => y);
  const slope = meanOf(points, ({ x, y }) => x * y) / spread;
  const bow =
    meanOf(points, ({ x, y }) => (x * x - spread) * y) /
    meanOf(points, ({ x }) => (x * x - spread) ** 2);
  const at = (x: number): number => level + slope * x + bow * (x * x - spread);
  const wobble = Math.sqrt(meanOf(points, ({ x, y }) => (at(x) - y) ** 2));
  return { start: at(-1), end: at(1), bow: Math.abs(bow), wobble };
}

/** The line between the ends of the edge that runs along a side. */
function chordOf(scene: Scene, from: Point, to: Point): Line {
  const [side, length] = [lineThrough(from, to), distance(from, to)];
  const probes = probeAcross(scene, side, length);
  const path = bestPath(probes);
  const { start, end, bow, wobble } = fitArc(path.map((place) => ASIDES[place]));
  const isCurled =
    probes.filter((probe, i) => probe[path[i]] > 0).length > UNBROKEN * probes.length &&
    bow > Math.max(LEAST_BOW, BOW_TO_WOBBLE * wobble);
  return isCurled ? lineThrough(pointOn(side, 0, start), pointOn(side, length, end)) : side;
}

/**
 * Straight sides miss the corners of curled paper. This follows each edge as it bends, and puts the
 * corners where the edges end, but never so that a side cuts into the print.
 */
export function followCurl({ corners, print, scene }: FoundPage): Quad {
  const { width, height } = scene;
  const placed = scaleQuad(corners, scene);
  const straight = sidesOf(placed);
  const onPage = print
    .map(({ x, y }) => ({ x: x * width, y: y * height }))
    .filter((spot) => depthInside(straight, spot) > PRINT_CELL / 2);
  const sides = placed.map((corner, i) => {
    const chord = chordOf(scene, corner, placed[(i + 1) % 4]);
    const room = Math.min(0, ...onPage.map((spot) => offsetFrom(chord, spot) - PRINT_CELL / 2));
    return { ...chord, ...pointOn(chord, 0, room) };
  });
  const reached = mapQuad(cornersOf(sides), ({ x, y }) => ({ x: x / width, y: y / height }));
  return isConvex(reached) ? reached : corners;
}
