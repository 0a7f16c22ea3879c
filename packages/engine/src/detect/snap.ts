import { distance, isConvex, mapQuad } from '../geometry/quad';
import type { ColourRaster } from '../image/raster';
import type { Point, Quad } from '../model/plane';
import { crossing, LineFit, lineThrough, pointOn, type Line } from './line';

/** Each side is probed at this many places. */
const PROBES = 32;

/** The change of colour, in levels of 255, that counts as half an edge. */
const HALF_STRENGTH = 14;

/** How much of its strength an edge loses by lying at the very end of the reach. */
const DISTANCE_COST = 0.25;

interface Snapped {
  line: Line;
  /** The share of the probes that found the edge on the line. */
  hold: number;
}

/**
 * How abruptly the colour changes at each pixel of a probe that starts at `start` and takes steps
 * of `stride` bytes. Two pixels on each side are compared, which favours borders over hairlines.
 */
function probe({ data }: ColourRaster, start: number, stride: number, into: Float32Array): void {
  for (let n = 0, i = start; n < into.length; n++, i += stride) {
    let change = 0;
    for (let p = i; p < i + 3; p++) {
      const near = data[p] - data[p - stride];
      const far = data[p + stride] - data[p - 2 * stride];
      change = Math.max(change, Math.abs(near + far));
    }
    into[n] = change / 2;
  }
}

function snapSide(picture: ColourRaster, a: Point, b: Point, reach: number): Snapped {
  const { width, height } = picture;
  const side = lineThrough(a, b);
  const length = distance(a, b);
  const span = 2 * reach + 1;
  // Probes follow rows or columns, whichever cross the side more squarely, to need no resampling.
  const [stepX, stepY] = Math.abs(side.dx) > Math.abs(side.dy) ? [0, 1] : [1, 0];
  const stride = (stepX + stepY * width) * 4;
  const changes = new Float32Array(PROBES * span);
  const probes: (Point & { share: number })[] = [];
  for (let n = 0; n < PROBES; n++) {
    const share = (n + 1) / (PROBES + 1);
    const middle = pointOn(side, length * share);
    const [x, y] = [Math.round(middle.x), Math.round(middle.y)];
    if (x < 2 || y < 2 || x > width - 2 || y > height - 2) continue;
    const before = Math.min(reach, (stepX ? x : y) - 2);
    const after = Math.min(reach, (stepX ? width - x : height - y) - 2);
    const centre = probes.length * span + reach;
    const into = changes.subarray(centre - before, centre + after + 1);
    probe(picture, (y * width + x) * 4 - before * stride, stride, into);
    probes.push({ x, y, share });
  }
  // The page runs out of the picture here, so there is no edge to find.
  if (probes.length < PROBES / 4) return { line: side, hold: 1 };

  const strengths = changes.map((change) => change / (change + HALF_STRENGTH));
  let best = { from: reach, to: reach, total: 0 };
  for (let from = 0; from < span; from++) {
    for (let to = 0; to < span; to++) {
      let total = 0;
      for (let n = 0; n < probes.length; n++) {
        total += strengths[n * span + ((from + (to - from) * probes[n].share + 0.5) | 0)];
      }
      total *= 1 - (DISTANCE_COST * (Math.abs(from - reach) + Math.abs(to - reach))) / span;
      if (total > best.total) best = { from, to, total };
    }
  }

  const fit = new LineFit();
  let held = 0;
  probes.forEach(({ x, y, share }, n) => {
    const row = changes.subarray(n * span, (n + 1) * span);
    let peak = Math.round(best.from + (best.to - best.from) * share);
    if (row[peak + 1] > row[peak]) peak++;
    else if (row[peak - 1] > row[peak]) peak--;
    const [left, top, right] = [row[peak - 1], row[peak], row[peak + 1]];
    if (!(top >= left && top >= right && 2 * top > left + right && top > 2)) return;
    const offset = peak - reach + (right - left) / (2 * (2 * top - left - right));
    fit.add(x + (stepX ? offset : 0.5), y + (stepY ? offset : 0.5), strengths[n * span + peak]);
    held++;
  });
  const hold = held / probes.length;
  return { line: hold > 0.5 ? fit.line() : side, hold };
}

/**
 * Moves each side of an outline, in pixels, onto the best straight edge within `reach` of it, to a
 * fraction of a pixel. `hold` is the share of its weakest side that lies on an edge.
 */
export function snapOutline(
  picture: ColourRaster,
  outline: Quad,
  reach: number,
): { corners: Quad; hold: number } {
  const sides = outline.map((corner, i) => snapSide(picture, corner, outline[(i + 1) % 4], reach));
  const corners = mapQuad(outline, (_, i) =>
    pointOn(sides[i].line, crossing(sides[i].line, sides[(i + 3) % 4].line)),
  );
  if (!isConvex(corners)) return { corners: outline, hold: 0 };
  return { corners, hold: Math.min(...sides.map(({ hold }) => hold)) };
}
