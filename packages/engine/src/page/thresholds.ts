import { clamp } from '../geometry/quad';
import {
  blur,
  close,
  createGrid,
  dilate,
  type Grid,
  peaks,
  quantile,
  valueAt,
} from '../image/grid';
import { solidThresholds } from './solids';
import type { Survey } from './survey';

// A depth is how much darker than the ground around it something is, from 0 to 1.

/** The side of a neighbourhood, in cells. */
const BLOCK = 5;
/** Even on the dirtiest paper, a mark with this share of the page's full ink is ink. */
const SURELY_INK = 0.55;
/** Next to strong ink, anything under this share of it is glow or show-through. */
const GLOW = 0.27;

interface Limits {
  /** No pixel of less depth is ink. */
  faintest: number;
  /** A stroke reaches this depth and this slope somewhere, which stains and show-through do not. */
  depth: number;
  slope: number;
}

/** Clean paper lets faint pencil through. The more mottled it is, the more is asked of ink. */
function inkLimits(depths: Grid, slopes: Grid, dips: Grid): Limits {
  const mottle = quantile(peaks(dips, BLOCK).data, 0.1);
  const [fullDepth, fullSlope] = [depths, slopes].map(({ data }) => quantile(data, 0.98));
  const faintest = clamp(3.5 * mottle + 0.1 * fullDepth, 0.06, 0.35);
  const share = Math.min(SURELY_INK, (18 * mottle) / Math.max(fullDepth, faintest));
  return { faintest, depth: Math.max(1.5 * faintest, share * fullDepth), slope: share * fullSlope };
}

/** Cuts each stroke where its edge is steepest, against whatever ground it lies on. */
function strokeThresholds({ mean, darkest, steepest, edge }: Survey): Grid {
  const ground = close(mean, 2).data;
  const depthOf = (level: number, i: number): number => 1 - (level + 1) / (ground[i] + 1);
  const [depths, slopes, dips, thresholds] = Array.from({ length: 4 }, () => createGrid(mean));
  for (let i = 0; i < ground.length; i++) {
    depths.data[i] = depthOf(darkest.data[i], i);
    dips.data[i] = depthOf(mean.data[i], i);
    slopes.data[i] = Math.min(1.5, steepest.data[i] / (ground[i] + 1));
  }
  const limits = inkLimits(depths, slopes, dips);

  const [depth, slope] = [dilate(depths, 1).data, dilate(slopes, 1).data];
  const nearby = blur(dilate(peaks(depths, BLOCK), 2));
  for (let y = 0, i = 0; y < mean.height; y++) {
    for (let x = 0; x < mean.width; x++, i++) {
      if (depth[i] < limits.depth || slope[i] < limits.slope) {
        thresholds.data[i] = ground[i] * (1 - Math.max(limits.depth, 1.2 * depth[i]));
        continue;
      }
      // A crisp stroke is cut a little outside its edge, so that its thin parts hold together.
      const cut = depthOf(edge.data[i], i) * (1.1 - 0.3 * Math.min(1.3, slope[i] / depth[i]));
      const glow = GLOW * valueAt(nearby, x / BLOCK - 0.5, y / BLOCK - 0.5);
      thresholds.data[i] = ground[i] * (1 - Math.max(limits.faintest, cut, glow));
    }
  }
  return thresholds;
}

/** For each cell, the level under which a pixel is ink. */
export function chooseThresholds(cells: Survey): Grid {
  const [thresholds, solids] = [strokeThresholds(cells), solidThresholds(cells)];
  const { width, height, data } = thresholds;
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      data[i] = Math.max(data[i], solids.data[(y >> 1) * solids.width + (x >> 1)]);
    }
  }
  return thresholds;
}
