import { project, squareToQuad } from '../geometry/homography';
import { greater, lesser, type ColourRaster } from '../image/raster';
import type { Quad } from '../model/plane';

/** The page is tested at this many spots each way, its rim included, for a blank one has no print. */
const SPOTS = 28;
/** Each spot is a run of this many pixels to either side. */
const REACH = 4;
/** In focus, at least this share of an edge's contrast falls between two neighbouring pixels. */
const SHARP = 0.34;

/** A frame is too dark when less than this share of it is brighter than this level. */
const LIT_SHARE = 0.03;
const LIT_LEVEL = 60;
const SAMPLE_EVERY = 97;

function sharpness({ data }: ColourRaster, spots: number[], stride: number): number {
  let [steep, all] = [0, 0];
  for (const spot of spots) {
    let low = data[spot - REACH * stride];
    let high = low;
    let step = 0;
    for (let p = spot - (REACH - 1) * stride; p <= spot + REACH * stride; p += stride) {
      step = greater(step, Math.abs(data[p] - data[p - stride]));
      low = lesser(low, data[p]);
      high = greater(high, data[p]);
    }
    // Weighting by a high power of the contrast lets the print outvote the noise on bare paper.
    const range = high - low;
    const weight = range * range * range;
    steep += weight * step;
    all += weight * range;
  }
  return steep / all;
}

/** Both ways count, as a moving camera blurs only one. The corners are in pixels. */
export function isSharp(frame: ColourRaster, corners: Quad): boolean {
  const { width, height } = frame;
  const toFrame = squareToQuad(corners);
  const greens: number[] = [];
  for (let row = 0; row <= SPOTS; row++) {
    for (let column = 0; column <= SPOTS; column++) {
      const { x, y } = project(toFrame, { x: column / SPOTS, y: row / SPOTS });
      if (Math.min(x, y, width - 1 - x, height - 1 - y) < REACH) continue;
      greens.push(((y | 0) * width + (x | 0)) * 4 + 1);
    }
  }
  return [4, width * 4].every((stride) => sharpness(frame, greens, stride) > SHARP);
}

export function isDark({ data }: ColourRaster): boolean {
  let lit = 0;
  for (let p = 0; p < data.length; p += 4 * SAMPLE_EVERY) {
    if (Math.max(data[p], data[p + 1], data[p + 2]) > LIT_LEVEL) lit += 4 * SAMPLE_EVERY;
  }
  return lit < LIT_SHARE * data.length;
}
