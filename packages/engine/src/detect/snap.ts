import { distance, isConvex, mapQuad, scaleQuad } from '../geometry/quad';
import { greater, type ColourRaster } from '../image/raster';
import type { Point, Quad } from '../model/plane';
import { cornersOf, LineFit, lineThrough, pointOn, type Line } from './line';
import { saturate } from './numbers';

/** Each side is probed at this many places. */
const PROBES = 32;

/** Changes of colour, in levels of 255: the least that is an edge, and what counts as half of one. */
const FAINTEST = 2;
const HALF_STRENGTH = 14;

/** How much of its strength an edge loses by lying at the very end of the reach. */
const DISTANCE_COST = 0.25;

/** A short row or column of pixels across a side. */
interface Probe {
  /** Where it starts, and the step to its next pixel. */
  path: Line;
  /** How far along the side it is, from 0 to 1. */
  share: number;
  /** How abruptly the colour changes at each step, and the same saturated. */
  changes: number[];
  strengths: number[];
}

/** Two pixels on each side are compared, which favours a border over a hairline. */
function changeAt({ data }: ColourRaster, pixel: number, stride: number): number {
  let change = 0;
  for (let p = pixel; p < pixel + 3; p++) {
    const step = data[p] + data[p + stride] - data[p - stride] - data[p - 2 * stride];
    change = greater(change, Math.abs(step));
  }
  return change / 2;
}

function probeSide(picture: ColourRaster, a: Point, b: Point, reach: number): Probe[] {
  const { width, height } = picture;
  const inView = (x: number, y: number): boolean =>
    x >= 2 && y >= 2 && x <= width - 2 && y <= height - 2;
  const side = lineThrough(a, b);
  const [dx, dy] = Math.abs(side.dx) > Math.abs(side.dy) ? [0, 1] : [1, 0];
  const probes: Probe[] = [];
  for (let n = 1; n <= PROBES; n++) {
    const share = n / (PROBES + 1);
    const middle = pointOn(side, distance(a, b) * share);
    if (!inView(middle.x, middle.y)) continue;
    let x = Math.round(middle.x) - reach * dx;
    let y = Math.round(middle.y) - reach * dy;
    const probe: Probe = {
      path: { x: x + dy / 2, y: y + dx / 2, dx, dy },
      share,
      changes: [],
      strengths: [],
    };
    for (let step = 0; step <= 2 * reach; step++, x += dx, y += dy) {
      const change = inView(x, y)
        ? changeAt(picture, (y * width + x) * 4, (dy * width + dx) * 4)
        : 0;
      probe.changes.push(change);
      probe.strengths.push(saturate(change, HALF_STRENGTH));
    }
    probes.push(probe);
  }
  return probes;
}

/** A straight course across the probes: its steps at the two ends, and how much edge it meets. */
interface Course {
  from: number;
  to: number;
  total: number;
}

function bestCourse(probes: Probe[], reach: number): Course {
  let best: Course = { from: reach, to: reach, total: 0 };
  function tryAround(middle: Course, range: number, stride: number): void {
    for (let from = middle.from - range; from <= middle.from + range; from += stride) {
      for (let to = middle.to - range; to <= middle.to + range; to += stride) {
        let total = 0;
        for (const { strengths, share } of probes) {
          total += strengths[(from + (to - from) * share + 0.5) | 0];
        }
        const away = (Math.abs(from - reach) + Math.abs(to - reach)) / (2 * reach);
        total *= 1 - DISTANCE_COST * away;
        if (total > best.total) best = { from, to, total };
      }
    }
  }
  // An edge is felt a pixel away, so every second course is enough to find it.
  tryAround(best, reach - 2, 2);
  tryAround(best, 1, 1);
  return best;
}

function snapSide(
  picture: ColourRaster,
  a: Point,
  b: Point,
  reach: number,
): { line: Line; held: boolean } {
  const probes = probeSide(picture, a, b, reach);
  // The page runs out of the picture here, so there is no edge to find.
  if (probes.length < PROBES / 4) return { line: lineThrough(a, b), held: true };

  const { from, to } = bestCourse(probes, reach);
  const fit = new LineFit();
  let [found, clear] = [0, 0];
  for (const { path, share, changes, strengths } of probes) {
    let peak = Math.round(from + (to - from) * share);
    if (peak < 2 || peak > changes.length - 3) continue;
    if (changes[peak + 1] > changes[peak]) peak++;
    else if (changes[peak - 1] > changes[peak]) peak--;
    const [before, top, after] = [changes[peak - 1], changes[peak], changes[peak + 1]];
    const bend = 2 * top - before - after;
    if (top < Math.max(before, after, FAINTEST) || bend === 0) continue;
    const { x, y } = pointOn(path, peak + (after - before) / (2 * bend));
    fit.add(x, y, strengths[peak]);
    found++;
    if (top * changes.length > 2.5 * changes.reduce((sum, change) => sum + change)) clear++;
  }
  return {
    line: found > probes.length / 2 ? fit.line() : lineThrough(a, b),
    held: clear > probes.length * 0.4,
  };
}

/**
 * Moves each side of an outline, given in fractions of the picture, onto the best straight edge
 * within `reach` pixels, to a fraction of a pixel. `held` says that all four stand out clearly.
 */
export function snapOutline(
  picture: ColourRaster,
  outline: Quad,
  reach: number,
): { corners: Quad; held: boolean } {
  const placed = scaleQuad(outline, picture);
  const sides = placed.map((corner, i) => snapSide(picture, corner, placed[(i + 1) % 4], reach));
  const corners = mapQuad(cornersOf(sides.map(({ line }) => line)), ({ x, y }) => ({
    x: x / picture.width,
    y: y / picture.height,
  }));
  if (!isConvex(corners)) return { corners: outline, held: false };
  return { corners, held: sides.every(({ held }) => held) };
}
