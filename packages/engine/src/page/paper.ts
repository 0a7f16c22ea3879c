import { clamp } from '../geometry/quad';
import { blur, close, createGrid, fillGaps, type Grid, quantile, sampleOf } from '../image/grid';
import { findBarePaper, saturation } from './bare';

/** The estimate works on up to this many cells, each about a millimetre of A4. */
export const PAPER_CELLS = 50_000;
/** Half the width of the widest stroke, in cells. */
const STROKE_RADIUS = 3;
/** No shadow leaves less than this share of the light. */
const DEEPEST_SHADOW = 0.25;
/** Paper more saturated than a lamp can make it is coloured, and keeps its colour. */
const LAMP_CAST = 0.4;
/** A page with no white on it is not brightened past this. */
const DIMMEST_WHITE = 180;
/** The ground of a card or a picture is seldom its lightest part. */
const HEADROOM = 1.06;

/** More than this many levels is not grain but print that fills the page. */
const COARSEST_GRAIN = 5;

/** Rises from 0 to 1 as the value goes from one bound to the other. */
function ramp(value: number, from: number, to: number): number {
  return clamp((value - from) / (to - from), 0, 1);
}

function between(a: number, b: number, share: number): number {
  return a + share * (b - a);
}

/**
 * What white paper would look like in each cell, given the cells' mean grey, or their mean red,
 * green and blue. The less paper a page shows, the less is read into it: an ID card keeps its
 * pastel colours, and on a coloured card or a photograph only the exposure changes.
 */
export function estimateWhite(means: Grid[]): Grid[] {
  const channels = means.map((channel) => close(channel, STROKE_RADIUS));
  const brightest = Math.max(...channels.map(({ data }) => quantile(data, 0.99)));
  const exposure = Math.max(brightest, DIMMEST_WHITE);
  const paper = findBarePaper(
    channels,
    means[means.length >> 1],
    DEEPEST_SHADOW * Math.max(brightest, 100),
  );
  if (!paper) return channels.map((channel) => createGrid(channel, HEADROOM * exposure));

  const { cells, share, colour } = paper;
  const trust = ramp(share, 0.05, 0.25) * ramp(saturation(colour), LAMP_CAST + 0.1, LAMP_CAST);
  const plainness = ramp(share, 0.4, 0.6);
  const headroom = between(HEADROOM, 1, trust * plainness);
  const light = channels.map((channel) => blur(fillGaps(channel, cells)));
  for (let i = 0; i < cells.data.length; i++) {
    let brightness = 0;
    for (let c = 0; c < light.length; c++)
      brightness = Math.max(brightness, light[c].data[i] / colour[c]);
    for (let c = 0; c < light.length; c++) {
      const local = between(brightness * colour[c], light[c].data[i], plainness);
      light[c].data[i] = headroom * between(exposure, local, trust);
    }
  }
  return light;
}

/** How many levels the darkest point of a blank cell lies below its mean. */
export function grainOf(mean: Grid, darkest: Grid): number {
  const dips = sampleOf(darkest.data);
  return Math.min(
    COARSEST_GRAIN,
    quantile(
      sampleOf(mean.data).map((level, i) => level - dips[i]),
      0.1,
    ),
  );
}
