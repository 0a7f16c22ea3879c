import { greater, lesser } from '../image/raster';
import type { Size } from '../model/plane';
import { saturate } from './numbers';
import { LEVEL } from './scene';

/** What stands for 1 in a map of edges, whose numbers are bytes to keep it quick. */
export const FULL = 127;

/** Edges one pixel wide. */
export interface EdgeMap extends Size {
  /** From 0, where there is no edge, towards `FULL`. It saturates, so faint edges count too. */
  strength: Uint8Array;
  /** The unit vector across each edge. */
  acrossX: Int8Array;
  acrossY: Int8Array;
}

/** Differences across two pixels. */
const FAINTEST = 1.2 * LEVEL;
const HALF_STRENGTH = 1.8 * LEVEL;

/** How far to each side an edge is compared with its surroundings. */
const SURROUNDINGS = 3;

/** Each pixel's steepest slope, squared. Its last two bits say which plane has it. */
function steepestSlopes(planes: Int16Array[], { width, height }: Size): Int32Array {
  const slopes = new Int32Array(width * height);
  for (let which = 0; which < planes.length; which++) {
    const plane = planes[which];
    for (let y = 1; y < height - 1; y++) {
      for (let i = y * width + 1, end = i + width - 2; i < end; i++) {
        const dx = plane[i + 1] - plane[i - 1];
        const dy = plane[i + width] - plane[i - width];
        slopes[i] = greater(slopes[i], ((Math.imul(dx, dx) + Math.imul(dy, dy)) & ~3) | which);
      }
    }
  }
  return slopes;
}

function keepCrests(planes: Int16Array[], slopes: Int32Array, edges: EdgeMap): void {
  const { width, strength, acrossX, acrossY } = edges;
  const last = slopes.length - 1;
  const faintest = (FAINTEST * FAINTEST) | 0;
  for (let i = width; i < slopes.length - width; i++) {
    const here = slopes[i];
    if (here < faintest) continue;
    // Most slopes are a crest neither in their row nor in their column, which is quick to see.
    const isCrestOfRow = here >= greater(slopes[i - 1], slopes[i + 1] + 1);
    if (!isCrestOfRow && here < greater(slopes[i - width], slopes[i + width] + 1)) continue;
    const plane = planes[here & 3];
    const slope = Math.sqrt(here);
    const x = (plane[i + 1] - plane[i - 1]) / slope;
    const y = (plane[i + width] - plane[i - width]) / slope;
    // The nearest of the eight neighbours, across the edge.
    const step = ((x * 1.3 + 1.5) | 0) - 1 + (((y * 1.3 + 1.5) | 0) - 1) * width;
    if (here < greater(slopes[i - step], slopes[i + step])) continue;
    const far = Math.abs(step) * SURROUNDINGS;
    const around = lesser(slopes[greater(0, i - far)], slopes[lesser(last, i + far)]);
    const rise = slope - 1.5 * Math.sqrt(around);
    if (rise <= FAINTEST / 2) continue;
    strength[i] = FULL * saturate(rise, HALF_STRENGTH) + 0.5;
    acrossX[i] = Math.floor(FULL * x + 0.5);
    acrossY[i] = Math.floor(FULL * y + 0.5);
  }
}

/** Finds where any of the planes changes abruptly. The slow slope of a shadow does not count. */
export function findEdges(planes: Int16Array[], { width, height }: Size): EdgeMap {
  const area = width * height;
  const edges = {
    width,
    height,
    strength: new Uint8Array(area),
    acrossX: new Int8Array(area),
    acrossY: new Int8Array(area),
  };
  keepCrests(planes, steepestSlopes(planes, edges), edges);
  return edges;
}
