import type { Size } from '../model/plane';
import { saturate } from './numbers';

/** Edges one pixel wide. */
export interface EdgeMap extends Size {
  /** From 0, where there is no edge, towards 1. It saturates, so that faint edges count too. */
  strength: Float32Array;
  /** The unit vector across each edge. */
  acrossX: Float32Array;
  acrossY: Float32Array;
}

/** Differences across two pixels, in levels of 255. */
const FAINTEST = 1.2;
const HALF_STRENGTH = 1.8;

/** How far to each side an edge is compared with its surroundings. */
const SURROUNDINGS = 3;

/** Notes the plane's slope wherever it is the steepest so far. */
function keepSteepest(plane: Float32Array, slope: Float32Array, edges: EdgeMap): void {
  const { width, height, acrossX, acrossY } = edges;
  for (let y = 1; y < height - 1; y++) {
    for (let i = y * width + 1, end = i + width - 2; i < end; i++) {
      const dx = plane[i + 1] - plane[i - 1];
      const dy = plane[i + width] - plane[i - width];
      const squared = dx * dx + dy * dy;
      if (squared <= slope[i] * slope[i]) continue;
      slope[i] = Math.sqrt(squared);
      acrossX[i] = dx;
      acrossY[i] = dy;
    }
  }
}

function keepCrests(slope: Float32Array, { width, strength, acrossX, acrossY }: EdgeMap): void {
  const last = slope.length - 1;
  for (let i = width; i < slope.length - width; i++) {
    const here = slope[i];
    if (here < FAINTEST) continue;
    const x = (acrossX[i] /= here);
    const y = (acrossY[i] /= here);
    // The nearest of the eight neighbours, across the edge.
    const step = Math.floor(x * 1.3 + 0.5) + Math.floor(y * 1.3 + 0.5) * width;
    if (here < slope[i - step] || here <= slope[i + step]) continue;
    const far = Math.abs(step) * SURROUNDINGS;
    const rise = here - 1.5 * Math.min(slope[Math.max(0, i - far)], slope[Math.min(last, i + far)]);
    if (rise > FAINTEST / 2) strength[i] = saturate(rise, HALF_STRENGTH);
  }
}

/** Finds where any of the planes changes abruptly. The slow slope of a shadow does not count. */
export function findEdges(planes: Float32Array[], { width, height }: Size): EdgeMap {
  const blank = (): Float32Array => new Float32Array(width * height);
  const edges = { width, height, strength: blank(), acrossX: blank(), acrossY: blank() };
  const slope = blank();
  for (const plane of planes) keepSteepest(plane, slope, edges);
  keepCrests(slope, edges);
  return edges;
}
